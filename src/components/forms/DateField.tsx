import { endOfDay } from 'date-fns/endOfDay';
import { startOfDay } from 'date-fns/startOfDay';
import type { ReactNode } from 'react';
import { type CalendarDate, getLocalDate, getLocalNoon } from '../../domain/time/calendarDate';
import { useFormatter } from '../../providers/formatter';
import { DateTimeField } from './DateTimeField';
import type { FieldProps } from './Field';

interface DateFieldProps extends FieldProps {
  value: CalendarDate;
  /** Both limits are inclusive. */
  minimumDate?: CalendarDate;
  maximumDate?: CalendarDate;
  onChange(value: CalendarDate): void;
}

export function DateField({
  value,
  minimumDate,
  maximumDate,
  onChange,
  ...fieldProps
}: DateFieldProps): ReactNode {
  const { formatDate } = useFormatter();
  return (
    <DateTimeField
      {...fieldProps}
      formattedValue={formatDate(value)}
      pickerOptions={{
        mode: 'date',
        value: getLocalNoon(value),
        minimumDate: minimumDate ? startOfDay(getLocalNoon(minimumDate)) : undefined,
        maximumDate: maximumDate ? endOfDay(getLocalNoon(maximumDate)) : undefined,
        onChange: (time) => onChange(getLocalDate(time)),
      }}
    />
  );
}
