import type { ReactNode } from 'react';
import type { SectionProps } from './PanelControls';

export function ScanSection(_props: SectionProps): ReactNode {
  return null;
}
