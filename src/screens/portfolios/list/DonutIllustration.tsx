import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { SERIES_COLORS } from '../../../theme/colors';

/** Arcs of 68%, 21% and 11%, clockwise from the top. */
const ARC_PATHS = [
  'M51 10A40 40 0 1 1 14.3 68',
  'M13.4 66.1A40 40 0 0 1 23.7 19.9',
  'M25.3 18.5A40 40 0 0 1 49 10',
];

/** Plain SVG, so that the empty state does not load Victory. */
export function DonutIllustration(): ReactNode {
  return (
    <Svg width="56%" height="56%" viewBox="0 0 100 100">
      {ARC_PATHS.map((path, index) => (
        <Path key={path} d={path} fill="none" stroke={SERIES_COLORS[index]} strokeWidth={19} />
      ))}
    </Svg>
  );
}
