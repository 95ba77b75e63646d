import { createStore } from 'zustand';
import type { AppLifecycle } from '../../src/services/appLifecycle/AppLifecycle';
import type { Fake } from './Fake';

/** Every `setState` notifies the app, so setting `isForeground: true` again is a new foreground. */
export function createFakeAppLifecycle(): Fake<AppLifecycle, { isForeground: boolean }> {
  const controls = createStore(() => ({ isForeground: true }));
  return {
    controls,
    onForegroundChange: (listener) => controls.subscribe((state) => listener(state.isForeground)),
  };
}
