import { create } from 'zustand';

/** The longest pause between the two halves of an accidental double tap. */
const GUARD_DURATION_MS = 500;

/** In the coordinates of the app's root view. */
interface TouchPoint {
  x: number;
  y: number;
}

interface TouchGuardState {
  lastTouch: { point: TouchPoint; timeMs: number } | null;
  /** `TouchShield` absorbs the touches around this point. */
  guardedPoint: TouchPoint | null;
}

export const useTouchGuardStore = create<TouchGuardState>(() => ({
  lastTouch: null,
  guardedPoint: null,
}));

let releaseTimer: ReturnType<typeof setTimeout> | undefined;

export function recordTouch(point: TouchPoint): void {
  useTouchGuardStore.setState({ lastTouch: { point, timeMs: performance.now() } });
}

/**
 * Ignores touches near the last one until `GUARD_DURATION_MS` after it. Call it when a touch has
 * put something else under the finger: a screen, a dialog or the next row of a list.
 */
export function guardLastTouch(): void {
  const { lastTouch } = useTouchGuardStore.getState();
  if (!lastTouch) return;
  const remainingMs = lastTouch.timeMs + GUARD_DURATION_MS - performance.now();
  if (remainingMs <= 0) return;

  useTouchGuardStore.setState({ guardedPoint: lastTouch.point });
  clearTimeout(releaseTimer);
  releaseTimer = setTimeout(() => useTouchGuardStore.setState({ guardedPoint: null }), remainingMs);
}
