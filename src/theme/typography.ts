import type { TextStyle } from 'react-native';

export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

const { regular, medium, semibold, bold } = FONT_FAMILIES;

export const TEXT_STYLES = {
  display: { fontFamily: bold, fontSize: 40, lineHeight: 48 },
  heading: { fontFamily: bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.4 },
  key: { fontFamily: medium, fontSize: 24, lineHeight: 30 },
  title: { fontFamily: bold, fontSize: 20, lineHeight: 26 },
  body: { fontFamily: regular, fontSize: 16, lineHeight: 22 },
  bodyMedium: { fontFamily: medium, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: bold, fontSize: 16, lineHeight: 22 },
  detail: { fontFamily: regular, fontSize: 14, lineHeight: 19 },
  label: { fontFamily: semibold, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: regular, fontSize: 12, lineHeight: 16 },
  captionStrong: { fontFamily: semibold, fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;

export const MAX_FONT_SCALE = 2;
