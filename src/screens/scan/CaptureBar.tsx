import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useServices } from '../../providers/services';
import { useStoreState } from '../../providers/stores';
import { useTheme } from '../../providers/theme';
import type { CameraSession } from '../../services/camera/Camera';
import { useScanActions } from './useScanActions';

/** "Choose image" and the shutter, which is disabled while `session` is null. */
export function CaptureBar({ session }: { session: CameraSession | null }): ReactNode {
  const { t } = useTranslation();
  const { tw, colors } = useTheme();
  const { haptics } = useServices();
  const { scanFromCamera, scanFromLibrary } = useScanActions();
  const isBusy = useStoreState('scan', (state) => state.scan.status === 'acquiring');

  function handleShutterPress(): void {
    haptics.playTick();
    if (session) void scanFromCamera(session);
  }

  return (
    <View style={tw`rounded-t-sheet bg-scrim p-4`}>
      <View style={tw`w-full max-w-120 flex-row items-center gap-2 self-center`}>
        <Touchable style={tw`flex-1 items-center gap-1`} onPress={scanFromLibrary}>
          <Icon name="images-outline" size={26} color="onDark" />
          <Text variant="captionStrong" color="onDark" style={tw`text-center`}>
            {t('scan.chooseImage')}
          </Text>
        </Touchable>
        <Touchable
          aria-label={t('scan.capture')}
          aria-busy={isBusy}
          disabled={session === null}
          style={tw`size-19 rounded-full border-4 border-onDark p-1`}
          onPress={handleShutterPress}
        >
          <View style={tw`flex-1 items-center justify-center rounded-full bg-brand`}>
            {isBusy && <ActivityIndicator aria-hidden color={colors.onBrand} />}
          </View>
        </Touchable>
        <View style={tw`flex-1`} />
      </View>
    </View>
  );
}
