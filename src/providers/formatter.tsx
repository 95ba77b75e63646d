import { type ReactNode, useMemo } from 'react';
import { getAssetTitle } from '../domain/assets/asset';
import { canUseFeature } from '../domain/entitlement/tier';
import type { Decimal } from '../domain/money/decimal';
import * as money from '../domain/money/formatAmount';
import {
  getLocaleNumberFormat,
  type NumberFormat,
  PLAIN_NUMBER_FORMAT,
} from '../domain/money/numberFormat';
import { getLocaleTag } from '../domain/settings/settings';
import { createDateFormatter, type DateFormatter } from '../locales/dateFormatter';
import { createRequiredContext } from './createRequiredContext';
import { useAssetLookup, useSetting, useTier } from './selectors';
import { useStoreState } from './stores';

/** The formatting functions, bound to the user's language, region, tier and settings. */
export interface Formatter extends DateFormatter {
  localeTag: string;
  numberFormat: NumberFormat;
  formatAssetName(code: string): string;
  formatAmount(value: Decimal, code: string): string;
  formatMoney(value: Decimal, code: string): string;
  formatUnitPrice(value: Decimal, currencyCode: string): string;
  formatRate(value: Decimal): string;
  formatQuantity(value: Decimal): string;
  formatPercent(percentage: Decimal, decimals?: number): string;
}

const [FormatterContext, useFormatter] = createRequiredContext<Formatter>('FormatterContext');

export { useFormatter };

export function FormatterProvider({ children }: { children: ReactNode }): ReactNode {
  const getAsset = useAssetLookup();
  const language = useSetting('language');
  const tier = useTier();
  const usesLocaleFormat =
    useSetting('localeFormatting') && canUseFeature(tier, 'localeFormatting');
  const regionCode = useStoreState('device', (state) => state.localePreferences.regionCode);
  const is24Hour = useStoreState('device', (state) => state.localePreferences.uses24HourClock);

  const formatter = useMemo((): Formatter => {
    const localeTag = getLocaleTag(language, regionCode);
    const format = usesLocaleFormat ? getLocaleNumberFormat(localeTag) : PLAIN_NUMBER_FORMAT;
    return {
      ...createDateFormatter(language, is24Hour),
      localeTag,
      numberFormat: format,
      formatAssetName: (code) => getAssetTitle(getAsset(code), language),
      formatAmount: (value, code) => money.formatAmount(value, getAsset(code), format),
      formatMoney: (value, code) => money.formatMoney(value, getAsset(code), format),
      formatUnitPrice: (value, code) => money.formatUnitPrice(value, getAsset(code), format),
      formatRate: (value) => money.formatRate(value, format),
      formatQuantity: (value) => money.formatQuantity(value, format),
      formatPercent: (percentage, decimals) => money.formatPercent(percentage, format, decimals),
    };
  }, [getAsset, language, regionCode, is24Hour, usesLocaleFormat]);

  return <FormatterContext value={formatter}>{children}</FormatterContext>;
}
