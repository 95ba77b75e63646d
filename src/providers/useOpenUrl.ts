import { useTranslation } from 'react-i18next';
import { showToast } from '../components/Toast';
import { useServices } from './services';

/** Returns a function that opens a URL, and shows a toast if no app on the device handles it. */
export function useOpenUrl(): (url: string) => void {
  const { t } = useTranslation();
  const { links } = useServices();
  return (url) => {
    links.openUrl(url).catch(() => showToast(t('common.linkFailed'), 'error'));
  };
}
