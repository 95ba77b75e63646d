import type { ReactNode } from 'react';

export function WatchRow(): ReactNode {
  return null;
}
