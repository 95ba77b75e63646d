import type { ReactNode } from 'react';

export function ImportExportScreen(): ReactNode {
  return null;
}
