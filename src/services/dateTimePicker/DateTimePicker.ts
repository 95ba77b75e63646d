export type DateTimePicker = object;
