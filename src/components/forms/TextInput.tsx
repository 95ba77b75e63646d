import {
  type ComponentPropsWithRef,
  type ReactNode,
  useEffect,
  useImperativeHandle,
  useRef,
} from 'react';
import { TextInput as NativeTextInput } from 'react-native';
import { useTheme } from '../../providers/theme';
import { TRANSITION_DURATION_MS } from '../../theme/theme';
import { MAX_FONT_SCALE, TEXT_STYLES } from '../../theme/typography';

export type TextInputProps = ComponentPropsWithRef<typeof NativeTextInput>;

// No line height, which shifts a single line on iOS, and no outline, which the parent draws.
const { fontFamily, fontSize } = TEXT_STYLES.body;
const BASE_STYLE = { fontFamily, fontSize, outlineStyle: 'solid', outlineWidth: 0 } as const;

/** The bare input, in the theme's font and colours. */
export function TextInput({ ref, autoFocus, style, ...props }: TextInputProps): ReactNode {
  const { tw, colors } = useTheme();
  const input = useRef<NativeTextInput>(null);
  useImperativeHandle(ref, () => input.current as NativeTextInput, []);

  // Focusing at once would scroll to the input while its sheet is still below the screen.
  useEffect(() => {
    if (!autoFocus) return;
    const timer = setTimeout(() => input.current?.focus(), TRANSITION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [autoFocus]);

  return (
    <NativeTextInput
      ref={input}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.textSecondary}
      selectionColor={colors.brand}
      style={[tw`min-h-touch min-w-0 flex-1 self-stretch px-0 py-3 text-text`, BASE_STYLE, style]}
      {...props}
    />
  );
}
