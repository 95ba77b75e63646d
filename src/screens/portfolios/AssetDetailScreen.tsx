import type { ReactNode } from 'react';

export function AssetDetailScreen(): ReactNode {
  return null;
}
