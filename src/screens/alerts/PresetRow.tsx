import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { SelectionProps } from '../../components/Option';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useTheme } from '../../providers/theme';

/** Buttons that fill a field with common values. */
export function PresetRow({ label, options, value, onChange }: SelectionProps<string>): ReactNode {
  const { tw } = useTheme();
  return (
    <View role="group" aria-label={label} style={tw`flex-row flex-wrap gap-2`}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const background = isSelected ? 'bg-accentBackground' : 'bg-surfaceMuted';
        return (
          <Touchable
            key={option.label}
            style={tw`grow items-center justify-center rounded-field px-2 ${background}`}
            onPress={() => onChange(option.value)}
          >
            <Text variant="label" color={isSelected ? 'accent' : 'text'}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
