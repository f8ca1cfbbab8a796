import { useCallback, useLayoutEffect, useRef } from 'react';

/** Returns an event handler with a constant identity that calls the latest `callback`. */
export function useStableCallback<Parameters extends unknown[], Result>(
  callback: (...parameters: Parameters) => Result,
): (...parameters: Parameters) => Result {
  const latestCallback = useRef(callback);
  useLayoutEffect(() => {
    latestCallback.current = callback;
  });
  return useCallback((...parameters) => latestCallback.current(...parameters), []);
}
