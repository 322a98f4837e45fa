import { useRef } from 'react';

const REPEAT_INTERVAL_MS = 1000;

/**
 * Returns a function that runs `action` unless it ran one within the last second. It belongs to one
 * add button, whose repeated tap must make one record. Never share it between rows.
 */
export function useRepeatGuard(): (action: () => void) => void {
  const lastRunMs = useRef(-Infinity);

  return (action) => {
    if (Math.abs(Date.now() - lastRunMs.current) < REPEAT_INTERVAL_MS) return;
    lastRunMs.current = Date.now();
    action();
  };
}
