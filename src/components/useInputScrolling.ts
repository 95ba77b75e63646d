import { type RefObject, useCallback, useEffect, useRef } from 'react';
import { Keyboard, type ScrollView, TextInput, type View } from 'react-native';

/** Leaves room for the field's outline and one line of its message. */
const INPUT_MARGIN = 36;

interface InputScrollingProps {
  ref: RefObject<ScrollView | null>;
  innerViewRef: RefObject<View>;
  onLayout(): void;
}

/**
 * Returns the props that make a `ScrollView` keep its focused input in view when the keyboard
 * shrinks it. `KeyboardAvoidingView` resizes the scroll view but does not scroll it.
 */
export function useInputScrolling(): InputScrollingProps {
  const ref = useRef<ScrollView>(null);
  const innerViewRef = useRef<View>(null!);

  const revealFocusedInput = useCallback(() => {
    if (!Keyboard.isVisible()) return;
    const input = TextInput.State.currentlyFocusedInput();
    const viewport = ref.current?.getNativeScrollRef();
    if (!input || !viewport?.contains(input)) return;

    const viewportBox = viewport.getBoundingClientRect();
    const hiddenHeight = input.getBoundingClientRect().bottom + INPUT_MARGIN - viewportBox.bottom;
    const scrollOffset = viewportBox.top - innerViewRef.current.getBoundingClientRect().top;
    if (hiddenHeight > 0) ref.current?.scrollTo({ y: scrollOffset + hiddenHeight });
  }, []);

  // The resize may come before or after this event, so both call the same function.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', revealFocusedInput);
    return () => subscription.remove();
  }, [revealFocusedInput]);

  return { ref, innerViewRef, onLayout: revealFocusedInput };
}
