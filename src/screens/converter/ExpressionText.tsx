import { type ReactNode, useRef } from 'react';
import { ScrollView } from 'react-native';
import { Text } from '../../components/Text';
import { useTheme } from '../../providers/theme';
import type { ColorName } from '../../theme/colors';

/** One line that keeps its end, where typing happens, in view. */
export function ExpressionText({ text, color }: { text: string; color: ColorName }): ReactNode {
  const { tw } = useTheme();
  const scrollView = useRef<ScrollView>(null);
  const scrollToEnd = (): void => scrollView.current?.scrollToEnd({ animated: false });
  return (
    <ScrollView
      ref={scrollView}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={tw`max-w-full grow-0`}
      onLayout={scrollToEnd}
      onContentSizeChange={scrollToEnd}
    >
      <Text variant="detail" color={color} numberOfLines={1} maxFontSizeMultiplier={1.4}>
        {text}
      </Text>
    </ScrollView>
  );
}
