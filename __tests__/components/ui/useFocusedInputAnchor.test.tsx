import { renderHook } from '@testing-library/react-native';
import { useFocusedInputAnchor } from '@/components/ui/useFocusedInputAnchor';

function measurePositions(inputs) {
  const scrollBy = jest.fn();
  const { current } = renderHook(() => useFocusedInputAnchor(scrollBy)).result;
  current.contentRef.current = {};
  for (const [input, y] of inputs) {
    input.measureLayout = (_content, onSuccess) => onSuccess(0, y);
    if (input.isFocused) current.measureInput();
    else current.anchorInput(Object.assign(input, { isFocused: () => true }));
  }
  return scrollBy.mock.calls;
}

it('scrolls by the distance that the focused input moved', () => {
  const input = {};

  expect(
    measurePositions([
      [input, 400],
      [input, 476],
    ]),
  ).toEqual([[76]]);
});

it('does not scroll when the focus moves to another input', () => {
  expect(
    measurePositions([
      [{}, 400],
      [{}, 476],
    ]),
  ).toEqual([]);
});
