import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';

/** Sets the colour of the status bar's content, but only while its screen is the visible one. */
export function FocusedStatusBar({ style }: { style: 'light' | 'dark' }): ReactNode {
  return useIsFocused() && <StatusBar style={style} />;
}
