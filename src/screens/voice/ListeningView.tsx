import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useTheme } from '../../providers/theme';

const MIN_RING_SCALE = 0.78;
const PULSE_DURATION_MS = 700;

interface ListeningViewProps {
  /** Null until the microphone is open. */
  transcript: string | null;
  onStop(): void;
}

export function ListeningView({ transcript, onStop }: ListeningViewProps): ReactNode {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const isListening = transcript !== null;
  return (
    <>
      <View style={tw`size-36 items-center justify-center self-center`}>
        {isListening && <PulsingRing />}
        <View style={tw`size-22 items-center justify-center rounded-full bg-brand`}>
          <Icon name="mic" size={40} color="onBrand" />
        </View>
      </View>
      <Text variant="label" color="accent" style={tw`text-center`}>
        {t(isListening ? 'voice.listening' : 'voice.preparing')}
      </Text>
      <View style={tw`min-h-20 justify-center px-4 pb-2`}>
        {transcript ? (
          <Text variant="heading" style={tw`text-center`}>
            {transcript}
          </Text>
        ) : (
          <Text color="textSecondary" style={tw`text-center`}>
            {t('voice.example')}
          </Text>
        )}
      </View>
      <Button title={t('common.done')} disabled={!isListening} onPress={onStop} />
    </>
  );
}

function PulsingRing(): ReactNode {
  const { tw } = useTheme();
  const scale = useSharedValue(MIN_RING_SCALE);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    scale.set(withRepeat(withTiming(1, { duration: PULSE_DURATION_MS }), -1, true));
  }, [scale]);

  return (
    <Animated.View style={[tw`absolute inset-0 rounded-full bg-brand opacity-20`, scaleStyle]} />
  );
}
