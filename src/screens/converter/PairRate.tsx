import type { ReactNode } from 'react';
import { AmountText } from '../../components/AmountText';
import { canUseAsset } from '../../domain/entitlement/tier';
import { getPairRate } from '../../domain/rates/convertAmount';
import { useFormatter } from '../../providers/formatter';
import { useRatesPerUsd, useTier } from '../../providers/selectors';

/** The rate of `pair`, in the direction where it is at least 1. */
export function PairRate({ pair }: { pair: [string, string] }): ReactNode {
  const tier = useTier();
  const ratesPerUsd = useRatesPerUsd();
  const { formatRate } = useFormatter();

  const isInverted = getPairRate(...pair, ratesPerUsd)?.lt(1);
  const [base, quote] = isInverted ? [pair[1], pair[0]] : pair;
  const rate = getPairRate(base, quote, ratesPerUsd);
  if (rate === null || !pair.every((code) => canUseAsset(tier, code))) return null;

  return <AmountText variant="bodyStrong">{`1 ${base} = ${formatRate(rate)} ${quote}`}</AmountText>;
}
