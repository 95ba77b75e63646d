import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactNode, useEffect, useMemo } from 'react';
import { Appearance as SystemAppearance, useColorScheme, useWindowDimensions } from 'react-native';
import type { Appearance } from '../domain/settings/settings';
import { createTheme, type Theme, WIDE_LAYOUT_MIN_WIDTH } from '../theme/theme';
import { createRequiredContext } from './createRequiredContext';

export const [ThemeContext, useTheme] = createRequiredContext<Theme>('ThemeContext');

interface ThemeProviderProps {
  appearance: Appearance;
  children: ReactNode;
}

export function ThemeProvider({ appearance, children }: ThemeProviderProps): ReactNode {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'auto' ? systemScheme : appearance;
  const theme = useMemo(() => createTheme(scheme), [scheme]);

  useEffect(() => {
    void setBackgroundColorAsync(theme.colors.background);
  }, [theme]);

  // The keyboard, the pickers and the share sheet follow the system's scheme, not the theme.
  useEffect(() => {
    SystemAppearance.setColorScheme?.(appearance === 'auto' ? 'unspecified' : appearance);
  }, [appearance]);

  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useIsWideLayout(): boolean {
  return useWindowDimensions().width >= WIDE_LAYOUT_MIN_WIDTH;
}
