import type { ReactNode } from 'react';
import { useTheme } from '../providers/theme';
import type { ColorName } from '../theme/colors';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface TextLinkProps extends TouchableProps {
  title: string;
  color?: ColorName;
}

export function TextLink({ title, color = 'accent', style, ...props }: TextLinkProps): ReactNode {
  const { tw } = useTheme();
  return (
    <Touchable role="link" style={[tw`justify-center`, style]} {...props}>
      <Text variant="label" color={color}>
        {title}
      </Text>
    </Touchable>
  );
}
