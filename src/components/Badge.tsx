import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTheme } from '../providers/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export function Badge({ title, icon }: { title: string; icon?: IconName }): ReactNode {
  const { tw } = useTheme();
  return (
    <View style={tw`flex-row items-center gap-1 rounded-lg bg-accentBackground px-2 py-1`}>
      {icon && <Icon name={icon} size={12} color="accent" />}
      <Text variant="captionStrong" color="accent" style={tw`shrink`}>
        {title}
      </Text>
    </View>
  );
}

export function PremiumBadge(): ReactNode {
  const { t } = useTranslation();
  return <Badge icon="lock-closed" title={t('common.premium')} />;
}
