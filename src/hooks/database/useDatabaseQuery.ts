import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import { useNavigation } from 'expo-router';

import { useServices } from '@/context/ServicesProvider';
import type { SqlReader } from '@/services/database';

/** A name, followed by every argument that the read depends on. */
export type DatabaseQueryKey = readonly [name: string, ...parameters: unknown[]];

/**
 * Runs `read`, and runs it again after each commit. A screen without focus waits until it has
 * focus again, so that hidden tabs do not slow down a save.
 */
export function useDatabaseQuery<Data>(
  queryKey: DatabaseQueryKey,
  read: (reader: SqlReader) => Promise<Data>,
  options?: Omit<UseQueryOptions<Data>, 'queryKey' | 'queryFn'>,
): UseQueryResult<Data> {
  const { database } = useServices();
  // A function, unlike `useIsFocused`, does not render the screen again when its focus changes.
  const { isFocused } = useNavigation();
  return useQuery({ queryKey, queryFn: () => read(database), enabled: isFocused, ...options });
}
