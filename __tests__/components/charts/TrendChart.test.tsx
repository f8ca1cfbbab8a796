import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { TrendChart } from '@/components/charts/TrendChart';
import { createTrendRange, formatTrendRange } from '@/lib/charts/trendRange';
import { MS_PER_DAY } from '@/lib/core/constants';

const RANGE = createTrendRange('week', new Date(2026, 0, 7).getTime());
const POINTS = [4600, 4700, 2900].map((value, index) => ({
  atMs: new Date(2026, 0, 1 + index, 12).getTime(),
  value,
}));
const TREND = {
  label: 'Hot metal',
  unit: 't' as const,
  decimals: 0,
  points: POINTS,
  maxGapMs: MS_PER_DAY,
  isDaily: true,
};

it('opens the record of the last point', () => {
  const onOpen = jest.fn();
  render(<TrendChart trend={TREND} range={RANGE} onOpen={onOpen} />);

  fireEvent.press(screen.getByRole('button', { name: 'Open 3 Jan 2026 · 2,900 t' }));

  expect(onOpen).toHaveBeenCalledWith(POINTS[2]);
});

it('reads out the tapped point', () => {
  render(<TrendChart trend={TREND} range={RANGE} />);

  act(() => fireGestureHandler(getByGestureTestId('trend-tap'), [{ x: 1, y: 50 }]));

  expect(screen.getByText('1 Jan 2026 · 4,600 t')).toBeOnTheScreen();
});

it('steps to the previous point for a screen reader', () => {
  render(<TrendChart trend={TREND} range={RANGE} />);

  fireEvent(screen.getByRole('slider'), 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });

  expect(screen.getByText('2 Jan 2026 · 4,700 t')).toBeOnTheScreen();
});

it('moves the range back by at most one window after a drag to the right', async () => {
  const onRangeChange = jest.fn();
  render(<TrendChart trend={TREND} range={RANGE} onRangeChange={onRangeChange} />);

  await act(async () =>
    fireGestureHandler(getByGestureTestId('trend-pan'), [{}, {}, { translationX: 5000 }]),
  );

  expect(formatTrendRange(onRangeChange.mock.calls[0][0])).toBe('25 Dec – 31 Dec 2025');
});
