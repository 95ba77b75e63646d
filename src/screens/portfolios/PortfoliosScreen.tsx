import type { ReactNode } from 'react';

export function PortfoliosScreen(): ReactNode {
  return null;
}
