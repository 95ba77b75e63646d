import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { useServices } from '../../providers/services';
import { useIsWideLayout, useTheme } from '../../providers/theme';
import type { CameraSession } from '../../services/camera/Camera';
import { CaptureBar } from './CaptureBar';
import { LimitNotice } from './LimitNotice';
import { ScanHeader } from './ScanHeader';
import { StatusBarScrim } from './StatusBarScrim';
import type { CameraControls } from './useCamera';
import { useRemainingScanCount } from './useRemainingScanCount';

const CORNER_CLASSES = [
  'left-0 top-0 rounded-tl-sheet border-l-4 border-t-4',
  'right-0 top-0 rounded-tr-sheet border-r-4 border-t-4',
  'bottom-0 left-0 rounded-bl-sheet border-b-4 border-l-4',
  'bottom-0 right-0 rounded-br-sheet border-b-4 border-r-4',
];

export function Viewfinder({ controls }: { controls: CameraControls }): ReactNode {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { camera } = useServices();
  const isLimitReached = useRemainingScanCount() === 0;
  const [session, setSession] = useState<CameraSession | null>(null);
  const { status, isActive, isTorchOn, toggleTorch, reportUnavailable } = controls;

  return (
    <View style={tw`flex-1 bg-darkCell`}>
      {status === 'granted' && isActive && (
        <camera.Preview
          sessionRef={setSession}
          isTorchOn={isTorchOn}
          onUnavailable={reportUnavailable}
        />
      )}
      {isLimitReached && <View style={tw`absolute inset-0 bg-scrim`} />}
      <StatusBarScrim />
      <ScanHeader
        action={
          <IconButton
            role="switch"
            aria-checked={isTorchOn}
            label={t('scan.torch')}
            icon={isTorchOn ? 'flash' : 'flash-outline'}
            iconSize={22}
            color={isTorchOn ? 'onBrand' : 'onDark'}
            background={isTorchOn ? 'brand' : 'darkCard'}
            onPress={toggleTorch}
          />
        }
      />
      {isLimitReached ? <LimitNotice /> : <AimingGuide />}
      <CaptureBar session={session} />
    </View>
  );
}

function AimingGuide(): ReactNode {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const isWide = useIsWideLayout();
  return (
    <View style={tw`flex-1 items-center justify-center gap-4 px-5`}>
      <View style={tw`w-full max-w-content shrink ${isWide ? 'h-90' : 'h-64'}`}>
        {CORNER_CLASSES.map((classes) => (
          <View key={classes} style={tw`absolute size-10 border-onDark ${classes}`} />
        ))}
      </View>
      <View style={tw`rounded-sheet bg-scrim px-3.5 py-2`}>
        <Text variant="label" color="onDark" style={tw`text-center`}>
          {t('scan.hint')}
        </Text>
      </View>
    </View>
  );
}
