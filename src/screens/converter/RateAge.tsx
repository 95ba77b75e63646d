import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useManualRefresh } from '../../components/useManualRefresh';
import { useRateStatus } from '../../components/useRateStatus';
import { useTheme } from '../../providers/theme';

const ICON_BY_STALE_CAUSE = {
  offline: 'cloud-offline-outline',
  failed: 'refresh',
  outdated: 'time-outline',
} as const;

/**
 * The age of the rates; a tap refreshes them. It is also the converter's stale banner, so being
 * offline takes no height from the amounts.
 */
export function RateAge({ assetCodes }: { assetCodes: readonly string[] }): ReactNode {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { isRefreshing, requestRefresh } = useManualRefresh();
  const status = useRateStatus(assetCodes);
  const { ageText, staleCause } =
    status && !isRefreshing ? status : { ageText: t('converter.rates.loading'), staleCause: null };
  const message = staleCause ? `${t(`converter.rates.stale.${staleCause}`)}\n${ageText}` : ageText;

  return (
    <Touchable
      aria-label={message}
      accessibilityHint={t('converter.rates.refreshHint')}
      style={tw`flex-1 items-start justify-center py-0.5`}
      onPress={requestRefresh}
    >
      {staleCause ? (
        <View
          style={tw`max-w-full flex-row items-center gap-2 rounded-field bg-accentBackground px-2.5 py-1`}
        >
          <Icon name={ICON_BY_STALE_CAUSE[staleCause]} size={18} color="accent" />
          <Text
            role="alert"
            variant="captionStrong"
            color="accent"
            maxFontSizeMultiplier={1.4}
            style={tw`shrink`}
          >
            {message}
          </Text>
        </View>
      ) : (
        <View style={tw`max-w-full flex-row items-center gap-1.5`}>
          <Icon name="time-outline" size={16} color="onBrand" />
          <Text variant="label" color="onBrand" maxFontSizeMultiplier={1.4} style={tw`shrink`}>
            {message}
          </Text>
        </View>
      )}
    </Touchable>
  );
}
