import { type ReactNode, useState } from 'react';
import { TextInput, View } from 'react-native';
import { IconButton } from '../../src/components/IconButton';
import { Text } from '../../src/components/Text';
import { useTheme } from '../../src/providers/theme';
import { TEXT_STYLES } from '../../src/theme/typography';

interface PickerColumnProps {
  label: string;
  value: number;
  minimum: number;
  maximum: number;
  onChange(value: number): void;
}

/** One number of the fake date and time picker, which can be stepped or typed. */
export function PickerColumn({
  label,
  value,
  minimum,
  maximum,
  onChange,
}: PickerColumnProps): ReactNode {
  const { tw } = useTheme();
  const [typedText, setTypedText] = useState<string | null>(null);

  function changeText(text: string): void {
    setTypedText(text);
    const number = Number(text);
    if (/^\d+$/.test(text) && number >= minimum && number <= maximum) onChange(number);
  }

  return (
    <View style={tw`w-24 items-stretch`}>
      <Text aria-hidden variant="label" color="textSecondary" style={tw`text-center`}>
        {label}
      </Text>
      <IconButton
        icon="chevron-up"
        color="accent"
        label={`Next ${label.toLowerCase()}`}
        onPress={() => onChange(value === maximum ? minimum : value + 1)}
      />
      <TextInput
        aria-label={label}
        inputMode="numeric"
        selectTextOnFocus
        value={typedText ?? String(value).padStart(2, '0')}
        style={[
          TEXT_STYLES.key,
          tw`min-h-control rounded-field bg-surfaceMuted text-center text-text`,
        ]}
        onChangeText={changeText}
        onBlur={() => setTypedText(null)}
      />
      <IconButton
        icon="chevron-down"
        color="accent"
        label={`Previous ${label.toLowerCase()}`}
        onPress={() => onChange(value === minimum ? maximum : value - 1)}
      />
    </View>
  );
}
