import { type ReactNode, useState } from 'react';
import { type StyleProp, useWindowDimensions, View, type ViewStyle } from 'react-native';
import { MAX_FONT_SCALE, TEXT_STYLES } from '../theme/typography';
import { Text, type TextProps } from './Text';

// Upper bounds of Inter Bold's advance widths with tabular figures, in em.
const SEPARATOR_WIDTH = 0.3;
const LETTER_WIDTH = 0.95;
const DIGIT_WIDTH = 0.67;

function estimateWidthInEm(text: string): number {
  let width = 0;
  for (const character of text) {
    if (/[\s.,]/.test(character)) width += SEPARATOR_WIDTH;
    else width += /[\d$+-]/.test(character) ? DIGIT_WIDTH : LETTER_WIDTH;
  }
  return width;
}

interface AmountTextProps extends Pick<TextProps, 'variant' | 'color'> {
  children: string;
  align?: 'left' | 'center' | 'right';
  /** Styles the box that the text fits. In a row, give it a width or `flex-1`. */
  style?: StyleProp<ViewStyle>;
}

/**
 * One line of tabular figures that shrinks to its box instead of wrapping or truncating. The size
 * is calculated from the text, so it is the same on every platform and the line height is fixed.
 */
export function AmountText({
  children,
  variant = 'title',
  color,
  align = 'left',
  style,
}: AmountTextProps): ReactNode {
  const [boxWidth, setBoxWidth] = useState(0);
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const { fontSize, lineHeight } = TEXT_STYLES[variant];
  const fittingSize = boxWidth > 0 ? boxWidth / estimateWidthInEm(children) : Infinity;

  return (
    <View style={style} onLayout={(event) => setBoxWidth(event.nativeEvent.layout.width)}>
      <Text
        variant={variant}
        color={color}
        numberOfLines={1}
        allowFontScaling={false}
        style={{
          fontSize: Math.min(fontSize * fontScale, fittingSize),
          lineHeight: lineHeight * fontScale,
          fontVariant: ['tabular-nums'],
          textAlign: align,
        }}
      >
        {children}
      </Text>
    </View>
  );
}
