import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '../providers/theme';

export interface TouchableProps extends PressableProps {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, a 44-point target, and pressed and disabled states. */
export function Touchable({ style, ...props }: TouchableProps): ReactNode {
  const { tw } = useTheme();
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [
        tw`min-h-touch min-w-touch`,
        style,
        pressed && tw`opacity-60`,
        props.disabled && !props['aria-busy'] && tw`opacity-50`,
      ]}
      {...props}
    />
  );
}
