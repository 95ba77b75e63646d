import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { FocusedStatusBar } from '../../components/FocusedStatusBar';
import type { IconName } from '../../components/Icon';
import { ScrollContent } from '../../components/ScrollContent';
import { useServices } from '../../providers/services';
import { useTheme } from '../../providers/theme';
import { ScanHeader } from './ScanHeader';
import { useScanActions } from './useScanActions';

const NOTICES = {
  undetermined: { icon: 'scan', actionKey: 'scan.allowCamera' },
  denied: { icon: 'lock-closed', actionKey: 'common.openSettings' },
  unavailable: { icon: 'videocam-off', actionKey: 'common.retry' },
} as const satisfies Record<string, { icon: IconName; actionKey: string }>;

interface CameraNoticeProps {
  status: keyof typeof NOTICES;
  onStartCamera(): void;
}

/** Replaces the viewfinder while the camera cannot run. A saved image can still be scanned. */
export function CameraNotice({ status, onStartCamera }: CameraNoticeProps): ReactNode {
  const { t } = useTranslation();
  const { tw, scheme } = useTheme();
  const { links } = useServices();
  const { scanFromLibrary } = useScanActions();
  const { icon, actionKey } = NOTICES[status];
  return (
    <View style={tw`flex-1 bg-background`}>
      <FocusedStatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <ScanHeader />
      <ScrollContent contentContainerStyle={tw`p-0`}>
        <EmptyState
          illustration={icon}
          hasAssetIcons={status === 'undetermined'}
          title={t(`scan.camera.${status}.title`)}
          message={t(`scan.camera.${status}.message`)}
        >
          <Button
            title={t(actionKey)}
            onPress={status === 'denied' ? () => links.openSystemSettings() : onStartCamera}
          />
          <Button
            variant="secondary"
            icon="images-outline"
            title={t('scan.chooseImage')}
            onPress={scanFromLibrary}
          />
        </EmptyState>
      </ScrollContent>
    </View>
  );
}
