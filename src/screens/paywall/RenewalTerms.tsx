import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../components/Text';
import { TextLink } from '../../components/TextLink';
import { useTheme } from '../../providers/theme';
import { useOpenLegalPage } from '../../providers/useOpenLegalPage';

export function RenewalTerms(): ReactNode {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const openLegalPage = useOpenLegalPage();
  return (
    <View>
      <Text variant="caption" color="textSecondary" style={tw`text-center`}>
        {t('premium.renewalTerms')}
      </Text>
      <View style={tw`flex-row flex-wrap justify-center gap-x-6`}>
        <TextLink title={t('premium.terms')} onPress={() => openLegalPage('terms')} />
        <TextLink title={t('premium.privacy')} onPress={() => openLegalPage('privacy')} />
      </View>
    </View>
  );
}
