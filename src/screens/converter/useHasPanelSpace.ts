import { useWindowDimensions } from 'react-native';

const MIN_WINDOW_HEIGHT = 700;

/** Returns whether a wide window is high enough for a panel as well as a keypad with 44-point keys. */
export function useHasPanelSpace(): boolean {
  return useWindowDimensions().height >= MIN_WINDOW_HEIGHT;
}
