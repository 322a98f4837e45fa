import { type PropsWithChildren, type ReactNode, useDeferredValue } from 'react';

/** Mounts its children in a background render, so that what is above them appears first. */
export function Deferred({ children }: PropsWithChildren): ReactNode {
  return useDeferredValue(true, false) ? children : null;
}
