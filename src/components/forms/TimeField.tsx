import type { ReactNode } from 'react';
import { getTimeOfDay, parseTimeOfDay, type TimeOfDay } from '../../domain/time/timeOfDay';
import { useFormatter } from '../../providers/formatter';
import { DateTimeField } from './DateTimeField';
import type { FieldProps } from './Field';

interface TimeFieldProps extends FieldProps {
  value: TimeOfDay;
  onChange(value: TimeOfDay): void;
}

export function TimeField({ value, onChange, ...fieldProps }: TimeFieldProps): ReactNode {
  const { formatTime } = useFormatter();
  const time = parseTimeOfDay(value);
  return (
    <DateTimeField
      {...fieldProps}
      formattedValue={formatTime(time)}
      pickerOptions={{
        mode: 'time',
        value: time,
        onChange: (pickedTime) => onChange(getTimeOfDay(pickedTime)),
      }}
    />
  );
}
