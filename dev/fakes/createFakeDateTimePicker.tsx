import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { setDate } from 'date-fns/setDate';
import { setHours } from 'date-fns/setHours';
import { setMinutes } from 'date-fns/setMinutes';
import { setMonth } from 'date-fns/setMonth';
import { setYear } from 'date-fns/setYear';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type {
  DateTimePicker,
  InlinePickerProps,
} from '../../src/services/dateTimePicker/DateTimePicker';
import { PickerColumn } from './PickerColumn';

function InlinePicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  theme,
  onChange,
}: InlinePickerProps): ReactNode {
  function changeValue(time: Date): void {
    if (minimumDate && time < minimumDate) onChange(minimumDate);
    else if (maximumDate && time > maximumDate) onChange(maximumDate);
    else onChange(time);
  }

  return (
    <View style={theme.tw`flex-row justify-center gap-3`}>
      {mode === 'date' ? (
        <>
          <PickerColumn
            label="Day"
            value={value.getDate()}
            minimum={1}
            maximum={getDaysInMonth(value)}
            onChange={(day) => changeValue(setDate(value, day))}
          />
          <PickerColumn
            label="Month"
            value={value.getMonth() + 1}
            minimum={1}
            maximum={12}
            onChange={(month) => changeValue(setMonth(value, month - 1))}
          />
          <PickerColumn
            label="Year"
            value={value.getFullYear()}
            minimum={1900}
            maximum={2100}
            onChange={(year) => changeValue(setYear(value, year))}
          />
        </>
      ) : (
        <>
          <PickerColumn
            label="Hour"
            value={value.getHours()}
            minimum={0}
            maximum={23}
            onChange={(hours) => changeValue(setHours(value, hours))}
          />
          <PickerColumn
            label="Minute"
            value={value.getMinutes()}
            minimum={0}
            maximum={59}
            onChange={(minutes) => changeValue(setMinutes(value, minutes))}
          />
        </>
      )}
    </View>
  );
}

export function createFakeDateTimePicker(): DateTimePicker {
  return { presentation: 'inline', InlinePicker };
}
