import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AmountText } from '../../components/AmountText';
import { Banner } from '../../components/Banner';
import { Skeleton } from '../../components/Skeleton';
import { StaleRatesBanner } from '../../components/StaleRatesBanner';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useManualRefresh } from '../../components/useManualRefresh';
import { canUseAsset } from '../../domain/entitlement/tier';
import { UNAVAILABLE_TEXT } from '../../domain/money/formatAmount';
import { convertAmount, getPairRate } from '../../domain/rates/convertAmount';
import { useFormatter } from '../../providers/formatter';
import { useIsOnline, useRatesPerUsd, useTier } from '../../providers/selectors';
import { useStoreState } from '../../providers/stores';
import { useTheme } from '../../providers/theme';
import { useCardFee } from '../../providers/useCardFee';
import type { Conversion } from './Conversion';

/** The converted amount, or the reason why there is none. */
export function ConvertedPrice(conversion: Conversion): ReactNode {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const tier = useTier();
  const isOnline = useIsOnline();
  const { requestRefresh } = useManualRefresh();
  const snapshot = useStoreState('rates', (state) => state.snapshot);
  const hasRefreshFailed = useStoreState('rates', (state) => state.hasRefreshFailed);
  const { sourceCode, targetCode } = conversion;

  if (!canUseAsset(tier, sourceCode)) {
    return (
      <Banner
        isAnnounced
        icon="lock-closed"
        message={t('scan.result.locked', { code: sourceCode })}
      />
    );
  }
  if (snapshot === null && isOnline && !hasRefreshFailed) return <Skeleton style={tw`h-12 w-48`} />;
  if (snapshot === null) {
    return (
      <Banner
        isAnnounced
        icon="cloud-download-outline"
        message={t('converter.rates.needed.title')}
        action={{ title: t('scan.result.getRates'), onPress: requestRefresh }}
      />
    );
  }
  if (getPairRate(sourceCode, targetCode, snapshot.ratesPerUsd) === null) {
    return (
      <Banner
        isAnnounced
        message={t('scan.result.noRate', { source: sourceCode, target: targetCode })}
      />
    );
  }
  return <ConvertedAmount {...conversion} />;
}

function ConvertedAmount({ amount, sourceCode, targetCode }: Conversion): ReactNode {
  const { tw } = useTheme();
  const { formatMoney } = useFormatter();
  const ratesPerUsd = useRatesPerUsd();
  const cardFee = useCardFee();
  const value = amount && convertAmount(amount, sourceCode, targetCode, ratesPerUsd);
  const valueText = value ? formatMoney(value.times(cardFee?.factor ?? 1), targetCode) : undefined;
  useAnnouncement(valueText);

  return (
    <View style={tw`gap-2`}>
      <View>
        <AmountText variant="display">{valueText ?? UNAVAILABLE_TEXT}</AmountText>
        {cardFee && (
          <Text variant="label" color="accent">
            {cardFee.label}
          </Text>
        )}
      </View>
      <StaleRatesBanner assetCodes={[sourceCode, targetCode]} />
    </View>
  );
}
