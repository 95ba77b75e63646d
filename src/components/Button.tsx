import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useTheme } from '../providers/theme';
import type { ColorName } from '../theme/colors';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANT_COLORS = {
  primary: { background: 'brand', foreground: 'onBrand' },
  secondary: { background: 'surfaceMuted', foreground: 'text' },
  destructive: { background: 'lossBackground', foreground: 'loss' },
} satisfies Record<string, Record<'background' | 'foreground', ColorName>>;

interface ButtonProps extends TouchableProps {
  title: string;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
}

export function Button({
  title,
  variant = 'primary',
  icon,
  isBusy = false,
  disabled,
  style,
  ...props
}: ButtonProps): ReactNode {
  const { tw, colors } = useTheme();
  const { background, foreground } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={[
        tw`min-h-control flex-row items-center justify-center gap-2 rounded-card bg-${background} px-4 py-2`,
        style,
      ]}
      {...props}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && !isBusy && <Icon name={icon} size={20} color={foreground} />}
      <Text variant="bodyStrong" color={foreground} style={tw`shrink text-center`}>
        {title}
      </Text>
    </Touchable>
  );
}
