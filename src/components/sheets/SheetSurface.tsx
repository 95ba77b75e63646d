import BottomSheet from '@gorhom/bottom-sheet';
import { type ReactNode, useState } from 'react';
import { KeyboardAvoidingView, Pressable, View } from 'react-native';
import Animated, { Easing, FadeIn, FadeOut, SlideOutDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../providers/theme';
import { TRANSITION_DURATION_MS } from '../../theme/theme';
import { SheetBackground, SheetHandle, SheetHeader, SheetScrollContent } from './SheetParts';

const TOP_MARGIN = 40;
/**
 * Keeps a content sheet's position above 0. When the keyboard shrinks the container, the library
 * ignores a move to position 0 and leaves the sheet behind the keyboard.
 */
const MIN_SHEET_POSITION = 1;
const FULL_SNAP_POINTS = ['100%'];
const ANIMATION_CONFIG = { duration: TRANSITION_DURATION_MS, easing: Easing.out(Easing.cubic) };

export interface SheetProps {
  title: string;
  /** 'content' fits and scrolls `children`. 'full' fills the screen, for a sheet's own list. */
  size?: 'content' | 'full';
  onClose(): void;
  children: ReactNode;
}

export function SheetSurface({
  title,
  size = 'content',
  onClose,
  children,
}: SheetProps): ReactNode {
  const { tw } = useTheme();
  const insets = useSafeAreaInsets();
  const topInset = insets.top + TOP_MARGIN;
  const [availableHeight, setAvailableHeight] = useState<number>();
  const header = <SheetHeader title={title} onClose={onClose} />;

  return (
    <>
      <Animated.View
        aria-hidden
        entering={FadeIn.duration(TRANSITION_DURATION_MS)}
        exiting={FadeOut.duration(TRANSITION_DURATION_MS)}
        style={tw`absolute inset-0 bg-scrim`}
      >
        <Pressable accessible={false} tabIndex={-1} style={tw`flex-1`} onPress={onClose} />
      </Animated.View>
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onClose}
        exiting={SlideOutDown.duration(TRANSITION_DURATION_MS)}
        pointerEvents="box-none"
        style={tw`absolute inset-0`}
      >
        <KeyboardAvoidingView behavior="padding" pointerEvents="box-none" style={tw`flex-1`}>
          <View
            pointerEvents="box-none"
            style={tw`w-full max-w-content flex-1 self-center`}
            onLayout={(event) => setAvailableHeight(event.nativeEvent.layout.height)}
          >
            <BottomSheet
              accessible={false}
              accessibilityRole={null}
              accessibilityLabel={null}
              animationConfigs={ANIMATION_CONFIG}
              backgroundComponent={SheetBackground}
              handleComponent={SheetHandle}
              enablePanDownToClose
              enableDynamicSizing={size === 'content'}
              snapPoints={size === 'full' ? FULL_SNAP_POINTS : undefined}
              topInset={topInset}
              maxDynamicContentSize={
                availableHeight && availableHeight - topInset - MIN_SHEET_POSITION
              }
              onClose={onClose}
            >
              {size === 'full' ? (
                <>
                  {header}
                  {children}
                </>
              ) : (
                <SheetScrollContent header={header}>{children}</SheetScrollContent>
              )}
            </BottomSheet>
          </View>
        </KeyboardAvoidingView>
      </Animated.View>
    </>
  );
}
