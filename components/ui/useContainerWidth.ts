import { createContext, useContext } from 'react';
import { useWindowDimensions } from 'react-native';

/** The width of a screen, pane, column or sheet, including a margin of `SPACING.lg` on each side. */
export const ContainerWidthContext = createContext<number | null>(null);

/**
 * Returns the width of the enclosing screen, pane, column or sheet, including its side margins. On a
 * phone this is the window width. It is derived and not measured, so the first render is already right.
 */
export function useContainerWidth(): number {
  const { width: windowWidth } = useWindowDimensions();
  return useContext(ContainerWidthContext) ?? windowWidth;
}
