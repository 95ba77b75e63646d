/** Colours of surfaces that look the same in both schemes: the hero and the camera view. */
const FIXED_COLORS = {
  transparent: 'transparent',
  brand: '#F79633',
  onBrand: '#111827',
  brandTint: '#F9B066',
  cell: '#FFFFFF',
  onCellSecondary: '#5F6672',
  onCellGain: '#15803D',
  onCellLoss: '#C81E1E',
  darkCell: '#1C1C1E',
  darkCard: '#2B2B2D',
  onDark: '#FFFFFF',
  onDarkSecondary: '#C9C9CE',
  onDarkAccent: '#F9AB5B',
  scrim: 'rgba(0, 0, 0, 0.55)',
};

export const LIGHT_COLORS = {
  ...FIXED_COLORS,
  background: '#FFFFFF',
  card: '#FFFFFF',
  surfaceMuted: '#F3F4F6',
  surfaceInverse: '#2B2B2B',
  onSurfaceInverse: '#FFFFFF',
  border: '#E5E7EB',
  controlOutline: '#8A909B',
  text: '#111827',
  textSecondary: '#5F6672',
  accent: '#B45309',
  accentBackground: '#FEF3E7',
  gain: '#15803D',
  loss: '#C81E1E',
  lossBackground: '#FDECEC',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  ...FIXED_COLORS,
  background: '#1C1C1E',
  card: '#2B2B2D',
  surfaceMuted: '#353537',
  surfaceInverse: '#FFFFFF',
  onSurfaceInverse: '#111827',
  border: '#414142',
  controlOutline: '#85858B',
  text: '#FFFFFF',
  textSecondary: '#B0B0B5',
  accent: '#F9AB5B',
  accentBackground: '#3F2F1F',
  gain: '#4ADE80',
  loss: '#FCA5A5',
  lossBackground: '#432526',
};

/** Distinguishes the series of one chart, in order of use. The last is for grouped items. */
export const SERIES_COLORS = ['#F79633', '#3B82F6', '#14B8A6', '#A855F7', '#EC4899', '#8A909B'];
