import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AssetIcon } from '../../components/AssetIcon';
import { Text } from '../../components/Text';
import { FREE_ASSET_CODES } from '../../domain/entitlement/tier';
import { useTheme } from '../../providers/theme';

export function Tagline(): ReactNode {
  const { t } = useTranslation();
  const { tw } = useTheme();
  return (
    <View style={tw`w-full max-w-content gap-3 self-center px-4 pb-6 pt-4`}>
      <View style={tw`flex-row`}>
        {FREE_ASSET_CODES.map((code) => (
          <View key={code} style={tw`-mr-2 rounded-full bg-cell p-0.5`}>
            <AssetIcon code={code} size={44} />
          </View>
        ))}
      </View>
      <Text variant="heading" color="onBrand" maxFontSizeMultiplier={1.2}>
        {t('onboarding.tagline')}
      </Text>
    </View>
  );
}
