import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../providers/theme';
import { Field, type FieldProps } from './Field';
import { TextInput, type TextInputProps } from './TextInput';

export type TextFieldProps = FieldProps & TextInputProps;

export function TextField(props: TextFieldProps): ReactNode {
  const { label, isLabelHidden, error, hint, prefix, suffix, containerStyle, ...inputProps } =
    props;
  const { tw } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <Field {...{ label, isLabelHidden, error, hint, containerStyle, isFocused }}>
      <View style={tw`flex-1 flex-row items-center gap-2 px-3`}>
        {prefix}
        <TextInput
          aria-label={label}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            inputProps.onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            inputProps.onBlur?.(event);
          }}
        />
        {suffix}
      </View>
    </Field>
  );
}
