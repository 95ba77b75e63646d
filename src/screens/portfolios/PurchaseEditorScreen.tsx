import { type ReactNode, useState } from 'react';
import type { StackScreenProps } from '../../providers/navigation';
import { PurchaseEditor } from './editor/PurchaseEditor';
import { useRoutePortfolio } from './usePortfolios';

export function PurchaseEditorScreen({ route }: StackScreenProps<'PurchaseEditor'>): ReactNode {
  const { portfolioId, purchaseId, assetCode } = route.params;
  const portfolio = useRoutePortfolio(portfolioId);
  // Kept in state, because a deletion removes it from the store before the screen closes.
  const [editedPurchase] = useState(() => portfolio?.purchases.find(({ id }) => id === purchaseId));
  return (
    portfolio && (
      <PurchaseEditor portfolio={portfolio} editedPurchase={editedPurchase} assetCode={assetCode} />
    )
  );
}
