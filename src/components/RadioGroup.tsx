import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '../providers/theme';
import type { SelectionProps } from './Option';
import { RadioCard } from './RadioCard';

export function RadioGroup<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SelectionProps<Value>): ReactNode {
  const { tw } = useTheme();
  return (
    <View role="radiogroup" aria-label={label} style={tw`gap-3`}>
      {options.map((option) => (
        <RadioCard
          key={option.value}
          title={option.label}
          description={option.description}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}
