import { selectionAsync } from 'expo-haptics';
import type { Haptics } from './Haptics';

export const nativeHaptics: Haptics = { playTick: () => void selectionAsync() };
