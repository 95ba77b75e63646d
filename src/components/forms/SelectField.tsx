import type { ReactNode } from 'react';
import { useTheme } from '../../providers/theme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { Field, type FieldProps } from './Field';

interface SelectFieldProps extends FieldProps {
  value: string;
  onPress(): void;
}

/** A field that shows a choice and opens its picker. */
export function SelectField({
  value,
  onPress,
  prefix,
  suffix = <Icon name="chevron-down" size={18} color="textSecondary" />,
  ...fieldProps
}: SelectFieldProps): ReactNode {
  const { tw } = useTheme();
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}: ${value}`}
        style={tw`flex-1 flex-row items-center gap-2 px-3 py-2`}
        onPress={onPress}
      >
        {prefix}
        <Text style={tw`flex-1`}>{value}</Text>
        {suffix}
      </Touchable>
    </Field>
  );
}
