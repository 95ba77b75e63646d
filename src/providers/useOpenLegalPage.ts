import { useSetting } from './selectors';
import { useServices } from './services';
import { useOpenUrl } from './useOpenUrl';

export function useOpenLegalPage(): (page: 'privacy' | 'terms') => void {
  const { serverConnection } = useServices();
  const openUrl = useOpenUrl();
  const language = useSetting('language');
  return (page) => openUrl(`${serverConnection.baseUrl}/${page}?language=${language}`);
}
