import type { ReactNode } from 'react';
import type { PickerOptions } from '../../services/dateTimePicker/DateTimePicker';
import { Icon } from '../Icon';
import type { FieldProps } from './Field';
import { SelectField } from './SelectField';
import { useDateTimePicker } from './useDateTimePicker';

const MODE_ICONS = { date: 'calendar-outline', time: 'time-outline' } as const;

interface DateTimeFieldProps extends FieldProps {
  formattedValue: string;
  pickerOptions: Omit<PickerOptions, 'uses24HourClock'>;
}

/** The base of `DateField` and `TimeField`: a field that opens the platform's picker. */
export function DateTimeField({
  formattedValue,
  pickerOptions,
  ...fieldProps
}: DateTimeFieldProps): ReactNode {
  const { openPicker, pickerSheet } = useDateTimePicker(fieldProps.label, pickerOptions);
  return (
    <>
      <SelectField
        suffix={<Icon name={MODE_ICONS[pickerOptions.mode]} size={20} color="textSecondary" />}
        {...fieldProps}
        value={formattedValue}
        onPress={openPicker}
      />
      {pickerSheet}
    </>
  );
}
