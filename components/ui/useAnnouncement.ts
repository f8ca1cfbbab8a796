import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** An error that the next keystroke corrects, such as that of the "1" in "1200", is not announced. */
const ANNOUNCEMENT_DELAY_MS = 700;

/** Has the screen reader speak `message` when it appears or changes. `role="alert"` does not, on a phone. */
export function useAnnouncement(message: string | null | undefined): void {
  useEffect(() => {
    if (!message) return;
    const timeoutId = setTimeout(
      () => AccessibilityInfo.announceForAccessibility(message),
      ANNOUNCEMENT_DELAY_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [message]);
}
