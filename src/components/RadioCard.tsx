import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '../providers/theme';
import { RadioIndicator } from './RadioIndicator';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface RadioCardProps extends TouchableProps {
  title: string;
  description?: string;
  /** Shown after the title. */
  badge?: ReactNode;
  /** Shown at the end of the card. */
  accessory?: ReactNode;
  isSelected: boolean;
}

export function RadioCard({
  title,
  description,
  badge,
  accessory,
  isSelected,
  ...props
}: RadioCardProps): ReactNode {
  const { tw } = useTheme();
  // The padding offsets the border width, so that selecting moves nothing.
  const outline = isSelected ? 'border-2 border-brand' : 'border border-border p-px';
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      style={tw`rounded-card bg-card ${outline}`}
      {...props}
    >
      <View style={tw`min-h-control flex-row items-center gap-3 px-3.5 py-2.5`}>
        <RadioIndicator isSelected={isSelected} />
        <View style={tw`flex-1`}>
          <View style={tw`flex-row flex-wrap items-center gap-x-2`}>
            <Text variant="bodyStrong" style={tw`shrink`}>
              {title}
            </Text>
            {badge}
          </View>
          {description !== undefined && (
            <Text variant="detail" color="textSecondary">
              {description}
            </Text>
          )}
        </View>
        {accessory}
      </View>
    </Touchable>
  );
}
