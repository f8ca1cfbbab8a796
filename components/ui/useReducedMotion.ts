import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Returns whether the system's reduce-motion setting is on, and follows its changes. */
export function useReducedMotion(): boolean {
  const [isReduced, setIsReduced] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then((isEnabled) => isEnabled && setIsReduced(true));
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsReduced);
    return () => subscription.remove();
  }, []);
  return isReduced;
}
