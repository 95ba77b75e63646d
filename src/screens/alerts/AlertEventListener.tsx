import type { ReactNode } from 'react';

export function AlertEventListener(): ReactNode {
  return null;
}
