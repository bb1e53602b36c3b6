import { useEffect, useReducer } from 'react';

const POLL_INTERVAL_MS = 250;

/**
 * Returns `compute(Date.now())`, and renders the caller again only when that
 * value changes. It reads the clock and counts no ticks, so it stays right
 * after time in the background.
 */
export const useClockValue = <Value extends string | number | boolean | null>(
  compute: (now: number) => Value,
): Value => {
  const [, forceRender] = useReducer((count: number) => count + 1, 0);
  const value = compute(Date.now());
  useEffect(() => {
    const intervalId = setInterval(() => {
      if (compute(Date.now()) !== value) {
        forceRender();
      }
    }, POLL_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [compute, value]);
  return value;
};
