import { useEffect, useRef } from 'react';

import { useServices } from '@/context/ServicesProvider';
import { MS_PER_MINUTE, type Timestamp } from '@/lib/time/timestamp';
import { resumeToday, updateToday } from '@/stores/dateStore';

import { useAppStateChange } from './useAppStateChange';

/** Keeps the date store current: at the start of each minute, and on resume. */
export function useTodayUpdates(): void {
  const { clock } = useServices();
  const leftAt = useRef<Timestamp>(null);

  useAppStateChange('background', () => {
    leftAt.current = clock.getNow();
  });
  useAppStateChange('active', () => {
    const now = clock.getNow();
    updateToday(now);
    if (leftAt.current) resumeToday(leftAt.current, now);
    leftAt.current = null;
  });

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    function updateAndSchedule(): void {
      updateToday(clock.getNow());
      timer = setTimeout(updateAndSchedule, MS_PER_MINUTE - (Date.now() % MS_PER_MINUTE));
    }
    updateAndSchedule();
    return () => clearTimeout(timer);
  }, [clock]);
}
