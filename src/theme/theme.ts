import { create, type TailwindFn } from 'twrnc';
import { type Colors, DARK_COLORS, LIGHT_COLORS } from './colors';

type ColorScheme = 'light' | 'dark';

export interface Theme {
  scheme: ColorScheme;
  colors: Colors;
  /** Resolves classes such as `bg-card` or `rounded-field` to styles of this scheme. */
  tw: TailwindFn;
}

/** From this window width, in points, screens use their two-pane layout. */
export const WIDE_LAYOUT_MIN_WIDTH = 700;
export const TRANSITION_DURATION_MS = 250;

export function createTheme(scheme: ColorScheme): Theme {
  const colors = scheme === 'dark' ? DARK_COLORS : LIGHT_COLORS;
  const tw = create({
    theme: {
      colors,
      extend: {
        borderRadius: { field: '12px', card: '16px', sheet: '20px' },
        minHeight: { touch: '44px', control: '56px' },
        minWidth: { touch: '44px' },
        maxWidth: { content: '640px' },
      },
    },
  });
  return { scheme, colors, tw };
}
