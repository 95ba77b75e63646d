import SystemPicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import type { DateTimePicker, InlinePickerProps, PickerOptions } from './DateTimePicker';

function openDialog({ uses24HourClock, onChange, ...options }: PickerOptions): void {
  DateTimePickerAndroid.open({
    ...options,
    is24Hour: uses24HourClock,
    onValueChange: (_event, value) => onChange(value),
  });
}

function InlinePicker(props: InlinePickerProps): ReactNode {
  const { mode, theme } = props;
  return (
    <SystemPicker
      mode={mode}
      display={mode === 'date' ? 'inline' : 'spinner'}
      // An explicit locale would override the device's 24-hour setting.
      locale={mode === 'date' ? props.localeTag : undefined}
      value={props.value}
      minimumDate={props.minimumDate}
      maximumDate={props.maximumDate}
      accentColor={theme.colors.accent}
      themeVariant={theme.scheme}
      style={theme.tw`self-center`}
      onValueChange={(_event, value) => props.onChange(value)}
    />
  );
}

export const nativeDateTimePicker: DateTimePicker =
  Platform.OS === 'android'
    ? { presentation: 'dialog', openDialog }
    : { presentation: 'inline', InlinePicker };
