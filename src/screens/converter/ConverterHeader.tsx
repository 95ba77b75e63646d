import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Hero } from '../../components/Hero';
import { Logo } from '../../components/Logo';
import { PastDateButton } from '../costTools/PastDateButton';
import { VoiceButton } from '../voice/VoiceButton';

interface ConverterHeaderProps {
  /** Shown after the microphone button. */
  action?: ReactNode;
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function ConverterHeader({ action, ...props }: ConverterHeaderProps): ReactNode {
  return (
    <Hero
      title={<Logo />}
      actions={
        <>
          <PastDateButton />
          <VoiceButton />
          {action}
        </>
      }
      {...props}
    />
  );
}
