import { type ReactNode, useState } from 'react';
import { Keyboard } from 'react-native';
import { useServices } from '../../providers/services';
import { useStoreState } from '../../providers/stores';
import type { PickerOptions } from '../../services/dateTimePicker/DateTimePicker';
import { Sheet } from '../sheets/Sheet';
import { InlinePickerForm } from './InlinePickerForm';

/** Opens the platform's picker. The caller renders `pickerSheet`, which holds an inline picker. */
export function useDateTimePicker(
  title: string,
  pickerOptions: Omit<PickerOptions, 'uses24HourClock'>,
): { openPicker(): void; pickerSheet: ReactNode } {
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

  const pickerSheet = isSheetOpen && dateTimePicker.presentation === 'inline' && (
    <Sheet title={title} onClose={() => setIsSheetOpen(false)}>
      <InlinePickerForm
        InlinePicker={dateTimePicker.InlinePicker}
        options={options}
        onConfirm={confirmValue}
      />
    </Sheet>
  );
  return { openPicker, pickerSheet };
}
