import { Decimal } from '../money/decimal';
import { compareByValueDescending, type Position } from './calculatePositions';

/** Includes the group of small shares. */
export const MAX_SHARE_COUNT = 6;
const MIN_UNGROUPED_PERCENTAGE = 2;
const MAX_PERCENTAGE_DECIMALS = 2;

export interface AllocationShare {
  /** One code, or several for the group of small shares. */
  assetCodes: string[];
  value: Decimal;
  /** Rounded for display. It is never zero, and all of them sum to exactly 100. */
  percentage: Decimal;
}

export interface Allocation {
  /** Largest first, then the group of small shares. */
  shares: AllocationShare[];
  /** The decimals of every `percentage`: zero unless a share is below 1%. */
  percentageDecimals: number;
}

type UnroundedShare = Omit<AllocationShare, 'percentage'>;

/** Returns each asset's share of the total value. Assets at zero or without a value are omitted. */
export function calculateAllocation(
  positions: readonly Pick<Position, 'assetCode' | 'value'>[],
): Allocation {
  const assetShares = [...positions]
    .sort(compareByValueDescending)
    .flatMap(({ assetCode, value }) =>
      value?.isGreaterThan(0) ? { assetCodes: [assetCode], value } : [],
    );
  if (assetShares.length === 0) return { shares: [], percentageDecimals: 0 };

  const total = sumShareValues(assetShares);
  const shares = groupSmallShares(assetShares, total);
  const percentageDecimals = getPercentageDecimals(shares, total);
  return { shares: roundShares(shares, total, percentageDecimals), percentageDecimals };
}

function sumShareValues(shares: UnroundedShare[]): Decimal {
  return Decimal.sum(...shares.map(({ value }) => value));
}

function groupSmallShares(sortedShares: UnroundedShare[], total: Decimal): UnroundedShare[] {
  const minValue = total.times(MIN_UNGROUPED_PERCENTAGE).shiftedBy(-2);
  const largeShares = sortedShares
    .filter(({ value }) => value.isGreaterThanOrEqualTo(minValue))
    .slice(0, MAX_SHARE_COUNT - 1);
  const smallShares = sortedShares.slice(largeShares.length);
  if (smallShares.length === 0) return largeShares;

  const assetCodes = smallShares.flatMap((share) => share.assetCodes);
  return [...largeShares, { assetCodes, value: sumShareValues(smallShares) }];
}

/** Returns the decimals that show the first significant digit of the smallest share. */
function getPercentageDecimals(shares: UnroundedShare[], total: Decimal): number {
  const minValue = Decimal.min(...shares.map(({ value }) => value));
  const exponent = minValue.times(100).div(total).e ?? 0;
  return Math.min(Math.max(-exponent, 0), MAX_PERCENTAGE_DECIMALS);
}

/** Applies the largest remainder method, except that a share that would be zero rounds up first. */
function roundShares(
  shares: UnroundedShare[],
  total: Decimal,
  decimals: number,
): AllocationShare[] {
  const totalUnitCount = 100 * 10 ** decimals;
  const quotas = shares.map((share) => {
    const dividend = share.value.times(totalUnitCount);
    const unitCount = dividend.idiv(total).toNumber();
    return { share, unitCount, priority: unitCount === 0 ? total : dividend.mod(total) };
  });

  const assignedUnitCount = quotas.reduce((sum, { unitCount }) => sum + unitCount, 0);
  const roundedUpQuotas = [...quotas]
    .sort((first, second) => second.priority.comparedTo(first.priority) ?? 0)
    .slice(0, totalUnitCount - assignedUnitCount);
  for (const quota of roundedUpQuotas) quota.unitCount += 1;

  return quotas.map(({ share, unitCount }) => ({
    ...share,
    percentage: new Decimal(unitCount).shiftedBy(-decimals),
  }));
}
