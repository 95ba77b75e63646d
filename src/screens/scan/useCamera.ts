import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useServices } from '../../providers/services';
import { useStoreState } from '../../providers/stores';
import type { CameraPermission } from '../../services/camera/Camera';

export interface CameraControls {
  status: CameraPermission | 'checking' | 'unavailable';
  /** Whether the camera may run: the tab is focused and the app is in the foreground. */
  isActive: boolean;
  isTorchOn: boolean;
  toggleTorch(): void;
  /** Requests the permission if necessary. It also restarts an unavailable camera. */
  startCamera(): void;
  reportUnavailable(): void;
}

export function useCamera(): CameraControls {
  const { camera } = useServices();
  const isForeground = useStoreState('device', (state) => state.isForeground);
  const isActive = useIsFocused() && isForeground;
  const [status, setStatus] = useState<CameraControls['status']>('checking');
  const [isTorchOn, setIsTorchOn] = useState(false);
  const reportUnavailable = useCallback(() => setStatus('unavailable'), []);

  // The permission can change in the system settings while the screen is inactive.
  useEffect(() => {
    if (!isActive) return;
    camera.getPermission().then(setStatus, reportUnavailable);
    return () => setIsTorchOn(false);
  }, [camera, isActive, reportUnavailable]);

  return {
    status,
    isActive,
    isTorchOn,
    toggleTorch: () => setIsTorchOn(!isTorchOn),
    startCamera: () => void camera.requestPermission().then(setStatus, reportUnavailable),
    reportUnavailable,
  };
}
