import { useEffect } from 'react';

import { useServices } from '@/context/ServicesProvider';
import { MS_PER_MINUTE } from '@/lib/time/timestamp';
import { updateToday } from '@/stores/dateStore';

import { useAppStateChange } from './useAppStateChange';

/** Keeps the date store current: at the start of each minute, and on resume. */
export function useTodayUpdates(): void {
  const { clock } = useServices();

  useAppStateChange('active', () => updateToday(clock.getNow()));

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
