import type { ReactNode } from 'react';
import type { SectionProps } from './PanelControls';

export function VoiceSection(_props: SectionProps): ReactNode {
  return null;
}
