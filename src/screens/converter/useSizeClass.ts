import { useWindowDimensions } from 'react-native';
import { useIsWideLayout } from '../../providers/theme';

const SHORT_WINDOW_HEIGHT = 700;

/** In a `short` window of any width, a keypad with 44-point keys leaves little height. */
export function useSizeClass(): 'short' | 'phone' | 'wide' {
  const isWide = useIsWideLayout();
  if (useWindowDimensions().height < SHORT_WINDOW_HEIGHT) return 'short';
  return isWide ? 'wide' : 'phone';
}
