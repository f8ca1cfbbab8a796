import { useWindowDimensions } from 'react-native';
import { useContainerWidth } from './useContainerWidth';

/** The container width, at the default text size, below which a figure beside a title would split its words. */
const MIN_SIDE_BY_SIDE_WIDTH = 260;

/** Returns whether the system text is so large that what stands beside a title has to go under it. */
export function useIsLargeText(): boolean {
  const width = useContainerWidth();
  const { fontScale } = useWindowDimensions();
  return width / fontScale < MIN_SIDE_BY_SIDE_WIDTH;
}
