import { addHours } from 'date-fns/addHours';
import { createStore } from 'zustand';
import type { Clock } from '../../src/services/clock/Clock';
import type { Fake } from './Fake';

export function createFakeClock(baseClock: Clock): Fake<Clock, { offsetHours: number }> {
  const controls = createStore(() => ({ offsetHours: 0 }));
  return {
    controls,
    getCurrentTime: () => addHours(baseClock.getCurrentTime(), controls.getState().offsetHours),
  };
}
