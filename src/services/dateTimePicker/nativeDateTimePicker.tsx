import type { DateTimePicker } from './DateTimePicker';

export const nativeDateTimePicker: DateTimePicker = {};
