import { type ReactNode, useMemo } from 'react';
import { getPastRates, type PastRates } from '../../domain/costTools/pastRates';
import { canUseAsset } from '../../domain/entitlement/tier';
import type { CalendarDate } from '../../domain/time/calendarDate';
import { createRequiredContext } from '../../providers/createRequiredContext';
import { useRatesPerUsd, useTier } from '../../providers/selectors';
import { useStoreState } from '../../providers/stores';
import { type CloseQuery, useCloses } from '../../providers/useCloses';

interface PastDateState extends Omit<CloseQuery, 'market'>, Omit<PastRates, 'rates'> {
  date: CalendarDate;
  assetCodes: readonly string[];
}

interface ConverterRates {
  /** The snapshot's rates, or those of the past date. */
  rates: PastRates['rates'];
  isLoading: boolean;
  past: PastDateState | null;
}

const [ConverterRatesContext, useConverterRates] =
  createRequiredContext<ConverterRates>('ConverterRatesContext');

export { useConverterRates };

interface ConverterRatesProviderProps {
  rowCodes: readonly string[];
  children: ReactNode;
}

/** Only the converter reads this context, so a past date reaches no portfolio, alert or watch. */
export function ConverterRatesProvider({
  rowCodes,
  children,
}: ConverterRatesProviderProps): ReactNode {
  const tier = useTier();
  const ratesPerUsd = useRatesPerUsd();
  const hasSnapshot = useStoreState('rates', (state) => state.snapshot !== null);
  const date = useStoreState('costTools', (state) => state.pastDate);

  // Sorted, so that moving a row does not change the request.
  const assetCodes = rowCodes.filter((code) => canUseAsset(tier, code)).sort();
  const { market, status, retry } = useCloses(
    date ? { dates: assetCodes.map((assetCode) => ({ assetCode, dates: [date] })) } : null,
  );
  const closesByAssetCode = market?.closesByAssetCode;
  const pastRates = useMemo(
    () => (date ? getPastRates(date, closesByAssetCode ?? {}) : null),
    [date, closesByAssetCode],
  );

  const value: ConverterRates =
    date && pastRates
      ? {
          rates: pastRates.rates,
          isLoading: status === 'loading',
          past: { date, assetCodes, closeDateByCode: pastRates.closeDateByCode, status, retry },
        }
      : { rates: ratesPerUsd, isLoading: !hasSnapshot, past: null };
  return <ConverterRatesContext value={value}>{children}</ConverterRatesContext>;
}
