import { type ReactNode, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { Defs, Line, RadialGradient, Rect, Stop, Svg, Text } from 'react-native-svg';
import type { Box } from '../../src/domain/scan/scanResult';
import type { StillImage } from '../../src/services/camera/Camera';
import { FONT_FAMILIES } from '../../src/theme/typography';
import { CAP_HEIGHT, type PrintedLine, SAMPLE_SIZE } from './ScanSample';
import { getSample } from './sampleImages';

const INK_COLOR = '#17171A';
/** Alternating widths of bars and gaps. */
const BARCODE_PATTERN = [3, 3, 3, 6, 9, 3, 3, 6, 6, 3, 3, 9, 6, 3, 9, 6, 3, 3];

/** Draws a sample so that it covers the parent. */
export function SampleImageView({ image }: { image: StillImage }): ReactNode {
  const gradientId = useId();
  const { backgroundColors, rectangles, barcode, lines } = getSample(image);
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${SAMPLE_SIZE} ${SAMPLE_SIZE}`}
        preserveAspectRatio="xMidYMid slice"
      >
        <Defs>
          <RadialGradient id={gradientId} cx="45%" cy="40%" r="70%">
            <Stop offset={0} stopColor={backgroundColors[0]} />
            <Stop offset={1} stopColor={backgroundColors[1]} />
          </RadialGradient>
        </Defs>
        <Rect width={SAMPLE_SIZE} height={SAMPLE_SIZE} fill={`url(#${gradientId})`} />
        {rectangles.map((rectangle, index) => (
          <Rect key={index} {...rectangle} />
        ))}
        {barcode && <Barcode {...barcode} />}
        {lines.map((line) => (
          <PrintedText key={line.text} {...line} />
        ))}
      </Svg>
    </View>
  );
}

function Barcode({ x, y, width, height }: Box): ReactNode {
  return (
    <Line
      x1={x}
      x2={x + width}
      y1={y + height / 2}
      y2={y + height / 2}
      stroke={INK_COLOR}
      strokeWidth={height}
      strokeDasharray={BARCODE_PATTERN}
    />
  );
}

function PrintedText({ text, x, y, width, height, isBold }: PrintedLine): ReactNode {
  return (
    <Text
      x={x}
      y={y + height}
      textLength={width}
      fontSize={height / CAP_HEIGHT}
      fontFamily={isBold ? FONT_FAMILIES.bold : FONT_FAMILIES.medium}
      fill={INK_COLOR}
    >
      {text}
    </Text>
  );
}
