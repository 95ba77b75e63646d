import type { ReactNode } from 'react';
import { StaleRatesBanner } from '../../components/StaleRatesBanner';
import { useConverterRates } from '../costTools/ConverterRatesProvider';
import { PastDateBanner } from '../costTools/PastDateBanner';

/** Reports a problem with the rates in use. The snapshot's age does not matter on a past date. */
export function RatesBanner({ assetCodes }: { assetCodes: readonly string[] }): ReactNode {
  const { past } = useConverterRates();
  return past ? <PastDateBanner past={past} /> : <StaleRatesBanner assetCodes={assetCodes} />;
}
