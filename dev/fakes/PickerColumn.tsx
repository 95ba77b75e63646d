import { type ReactNode, useState } from 'react';
import { TextInput, View } from 'react-native';
import { IconButton } from '../../src/components/IconButton';
import { Text } from '../../src/components/Text';
import { useSetting } from '../../src/providers/selectors';
import { useTheme } from '../../src/providers/theme';
import { TEXT_STYLES } from '../../src/theme/typography';

const TITLES_BY_LABEL = {
  Day: { en: 'Day', es: 'Día', ru: 'День' },
  Month: { en: 'Month', es: 'Mes', ru: 'Месяц' },
  Year: { en: 'Year', es: 'Año', ru: 'Год' },
  Hour: { en: 'Hour', es: 'Hora', ru: 'Часы' },
  Minute: { en: 'Minute', es: 'Minuto', ru: 'Минуты' },
};

interface PickerColumnProps {
  /** The accessible name, by which tests find the column in every language. */
  label: keyof typeof TITLES_BY_LABEL;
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
  const language = useSetting('language');
  const [typedText, setTypedText] = useState<string | null>(null);

  function changeText(text: string): void {
    setTypedText(text);
    const number = Number(text);
    if (/^\d+$/.test(text) && number >= minimum && number <= maximum) onChange(number);
  }

  return (
    <View style={tw`w-24 items-stretch`}>
      <Text
        aria-hidden
        variant="label"
        color="textSecondary"
        maxFontSizeMultiplier={1.4}
        style={tw`text-center`}
      >
        {TITLES_BY_LABEL[label][language]}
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
