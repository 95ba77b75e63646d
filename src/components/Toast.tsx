import type { ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ToastMessage, { type ToastConfigParams } from 'react-native-toast-message';
import { useTheme } from '../providers/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const ICON_BY_TYPE = {
  success: 'checkmark-circle',
  info: 'information-circle',
  error: 'alert-circle',
} satisfies Record<string, IconName>;

type ToastType = keyof typeof ICON_BY_TYPE;

/** Shows `message` for a few seconds and reads it to screen reader users. */
export function showToast(message: string, type: ToastType = 'success'): void {
  ToastMessage.show({ type, text1: message });
  AccessibilityInfo.announceForAccessibility(message);
}

function ToastContent({ type, text1, isVisible }: ToastConfigParams<unknown>): ReactNode {
  const { tw } = useTheme();
  return (
    <View
      aria-hidden={!isVisible}
      // A toast covers the header's buttons, which must stay usable.
      pointerEvents="none"
      style={tw`min-h-12 w-[95%] max-w-content flex-row items-center gap-2 rounded-card border border-controlOutline bg-surfaceInverse px-4 py-3`}
    >
      <Icon name={ICON_BY_TYPE[type as ToastType]} size={22} color="onSurfaceInverse" />
      <Text variant="label" color="onSurfaceInverse" style={tw`shrink`}>
        {text1}
      </Text>
    </View>
  );
}

const renderToast = (params: ToastConfigParams<unknown>): ReactNode => <ToastContent {...params} />;
const TOAST_CONFIG = { success: renderToast, info: renderToast, error: renderToast };

export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();
  return <ToastMessage config={TOAST_CONFIG} swipeable={false} topOffset={insets.top + 8} />;
}
