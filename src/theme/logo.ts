/** Two opposite arrows in a 100 × 100 box. The app icons are generated from this path too. */
export const LOGO_PATH = 'M29 37H72M60 25L72 37L60 49M71 63H28M40 51L28 63L40 75';
export const LOGO_STROKE_WIDTH = 7;
