import type { ReactNode } from 'react';

export function VoiceButton(): ReactNode {
  return null;
}
