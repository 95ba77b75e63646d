import { createStore, type StoreApi } from 'zustand';
import type { LocalePreferences } from '../services/deviceLocale/DeviceLocale';
import type { StoreContext } from './StoreContext';

/** Device conditions that screens render. `startAppTasks` keeps them current. */
interface DeviceState {
  /** Accurate to a minute. Actions read `services.clock` instead. */
  currentTime: Date;
  isOnline: boolean;
  isForeground: boolean;
  localePreferences: LocalePreferences;
}

export type DeviceStore = StoreApi<DeviceState>;

export function createDeviceStore({ services }: StoreContext): DeviceStore {
  return createStore<DeviceState>(() => ({
    currentTime: services.clock.getCurrentTime(),
    isOnline: true,
    isForeground: true,
    localePreferences: services.deviceLocale.getPreferences(),
  }));
}
