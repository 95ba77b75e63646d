import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, type Text as NativeText, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../providers/theme';
import { TRANSITION_DURATION_MS } from '../../theme/theme';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { useInputScrolling } from '../useInputScrolling';

/** Takes the screen reader's focus, because the sheet hides the control that held it. */
export function SheetHeader({ title, onClose }: { title: string; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const heading = useRef<NativeText>(null);

  useEffect(() => {
    const timer = setTimeout(() => {
      if (heading.current) AccessibilityInfo.sendAccessibilityEvent?.(heading.current, 'focus');
    }, TRANSITION_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <View style={tw`flex-row items-center pb-1 pl-4 pr-1.5`}>
      <Text
        ref={heading}
        role="heading"
        variant="title"
        maxFontSizeMultiplier={1.4}
        style={tw`flex-1`}
      >
        {title}
      </Text>
      <IconButton icon="close" label={t('common.close')} onPress={onClose} />
    </View>
  );
}

export function SheetScrollContent({
  header,
  children,
}: Record<'header' | 'children', ReactNode>): ReactNode {
  const { tw } = useTheme();
  const insets = useSafeAreaInsets();
  const inputScrollingProps = useInputScrolling();
  return (
    <BottomSheetScrollView {...inputScrollingProps} keyboardShouldPersistTaps="handled">
      {header}
      <View style={[tw`gap-3 px-4 pt-1`, { paddingBottom: insets.bottom + 16 }]}>{children}</View>
    </BottomSheetScrollView>
  );
}

// The library's own background and handle announce fixed English labels.
export function SheetBackground({ style }: Pick<ViewProps, 'style'>): ReactNode {
  const { tw } = useTheme();
  return <View pointerEvents="none" style={[style, tw`rounded-t-sheet bg-background`]} />;
}

export function SheetHandle(): ReactNode {
  const { tw } = useTheme();
  return <View style={tw`mb-1 mt-2 h-1 w-10 self-center rounded-full bg-border`} />;
}
