import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '@/context/ServicesProvider';

import { useAppStateChange } from '../shell/useAppStateChange';

/** Reads the permission, and again on resume, because the system's settings can change it. */
export function useReminderPermission(): UseQueryResult<boolean> {
  const { reminders } = useServices();
  const result = useQuery({
    queryKey: ['reminderPermission'],
    queryFn: () => reminders.hasPermission(),
    gcTime: 0,
  });
  useAppStateChange('active', () => void result.refetch());
  return result;
}
