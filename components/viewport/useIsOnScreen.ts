import { useEffect, useState, type RefObject } from 'react';
import { AppState, useWindowDimensions, type View } from 'react-native';

/** React Native has no event for a view that scrolls out of the window, so its position is polled. */
const POLL_INTERVAL_MS = 400;
/** The header and the tab bar each cover about this much of the window. */
const COVERED_HEIGHT = 96;

/** Returns whether the app is in the foreground and `viewRef` is inside the window. */
export function useIsOnScreen(viewRef: RefObject<View | null>, shouldPoll: boolean): boolean {
  const { height: windowHeight } = useWindowDimensions();
  const [isInWindow, setIsInWindow] = useState(true);
  const [isInForeground, setIsInForeground] = useState(true);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      setIsInForeground(state === 'active'),
    );
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    if (!shouldPoll) return;
    const intervalId = setInterval(() => {
      viewRef.current?.measureInWindow((_x, y, _width, height) =>
        setIsInWindow(y + height > COVERED_HEIGHT && y < windowHeight - COVERED_HEIGHT),
      );
    }, POLL_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [viewRef, shouldPoll, windowHeight]);

  return isInWindow && isInForeground;
}
