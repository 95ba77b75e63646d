import type { ReactNode } from 'react';
import type { SectionProps } from './PanelControls';

export function AlertSection(_props: SectionProps): ReactNode {
  return null;
}
