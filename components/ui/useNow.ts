import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { floorToMinute } from '@/lib/display/clockTime';

const POLL_INTERVAL_MS = 1000;

function subscribeToClock(onChange: () => void): () => void {
  const intervalId = setInterval(onChange, POLL_INTERVAL_MS);
  // Timers are suspended in the background.
  const subscription = AppState.addEventListener('change', onChange);
  return () => {
    clearInterval(intervalId);
    subscription.remove();
  };
}

function getCurrentMinute(): number {
  return floorToMinute(Date.now());
}

/** Returns the start of the current minute in epoch milliseconds, and renders again when it changes. */
export function useNow(): number {
  return useSyncExternalStore(subscribeToClock, getCurrentMinute);
}
