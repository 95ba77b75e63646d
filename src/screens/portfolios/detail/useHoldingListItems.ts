import { useMemo } from 'react';
import type { Holding } from '../../../domain/portfolio/calculateHoldings';
import type { Position } from '../../../domain/portfolio/calculatePositions';
import { isHeld, type Ledger } from '../../../domain/portfolio/ledger';
import { useStoreState } from '../../../providers/stores';
import type { PortfolioFigures } from '../usePortfolioFigures';

type SectionName = 'held' | 'sold' | 'locked';

/** Lacks the cost figures until the cached closes have been read. */
export type PartialHolding = Position & Partial<Holding>;

/** The `key` of a row is its asset code. */
export type HoldingListItem =
  | { type: 'heading'; key: SectionName }
  | { type: 'holding'; key: string; holding: PartialHolding }
  | { type: 'locked'; key: string; ledger: Ledger };

function createSection(key: SectionName, rows: HoldingListItem[]): HoldingListItem[] {
  return rows.length > 0 ? [{ type: 'heading', key }, ...rows] : [];
}

function createHoldingItem(holding: PartialHolding): HoldingListItem {
  return { type: 'holding', key: holding.assetCode, holding };
}

function createLockedItem(ledger: Ledger): HoldingListItem {
  return { type: 'locked', key: ledger.assetCode, ledger };
}

/** Locked assets have rows only after a lapse. Otherwise the user sees only their count. */
export function useHoldingListItems({
  holdings,
  positions,
  lockedLedgers,
}: PortfolioFigures): HoldingListItem[] {
  const hasHadPremium = useStoreState('entitlement', (state) => !!state.entitlement?.expiresAt);
  return useMemo(() => {
    const listedHoldings = holdings ?? positions;
    const soldHoldings = listedHoldings.filter((holding) => !isHeld(holding));
    return [
      ...createSection('held', listedHoldings.filter(isHeld).map(createHoldingItem)),
      ...createSection('locked', hasHadPremium ? lockedLedgers.map(createLockedItem) : []),
      ...createSection('sold', soldHoldings.map(createHoldingItem)),
    ];
  }, [holdings, positions, lockedLedgers, hasHadPremium]);
}
