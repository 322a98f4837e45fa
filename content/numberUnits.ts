const SCORE = ['/10', '点'];
const MINUTES = ['m', 'min', 'mins', 'minute', 'minutes', '分', '分間'];

/** What can follow a typed number, in either language. A field accepts only its own units. */
export const NUMBER_UNITS = {
  fatigue: SCORE,
  anxiety: SCORE,
  steps: ['step', 'steps', '歩'],
  walkingMinutes: MINUTES,
  falls: ['time', 'times', 'fall', 'falls', '回', '度'],
  sleepHours: ['h', 'hr', 'hrs', 'hour', 'hours', '時間'],
  sleepMinutes: MINUTES,
};
