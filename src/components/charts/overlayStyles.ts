/** The look of everything drawn over the series, shared by the plot and its legend. */
export const OVERLAY_LINE_WIDTH = 1.5;

export const OVERLAY_LINE_STYLES = {
  step: { color: 'textSecondary', dashPattern: '4 3' },
  reference: { color: 'accent', dashPattern: '7 4' },
} as const;

export const MARKER_STYLES = {
  buy: { color: 'gain', symbol: 'triangleUp', glyph: '▲' },
  sell: { color: 'loss', symbol: 'triangleDown', glyph: '▼' },
} as const;

export const MARKER_KINDS = ['buy', 'sell'] as const;
export const OVERLAY_LINE_KINDS = ['step', 'reference'] as const;
