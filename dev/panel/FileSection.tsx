import type { ReactNode } from 'react';
import type { SectionProps } from './PanelControls';

export function FileSection(_props: SectionProps): ReactNode {
  return null;
}
