import { type CalendarDate, getLocalDate } from '../domain/time/calendarDate';
import { useStoreState } from './stores';

/** Returns the device's local date. The caller renders again only when it changes. */
export function useCurrentDate(): CalendarDate {
  return useStoreState('device', (state) => getLocalDate(state.currentTime));
}
