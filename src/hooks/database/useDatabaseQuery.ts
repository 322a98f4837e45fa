import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import { useNavigation } from 'expo-router';

import { useServices } from '@/context/ServicesProvider';
import type { DatabaseQuery } from '@/lib/queries/databaseQuery';

/**
 * Runs `read`, and runs it again after each commit. A screen without focus waits until it has
 * focus again, so that hidden tabs do not slow down a save.
 */
export function useDatabaseQuery<Data>(
  { key, read }: DatabaseQuery<Data>,
  options?: Omit<UseQueryOptions<Data>, 'queryKey' | 'queryFn'>,
): UseQueryResult<Data> {
  const { database } = useServices();
  // A function, unlike `useIsFocused`, does not render the screen again when its focus changes.
  const { isFocused } = useNavigation();
  return useQuery({ queryKey: key, queryFn: () => read(database), enabled: isFocused, ...options });
}
