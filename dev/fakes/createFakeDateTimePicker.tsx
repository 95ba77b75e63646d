import type { DateTimePicker } from '../../src/services/dateTimePicker/DateTimePicker';

export function createFakeDateTimePicker(): DateTimePicker {
  return {};
}
