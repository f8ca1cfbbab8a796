import { Dimensions, useWindowDimensions } from 'react-native';

/** The lower bound of Material Design's medium window class. */
const MIN_TABLET_WIDTH = 600;

/** Returns whether the window is wide enough for a side rail and dialogs. A narrow split view is not. */
export function useIsTablet(): boolean {
  return useWindowDimensions().width >= MIN_TABLET_WIDTH;
}

/** Returns whether the display is that of a tablet, whatever its orientation and the size of the window. */
export function isTabletDevice(): boolean {
  const { width, height } = Dimensions.get('screen');
  return Math.min(width, height) >= MIN_TABLET_WIDTH;
}
