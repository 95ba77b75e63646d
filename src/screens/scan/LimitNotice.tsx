import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { ScrollContent } from '../../components/ScrollContent';
import { Text } from '../../components/Text';
import { useTheme } from '../../providers/theme';
import { useOpenPaywall } from '../../providers/useOpenPaywall';

/** Covers the middle of the viewfinder once the day's allowance is used up. */
export function LimitNotice(): ReactNode {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const openPaywall = useOpenPaywall();
  return (
    <ScrollContent contentContainerStyle={tw`max-w-120 justify-center`}>
      <View style={tw`items-center gap-2 rounded-sheet bg-darkCard p-5`}>
        <Icon name="moon" size={36} color="brand" />
        <Text role="heading" variant="title" color="onDark" style={tw`text-center`}>
          {t('scan.limit.title')}
        </Text>
        <Text color="onDarkSecondary" style={tw`text-center`}>
          {t('scan.limit.message')}
        </Text>
        <Button
          title={t('scan.limit.action')}
          style={tw`mt-3 self-stretch`}
          onPress={() => openPaywall({ kind: 'scanLimit' })}
        />
      </View>
    </ScrollContent>
  );
}
