import { useMemo } from 'react';
import type { Holding } from '../../../domain/portfolio/calculateHoldings';
import { isHeld, type Ledger } from '../../../domain/portfolio/ledger';
import { useStoreState } from '../../../providers/stores';
import type { PortfolioFigures } from '../usePortfolioFigures';

type SectionName = 'held' | 'sold' | 'locked';

/** The `key` of a row is its asset code. */
export type HoldingListItem =
  | { type: 'heading'; key: SectionName }
  | { type: 'holding'; key: string; holding: Holding }
  | { type: 'locked'; key: string; ledger: Ledger };

function createSection(key: SectionName, rows: HoldingListItem[]): HoldingListItem[] {
  return rows.length > 0 ? [{ type: 'heading', key }, ...rows] : [];
}

function createHoldingItem(holding: Holding): HoldingListItem {
  return { type: 'holding', key: holding.assetCode, holding };
}

function createLockedItem(ledger: Ledger): HoldingListItem {
  return { type: 'locked', key: ledger.assetCode, ledger };
}

/** Locked assets have rows only after a lapse. Otherwise the user sees only their count. */
export function useHoldingListItems({
  holdings,
  lockedLedgers,
}: PortfolioFigures): HoldingListItem[] {
  const hasHadPremium = useStoreState('entitlement', (state) => !!state.entitlement?.expiresAt);
  return useMemo(() => {
    if (holdings === null) return [];
    const soldHoldings = holdings.filter((holding) => !isHeld(holding));
    return [
      ...createSection('held', holdings.filter(isHeld).map(createHoldingItem)),
      ...createSection('locked', hasHadPremium ? lockedLedgers.map(createLockedItem) : []),
      ...createSection('sold', soldHoldings.map(createHoldingItem)),
    ];
  }, [holdings, lockedLedgers, hasHadPremium]);
}
