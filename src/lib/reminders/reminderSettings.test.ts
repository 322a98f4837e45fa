import { parse } from 'valibot';

import { DEFAULT_REMINDERS, REMINDER_SETTINGS_SCHEMA, suggestTime } from './reminderSettings';

it.each([
  ['no time', []],
  ['an impossible time', ['25:00']],
  ['a repeated time', ['08:00', '08:00']],
  ['five times', ['01:00', '02:00', '03:00', '04:00', '05:00']],
  ['text for a list', '08:00'],
])('resets only the stored reminder that has %s', (_, times) => {
  const summary = { isEnabled: true, times: ['20:15'] };

  expect(parse(REMINDER_SETTINGS_SCHEMA, { pain: { isEnabled: true, times }, summary })).toEqual({
    ...DEFAULT_REMINDERS,
    summary,
  });
});

it.each([[['12:00']], [['08:00', '12:00', '15:00']], [['12:00', '15:00', '19:00']]])(
  'suggests a time that is not in %j',
  (times) => {
    expect(times).not.toContain(suggestTime(times));
  },
);
