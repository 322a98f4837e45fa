import { useIsFetching } from '@tanstack/react-query';
import { type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';

/** Several frames, in which the first screen paints what it has read. */
const PAINT_DELAY_MS = 100;

/** Mounts its children once the first screen has read and painted its records. */
export function AfterLaunch({ children }: PropsWithChildren): ReactNode {
  const [hasLaunched, setHasLaunched] = useState(false);
  const isReading = useIsFetching() > 0;

  useEffect(() => {
    if (hasLaunched || isReading) return;
    const timer = setTimeout(() => setHasLaunched(true), PAINT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [hasLaunched, isReading]);

  return hasLaunched ? children : null;
}
