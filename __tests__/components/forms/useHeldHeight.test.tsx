import { act, renderHook } from '@testing-library/react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useHeldHeight } from '@/components/forms/useHeldHeight';

function renderHeldHeight() {
  useKeyboardState.mockReturnValue(false);
  const { result, rerender } = renderHook(useHeldHeight);
  return {
    getMinHeight: () => result.current.minHeight,
    setHeight: (height) => act(() => result.current.measureContent({ nativeEvent: { layout: { height } } })),
    setKeyboardVisible(isVisible) {
      useKeyboardState.mockReturnValue(isVisible);
      rerender();
    },
  };
}

it('keeps the greatest height while the keyboard is open', () => {
  const { getMinHeight, setHeight, setKeyboardVisible } = renderHeldHeight();
  setKeyboardVisible(true);

  setHeight(400);
  setHeight(300);

  expect(getMinHeight()).toBe(400);
});

it('releases the height when the keyboard closes', () => {
  const { getMinHeight, setHeight, setKeyboardVisible } = renderHeldHeight();
  setKeyboardVisible(true);
  setHeight(400);

  setKeyboardVisible(false);

  expect(getMinHeight()).toBeUndefined();
});

it('starts from the current height when the keyboard opens again', () => {
  const { getMinHeight, setHeight, setKeyboardVisible } = renderHeldHeight();
  setKeyboardVisible(true);
  setHeight(400);
  setHeight(300);
  setKeyboardVisible(false);

  setKeyboardVisible(true);

  expect(getMinHeight()).toBe(300);
});
