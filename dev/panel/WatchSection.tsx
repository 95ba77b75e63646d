import type { ReactNode } from 'react';
import type { SectionProps } from './PanelControls';

export function WatchSection(_props: SectionProps): ReactNode {
  return null;
}
