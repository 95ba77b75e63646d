import { DARK_COLORS, LIGHT_COLORS } from './colors';

const TEXT_COLORS_BY_SURFACE = {
  background: ['text', 'textSecondary', 'accent', 'gain', 'loss'],
  card: ['text', 'textSecondary', 'accent', 'gain', 'loss'],
  surfaceMuted: ['text', 'textSecondary', 'accent', 'gain', 'loss'],
  surfaceInverse: ['onSurfaceInverse'],
  accentBackground: ['accent', 'text'],
  lossBackground: ['loss'],
  brand: ['onBrand'],
  brandTint: ['onBrand'],
  cell: ['onBrand', 'onCellSecondary', 'onCellGain', 'onCellLoss'],
  darkCard: ['onDark', 'onDarkSecondary', 'onDarkAccent'],
};

function getRelativeLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hexByte) => {
    const channel = parseInt(hexByte, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors) {
  const luminances = hexColors.map((hexColor) => getRelativeLuminance(hexColor) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('the %s scheme', (_scheme, colors) => {
  it.each(Object.entries(TEXT_COLORS_BY_SURFACE))('has 4.5:1 contrast on %s', (surface, names) => {
    const failingNames = names.filter(
      (name) => getContrastRatio(colors[surface], colors[name]) < 4.5,
    );

    expect(failingNames).toEqual([]);
  });
});
