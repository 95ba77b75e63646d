import type { ReactNode } from 'react';
import { useTheme } from '../providers/theme';
import type { ColorName } from '../theme/colors';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

export interface IconButtonProps extends TouchableProps {
  icon: IconName;
  label: string;
  iconSize?: number;
  color?: ColorName;
  background?: ColorName;
}

export function IconButton({
  icon,
  label,
  iconSize,
  color,
  background = 'transparent',
  style,
  ...props
}: IconButtonProps): ReactNode {
  const { tw } = useTheme();
  return (
    <Touchable
      aria-label={label}
      style={[tw`items-center justify-center rounded-full bg-${background}`, style]}
      {...props}
    >
      <Icon name={icon} size={iconSize} color={color} />
    </Touchable>
  );
}
