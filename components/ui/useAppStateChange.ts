import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useStableCallback } from './useStableCallback';

/** Calls `onChange` whenever the app enters or leaves the foreground. */
export function useAppStateChange(onChange: () => void): void {
  const handleChange = useStableCallback(onChange);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => handleChange());
    return () => subscription.remove();
  }, [handleChange]);
}
