import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useTheme } from '../../providers/theme';
import type { ColorName } from '../../theme/colors';

const BENEFITS = [
  { key: 'assets', icon: 'globe-outline' },
  { key: 'scans', icon: 'scan' },
  { key: 'rates', icon: 'time-outline' },
  { key: 'voice', icon: 'mic-outline' },
  { key: 'watch', icon: 'watch-outline' },
] as const;

export function BenefitList({
  iconColor,
  textColor,
}: Record<'iconColor' | 'textColor', ColorName>): ReactNode {
  const { t } = useTranslation();
  const { tw } = useTheme();
  return (
    <View style={tw`gap-2`}>
      {BENEFITS.map(({ key, icon }) => (
        <View key={key} style={tw`flex-row items-center gap-3`}>
          <Icon name={icon} size={20} color={iconColor} />
          <Text variant="bodyMedium" color={textColor} style={tw`flex-1`}>
            {t(`premium.benefits.${key}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}
