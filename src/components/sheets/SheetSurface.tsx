import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Pressable, View, type ViewProps } from 'react-native';
import Animated, { Easing, FadeIn, FadeOut, SlideOutDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../providers/theme';
import { TRANSITION_DURATION_MS } from '../../theme/theme';
import { IconButton } from '../IconButton';
import { Text } from '../Text';

const TOP_MARGIN = 40;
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
          <View pointerEvents="box-none" style={tw`w-full max-w-content flex-1 self-center`}>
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
              topInset={insets.top + TOP_MARGIN}
              onClose={onClose}
            >
              {size === 'full' ? (
                <>
                  {header}
                  {children}
                </>
              ) : (
                <BottomSheetScrollView keyboardShouldPersistTaps="handled">
                  {header}
                  <View style={[tw`gap-3 px-4 pt-1`, { paddingBottom: insets.bottom + 16 }]}>
                    {children}
                  </View>
                </BottomSheetScrollView>
              )}
            </BottomSheet>
          </View>
        </KeyboardAvoidingView>
      </Animated.View>
    </>
  );
}

function SheetHeader({ title, onClose }: Pick<SheetProps, 'title' | 'onClose'>): ReactNode {
  const { t } = useTranslation();
  const { tw } = useTheme();
  return (
    <View style={tw`flex-row items-center pb-1 pl-4 pr-1.5`}>
      <Text role="heading" variant="title" style={tw`flex-1`}>
        {title}
      </Text>
      <IconButton icon="close" label={t('common.close')} onPress={onClose} />
    </View>
  );
}

// The library's own background and handle announce fixed English labels.
function SheetBackground({ style }: Pick<ViewProps, 'style'>): ReactNode {
  const { tw } = useTheme();
  return <View pointerEvents="none" style={[style, tw`rounded-t-sheet bg-background`]} />;
}

function SheetHandle(): ReactNode {
  const { tw } = useTheme();
  return <View style={tw`mb-1 mt-2 h-1 w-10 self-center rounded-full bg-border`} />;
}
