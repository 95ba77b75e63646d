import { type ReactNode, useState } from 'react';
import { Keyboard } from 'react-native';
import { useServices } from '../../providers/services';
import { useStoreState } from '../../providers/stores';
import type { PickerOptions } from '../../services/dateTimePicker/DateTimePicker';
import { Icon } from '../Icon';
import { Sheet } from '../sheets/Sheet';
import type { FieldProps } from './Field';
import { InlinePickerForm } from './InlinePickerForm';
import { SelectField } from './SelectField';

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
  const { dateTimePicker } = useServices();
  const { uses24HourClock } = useStoreState('device', (state) => state.localePreferences);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const options = { ...pickerOptions, uses24HourClock };

  function openPicker(): void {
    Keyboard.dismiss();
    if (dateTimePicker.presentation === 'dialog') dateTimePicker.openDialog(options);
    else setIsSheetOpen(true);
  }

  function confirmValue(value: Date): void {
    options.onChange(value);
    setIsSheetOpen(false);
  }

  return (
    <>
      <SelectField
        suffix={<Icon name={MODE_ICONS[options.mode]} size={20} color="textSecondary" />}
        {...fieldProps}
        value={formattedValue}
        onPress={openPicker}
      />
      {isSheetOpen && dateTimePicker.presentation === 'inline' && (
        <Sheet title={fieldProps.label} onClose={() => setIsSheetOpen(false)}>
          <InlinePickerForm
            InlinePicker={dateTimePicker.InlinePicker}
            options={options}
            onConfirm={confirmValue}
          />
        </Sheet>
      )}
    </>
  );
}
