import type { ReactNode } from 'react';

export function PortfolioDetailScreen(): ReactNode {
  return null;
}
