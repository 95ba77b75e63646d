import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useManualRefresh } from '../../components/useManualRefresh';
import { useRateStatus } from '../../components/useRateStatus';
import { useTheme } from '../../providers/theme';

/** The age of fresh rates. For stale ones, `StaleRatesBanner` shows the age instead. */
export function RateAge({ assetCodes }: { assetCodes: readonly string[] }): ReactNode {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { requestRefresh } = useManualRefresh();
  const status = useRateStatus(assetCodes);
  if (status?.staleCause) return null;

  return (
    <Touchable
      accessibilityHint={t('converter.rates.refreshHint')}
      style={tw`shrink flex-row items-center gap-1.5`}
      onPress={requestRefresh}
    >
      <Icon name="time-outline" size={16} color="onBrand" />
      <Text variant="label" color="onBrand" style={tw`shrink`}>
        {status?.ageText ?? t('converter.rates.loading')}
      </Text>
    </Touchable>
  );
}
