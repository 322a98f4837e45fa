import type { UseQueryResult } from '@tanstack/react-query';

import type { LocalDate } from '@/lib/time/timestamp';
import { DAY_READS, type DaySections } from '@/lib/today/dayReads';

import { useDatabaseQuery } from '../database/useDatabaseQuery';

export function useDayQuery<Name extends keyof DaySections>(
  name: Name,
  date: LocalDate,
): UseQueryResult<DaySections[Name]> {
  return useDatabaseQuery([name, date], (reader) => DAY_READS[name](reader, date));
}
