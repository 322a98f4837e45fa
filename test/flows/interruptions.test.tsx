import { screen } from 'expo-router/testing-library';
import * as fc from 'fast-check';

import { advanceTime, launchApp, restartApp, resumeAt, setAppState } from '../support/launchApp';
import {
  chooseMiddayIfAsked,
  chooseScore,
  listControlLabels,
  logPain,
  openTab,
  press,
  typeText,
} from '../support/user';

const MS_PER_MINUTE = 60_000;

async function startDraft({ notes }, score) {
  await press(/^Pain: add an entry/);
  await chooseMiddayIfAsked();
  await chooseScore(score);
  notes.push(`Draft ${notes.length}`);
  await typeText('Note', notes.at(-1));
}

/** Each step starts and ends on Today. */
const STEPS = {
  showPreviousDay: () => press('Previous day'),
  visitReport: () => openTab('Report').then(() => openTab('Today')),
  resumeSoon: () => resumeAt(Date.now() + MS_PER_MINUTE),
  changeClock: (_, minutes) => resumeAt(Date.now() + minutes * MS_PER_MINUTE),
  changeTimeZone({ device }, timeZone) {
    device.timeZone = timeZone;
    return setAppState('active');
  },
  restart: ({ device }) => restartApp(device),
  async postponeDraft(run, score) {
    await startDraft(run, score);
    await press('Close');
    await press('Finish later');
  },
  async killWhileTyping(run, score) {
    await startDraft(run, score);
    await advanceTime(2000);
    await restartApp(run.device);
  },
  async killInBackground(run, score) {
    await startDraft(run, score);
    await setAppState('background');
    await restartApp(run.device);
  },
};

/** The ways in which the user comes back, `minutes` later. */
const RETURNS = {
  resume: STEPS.changeClock,
  launch({ device }, minutes) {
    jest.setSystemTime(Date.now() + minutes * MS_PER_MINUTE);
    return restartApp(device);
  },
};

const score = fc.integer({ min: 0, max: 10 });
const step = fc.oneof(
  { weight: 2, arbitrary: fc.tuple(fc.constant('showPreviousDay')) },
  fc.tuple(fc.constantFrom('visitReport', 'resumeSoon', 'restart')),
  fc.tuple(fc.constant('changeClock'), fc.integer({ min: -3000, max: 6000 })),
  fc.tuple(fc.constant('changeTimeZone'), fc.constantFrom('Pacific/Honolulu', 'Europe/London')),
  {
    weight: 2,
    arbitrary: fc.tuple(
      fc.constantFrom('postponeDraft', 'killWhileTyping', 'killInBackground'),
      score,
    ),
  },
);

/** Runs `verify` after each generated sequence of steps and a return to the app. */
function assertAfterInterruptions(seed, verify) {
  const property = fc.asyncProperty(
    fc.array(step, { minLength: 2, maxLength: 6 }),
    fc.constantFrom(...Object.keys(RETURNS)),
    fc.oneof(fc.integer({ min: 6, max: 60 }), fc.integer({ min: 60, max: 10_000 })),
    async (steps, returnName, minutes) => {
      const run = { device: await launchApp(), notes: [] };
      for (const [name, value] of steps) {
        // A later day, which a clock change can leave shown, has no add button.
        if (listControlLabels(/^Pain: add an entry/).length === 0) await openTab('Today');
        await STEPS[name](run, value);
      }
      await RETURNS[returnName](run, minutes);
      await verify(run);
      screen.unmount();
    },
  );
  return fc.assert(property, { seed, numRuns: 10, endOnFailure: true });
}

it('stores "+ Pain, score, Save" at the current time after a launch or a long resume', () =>
  assertAfterInterruptions(1, async ({ device }) => {
    const startMs = Date.now();
    await logPain(7);

    const entries = device.file.listRows('pain_entries');
    expect(entries).toMatchObject([{ intensity: 7, note: null }]);
    expect(Math.abs(Date.parse(entries[0].occurred_at) - startMs)).toBeLessThan(2000);
  }));

it('loses no draft', () =>
  assertAfterInterruptions(2, async ({ device, notes }) => {
    await logPain(7);

    const drafts = device.file.listRows('drafts');
    expect(drafts.map((draft) => JSON.parse(draft.form_values).note)).toEqual(notes);
    expect(listControlLabels(/^Unfinished pain entry/)).toHaveLength(notes.length);
  }));
