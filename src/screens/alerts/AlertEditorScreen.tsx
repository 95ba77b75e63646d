import type { ReactNode } from 'react';

export function AlertEditorScreen(): ReactNode {
  return null;
}
