import { useEffect, useEffectEvent } from 'react';
import { AppState, type AppStateStatus } from 'react-native';

/** Calls `onChange` each time the app enters `status`. */
export function useAppStateChange(status: AppStateStatus, onChange: () => void): void {
  const handleChange = useEffectEvent(onChange);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (nextStatus) => {
      if (nextStatus === status) handleChange();
    });
    return () => subscription.remove();
  }, [status]);
}
