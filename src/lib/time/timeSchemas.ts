import * as v from 'valibot';

import { isLocalDate } from './calendar';
import { isTimestamp } from './recordTime';
import { type ClockTime, isClockTime, type LocalDate, type Timestamp } from './timestamp';

export const LOCAL_DATE_SCHEMA = v.custom<LocalDate>(isLocalDate);
export const CLOCK_TIME_SCHEMA = v.custom<ClockTime>(isClockTime);
export const TIMESTAMP_SCHEMA = v.custom<Timestamp>(isTimestamp);
