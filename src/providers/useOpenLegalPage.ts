import { useSetting } from './selectors';
import { useServices } from './services';

export function useOpenLegalPage(): (page: 'privacy' | 'terms') => void {
  const { links, serverConnection } = useServices();
  const language = useSetting('language');
  return (page) => void links.openUrl(`${serverConnection.baseUrl}/${page}?language=${language}`);
}
