import { AndroidHaptics, performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import { Platform } from 'react-native';
import type { Haptics } from './Haptics';

export const nativeHaptics: Haptics = {
  playTick() {
    // On Android, `selectionAsync` runs the vibrator for 50 ms instead of the system's key feedback.
    if (Platform.OS === 'android') void performAndroidHapticsAsync(AndroidHaptics.Keyboard_Tap);
    else void selectionAsync();
  },
};
