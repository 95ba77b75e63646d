import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '../providers/theme';
import { useIsLargeText } from '../providers/useIsLargeText';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TextLink } from './TextLink';
import { useAnnouncement } from './useAnnouncement';

interface BannerProps {
  message: string;
  icon?: IconName;
  tone?: 'notice' | 'error';
  /** Reads `message` aloud, which `role="alert"` alone does not do on a phone. On for errors. */
  isAnnounced?: boolean;
  action?: { title: string; onPress(): void };
}

export function Banner({
  message,
  icon = 'alert-circle-outline',
  tone = 'notice',
  isAnnounced = tone === 'error',
  action,
}: BannerProps): ReactNode {
  const { tw } = useTheme();
  const isLargeText = useIsLargeText();
  const color = tone === 'error' ? 'loss' : 'accent';
  useAnnouncement(isAnnounced ? message : undefined);

  return (
    <View style={tw`flex-row items-center gap-2 rounded-field bg-${color}Background px-3`}>
      <Icon name={icon} size={20} color={color} />
      <View style={tw.style('flex-1', !isLargeText && 'flex-row items-center gap-2')}>
        <Text
          role="alert"
          variant="label"
          color={color}
          style={tw.style('py-2.5', !isLargeText && 'flex-1')}
        >
          {message}
        </Text>
        {action && (
          <TextLink role="button" color="text" style={isLargeText && tw`pb-2.5`} {...action} />
        )}
      </View>
    </View>
  );
}
