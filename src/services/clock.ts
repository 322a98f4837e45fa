import type { ClockTime, LocalDate, Timestamp } from '@/lib/time/timestamp';

export interface Clock {
  /** Returns the current time with the current time zone's offset. */
  getNow(): Timestamp;
  /** Returns the instant `epochMs` with the offset that the current time zone has at it. */
  getTimestampOf(epochMs: number): Timestamp;
  /** Returns `date` and `time` with the offset that the current time zone has at that moment. */
  getTimestampAt(date: LocalDate, time: ClockTime): Timestamp;
}
