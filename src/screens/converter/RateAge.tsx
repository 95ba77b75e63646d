import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useManualRefresh } from '../../components/useManualRefresh';
import { useRateStatus } from '../../components/useRateStatus';
import { useTheme } from '../../providers/theme';

/** Refreshes the rates, and shows their age unless `StaleRatesBanner` does. */
export function RateAge({ assetCodes }: { assetCodes: readonly string[] }): ReactNode {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { requestRefresh } = useManualRefresh();
  const status = useRateStatus(assetCodes);
  const isStale = Boolean(status?.staleCause);
  const ageText = status?.ageText ?? t('converter.rates.loading');

  return (
    <Touchable
      accessibilityHint={t('converter.rates.refreshHint')}
      style={tw`shrink flex-row items-center gap-1.5`}
      onPress={requestRefresh}
    >
      <Icon name={isStale ? 'refresh' : 'time-outline'} size={16} color="onBrand" />
      <Text variant="label" color="onBrand" style={tw`shrink`}>
        {isStale ? t('costTools.updateRates') : ageText}
      </Text>
    </Touchable>
  );
}
