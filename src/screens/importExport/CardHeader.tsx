import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useTheme } from '../../providers/theme';

interface CardHeaderProps {
  icon: IconName;
  title: string;
  description: string;
}

export function CardHeader({ icon, title, description }: CardHeaderProps): ReactNode {
  const { tw } = useTheme();
  return (
    <View style={tw`flex-row items-center gap-3`}>
      <View style={tw`size-11 items-center justify-center rounded-full bg-accentBackground`}>
        <Icon name={icon} size={22} color="accent" />
      </View>
      <View style={tw`flex-1`}>
        <Text role="heading" variant="bodyStrong" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="detail" color="textSecondary">
          {description}
        </Text>
      </View>
    </View>
  );
}
