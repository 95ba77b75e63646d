import { useTranslation } from 'react-i18next';
import { showToast } from '../../components/Toast';
import { useServices } from '../../providers/services';
import { useStoreActions } from '../../providers/stores';
import { useOpenPaywall } from '../../providers/useOpenPaywall';
import type { CameraSession } from '../../services/camera/Camera';
import type { ImageSource } from '../../store/scanStore';

interface ScanActions {
  scanFromCamera(session: CameraSession): Promise<void>;
  scanFromLibrary(): Promise<void>;
}

/** Both actions open the Paywall when the day's allowance is used up. */
export function useScanActions(): ScanActions {
  const { t } = useTranslation();
  const { camera } = useServices();
  const { scanImage } = useStoreActions('scan');
  const openPaywall = useOpenPaywall();

  async function startScan(source: ImageSource, failureMessage: string): Promise<void> {
    const error = await scanImage(source);
    if (error === 'limitReached') openPaywall({ kind: 'scanLimit' });
    if (error === 'sourceFailed') showToast(failureMessage, 'error');
  }

  return {
    scanFromCamera: (session) => startScan(() => session.captureImage(), t('scan.captureFailed')),
    scanFromLibrary: () => startScan(() => camera.pickImage(), t('scan.pickFailed')),
  };
}
