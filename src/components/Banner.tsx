import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '../providers/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TextLink } from './TextLink';

interface BannerProps {
  message: string;
  icon?: IconName;
  tone?: 'notice' | 'error';
  action?: { title: string; onPress(): void };
}

export function Banner({
  message,
  icon = 'alert-circle-outline',
  tone = 'notice',
  action,
}: BannerProps): ReactNode {
  const { tw } = useTheme();
  const color = tone === 'error' ? 'loss' : 'accent';
  return (
    <View style={tw`flex-row items-center gap-2 rounded-field bg-${color}Background px-3`}>
      <Icon name={icon} size={20} color={color} />
      <Text role="alert" variant="label" color={color} style={tw`flex-1 py-2.5`}>
        {message}
      </Text>
      {action && <TextLink role="button" color="text" {...action} />}
    </View>
  );
}
