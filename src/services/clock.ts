import type { ClockTime, LocalDate, Timestamp } from '@/lib/time/timestamp';

export interface Clock {
  /** Returns the current time with the current time zone's offset. */
  getNow(): Timestamp;
  /** Returns `date` and `time` with the offset that the current time zone has at that moment. */
  getTimestampAt(date: LocalDate, time: ClockTime): Timestamp;
}
