import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';
import { VictoryPie } from 'victory-native';
import { SERIES_COLORS } from '../../theme/colors';

const INNER_RADIUS_RATIO = 0.62;
const GAP_DEGREES = 2;

interface DonutChartProps {
  /** One slice each, clockwise from the top. */
  values: readonly number[];
  colors?: string[];
  size?: number;
}

/** Decorative: the legend beside it carries the names and figures. */
export function DonutChart({
  values,
  colors = SERIES_COLORS,
  size = 96,
}: DonutChartProps): ReactNode {
  return (
    <View aria-hidden pointerEvents="none">
      <Svg width={size} height={size}>
        <VictoryPie
          standalone={false}
          width={size}
          height={size}
          padding={0}
          innerRadius={(size / 2) * INNER_RADIUS_RATIO}
          padAngle={values.length > 1 ? GAP_DEGREES : 0}
          data={values.map((y) => ({ y }))}
          colorScale={colors}
          labels={() => null}
        />
      </Svg>
    </View>
  );
}
