import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Calls `onChange` whenever the app enters or leaves the foreground. */
export function useAppStateChange(onChange: () => void): void {
  const handleChange = useEffectEvent(onChange);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => handleChange());
    return () => subscription.remove();
  }, []);
}
