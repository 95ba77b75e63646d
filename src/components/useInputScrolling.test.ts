import { renderHook } from '@testing-library/react-native';
import { Keyboard, TextInput } from 'react-native';
import { useInputScrolling } from './useInputScrolling';

function createElementAt(box) {
  return { getBoundingClientRect: () => box };
}

/** Resizes a scroll view that spans 100 to 400 in the window and is scrolled by 50. */
function resizeScrollView({ inputBottom, containsInput = true }) {
  const viewport = { ...createElementAt({ top: 100, bottom: 400 }), contains: () => containsInput };
  const scrollView = { getNativeScrollRef: () => viewport, scrollTo: jest.fn() };
  jest.spyOn(Keyboard, 'isVisible').mockReturnValue(true);
  jest
    .spyOn(TextInput.State, 'currentlyFocusedInput')
    .mockReturnValue(createElementAt({ bottom: inputBottom }));
  const props = renderHook(useInputScrolling).result.current;
  props.ref.current = scrollView;
  props.innerViewRef.current = createElementAt({ top: 50 });

  props.onLayout();
  return scrollView;
}

it('scrolls a hidden input to 36 points above the bottom edge', () => {
  const scrollView = resizeScrollView({ inputBottom: 500 });

  expect(scrollView.scrollTo).toHaveBeenCalledWith({ y: 50 + 100 + 36 });
});

it('does not scroll to a visible input', () => {
  const scrollView = resizeScrollView({ inputBottom: 300 });

  expect(scrollView.scrollTo).not.toHaveBeenCalled();
});

it('ignores an input in another scroll view', () => {
  const scrollView = resizeScrollView({ inputBottom: 500, containsInput: false });

  expect(scrollView.scrollTo).not.toHaveBeenCalled();
});
