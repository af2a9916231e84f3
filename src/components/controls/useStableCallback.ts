import { useCallback, useRef } from 'react';

/** Returns a function with a constant identity that calls the latest `callback`. For event handlers, not rendering. */
export function useStableCallback<Args extends unknown[], Result>(
  callback: (...args: Args) => Result,
): (...args: Args) => Result {
  const latestCallback = useRef(callback);
  latestCallback.current = callback;
  return useCallback((...args) => latestCallback.current(...args), []);
}
