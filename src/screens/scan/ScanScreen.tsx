import { type ReactNode, useEffect } from 'react';
import { useStoreActions, useStoreState } from '../../providers/stores';
import { CameraNotice } from './CameraNotice';
import { ScanReview } from './ScanReview';
import { Viewfinder } from './Viewfinder';
import { useCamera } from './useCamera';

export function ScanScreen(): ReactNode {
  const camera = useCamera();
  const scan = useStoreState('scan', (state) => state.scan);
  const { resetScan } = useStoreActions('scan');

  // Deletes the image of a scan that was on screen when the app was last terminated.
  useEffect(() => resetScan(), [resetScan]);

  if ('image' in scan) return <ScanReview scan={scan} />;
  if (camera.status === 'checking' || camera.status === 'granted') {
    return <Viewfinder controls={camera} />;
  }
  return <CameraNotice status={camera.status} onStartCamera={camera.startCamera} />;
}
