import type { ReactNode } from 'react';

export function PurchaseEditorScreen(): ReactNode {
  return null;
}
