import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '../providers/theme';
import type { SelectionProps } from './Option';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SelectionProps<Value>): ReactNode {
  const { tw } = useTheme();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={tw`flex-row rounded-card bg-surfaceMuted p-1`}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            aria-label={option.description}
            style={tw.style('flex-1 justify-center rounded-field px-1', {
              'bg-surfaceInverse': isSelected,
            })}
            onPress={() => onChange(option.value)}
          >
            <Text
              variant="label"
              color={isSelected ? 'onSurfaceInverse' : 'textSecondary'}
              maxFontSizeMultiplier={1.3}
              style={tw`text-center`}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
