import { AppState } from 'react-native';
import type { AppLifecycle } from './AppLifecycle';

export const nativeAppLifecycle: AppLifecycle = {
  onForegroundChange(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      // iOS reports 'inactive' under system dialogs, while the app is still visible.
      if (state !== 'inactive') listener(state === 'active');
    });
    return () => subscription.remove();
  },
};
