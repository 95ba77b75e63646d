import type { ReactNode } from 'react';
import { normalizeFieldEdit } from '../../domain/money/fieldText';
import { useFormatter } from '../../providers/formatter';
import { TextField, type TextFieldProps } from './TextField';

type NumberFieldProps = TextFieldProps & { value: string; onChangeText(text: string): void };

/** A field for decimals. Fill it with `formatFieldText` and read it with `parseTypedAmount`. */
export function NumberField({ onChangeText, ...props }: NumberFieldProps): ReactNode {
  const { numberFormat } = useFormatter();
  return (
    <TextField
      inputMode="decimal"
      autoCorrect={false}
      {...props}
      onChangeText={(text) => onChangeText(normalizeFieldEdit(props.value, text, numberFormat))}
    />
  );
}
