import { launchApp } from '../support/launchApp';
import { createEntry, createSummary, createTime } from '../support/records';
import { chooseScore, getControl, press } from '../support/user';

// After `launchApp`, each awaited call is exactly one tap.

it('records a score in three taps', async () => {
  await launchApp();
  await press('Pain: add an entry');
  await chooseScore(6);
  await press('Save pain 6');

  expect(getControl('Pain 6 out of 10, 17:40')).toBeOnTheScreen();
});

it.each([
  ['Right knee', 'Aching'],
  ['Forehead', 'Throbbing'],
  ['Back of neck', 'Numb'],
])('records the usual entry %s, %s in four taps', async (area, sensation) => {
  const entries = [
    createEntry({ bodyAreas: ['front_knee_right'], sensations: ['aching'] }),
    createEntry({ bodyAreas: ['front_head'], sensations: ['throbbing'] }),
    createEntry({ bodyAreas: ['back_neck'], sensations: ['numb'] }),
  ];
  await launchApp({ records: { entries } });
  await press('Pain: add an entry');
  await chooseScore(6);
  await press(`Same as before, ${area}, ${sensation}`, 'checkbox');
  await press('Save pain 6');

  expect(getControl(`Pain 6 out of 10, 17:40, ${area} · ${sensation}`)).toBeOnTheScreen();
});

it('records sleep, fatigue and anxiety in five taps', async () => {
  const lastNight = createSummary({
    date: '2027-01-09',
    bedtime: createTime('23:30', '2027-01-08'),
    wakeTime: createTime('06:45', '2027-01-09'),
    sleepMinutes: 435,
  });
  await launchApp({ records: { summaries: [lastNight] } });
  await press(/^Day summary/);
  await press('Last time: 23:30 – 6:45');
  await chooseScore(4, 'fatigue');
  await chooseScore(2, 'anxiety');
  await press('Save');

  expect(getControl('Day summary, Sleep 7 h 15 min, Fatigue 4/10, Anxiety 2/10')).toBeOnTheScreen();
});
