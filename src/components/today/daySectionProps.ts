import type { LocalDate } from '@/lib/time/timestamp';

export interface DaySectionProps {
  date: LocalDate;
  /** Travel or a wrong clock can leave records on a later day, which accepts no new one. */
  isLaterDay: boolean;
}
