import type { ComponentType } from 'react';
import type { Theme } from '../../theme/theme';

export interface PickerOptions {
  mode: 'date' | 'time';
  /** In the device's time zone, as are the limits and the result. */
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  uses24HourClock: boolean;
  onChange(value: Date): void;
}

export interface InlinePickerProps extends PickerOptions {
  localeTag: string;
  theme: Theme;
}

/** The system shows its own dialog, and calls `onChange` only if the user confirms it. */
interface DialogDateTimePicker {
  presentation: 'dialog';
  openDialog(options: PickerOptions): void;
}

/** The app places the view and asks for confirmation. `onChange` reports every adjustment. */
interface InlineDateTimePicker {
  presentation: 'inline';
  InlinePicker: ComponentType<InlinePickerProps>;
}

export type DateTimePicker = DialogDateTimePicker | InlineDateTimePicker;
