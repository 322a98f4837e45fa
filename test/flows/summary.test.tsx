import { launchApp } from '../support/launchApp';
import { createSummary, createTime } from '../support/records';
import { chooseTime, getControl, press, typeText } from '../support/user';

const SLEEP = {
  bedtime: createTime('23:00', '2027-01-09'),
  wakeTime: createTime('07:00'),
  sleepMinutes: 480,
};

function launchEditor(summary) {
  const records = { summaries: summary ? [createSummary(summary)] : [] };
  return launchApp({ url: '/summary?date=2027-01-10', records });
}

it('saves every field', async () => {
  const device = await launchEditor();
  const inputs = {
    Fatigue: '0',
    Anxiety: '３',
    'Good moments': 'Tea',
    'Worries and difficult feelings': 'Trip',
    Steps: ' 4,210 ',
    'Minutes walked': '35',
    'Activity notes': 'Park',
    Falls: '1',
    'About the fall': 'Step',
    'What was difficult': 'Socks',
  };
  for (const [label, text] of Object.entries(inputs)) await typeText(label, text);
  await press('Save');

  expect(device.file.listRows('day_summaries')).toMatchObject([
    {
      fatigue: 0,
      anxiety: 3,
      positives: 'Tea',
      concerns: 'Trip',
      steps: 4210,
      walking_minutes: 35,
      activity_notes: 'Park',
      falls: 1,
      fall_note: 'Step',
      difficulties: 'Socks',
      sleep_minutes: null,
    },
  ]);
});

it('keeps an override when a time changes afterwards', async () => {
  await launchEditor(SLEEP);
  await press('Enter time asleep');
  await typeText('Hours asleep', '5');
  await press(/^Woke up/);
  await chooseTime(9, 0);
  await press('Save');
  expect(getControl('Day summary, Sleep 5 h')).toBeOnTheScreen();
});

it('returns to the calculated duration when the override is reset', async () => {
  await launchEditor({ ...SLEEP, sleepMinutes: 300, sleepOverridden: true });
  await press('Use the times above');
  await press('Save');
  expect(getControl('Day summary, Sleep 8 h')).toBeOnTheScreen();
});

it('removes a summary that is saved empty', async () => {
  const device = await launchEditor({ fatigue: 4 });
  await typeText('Fatigue', ' ');
  await press('Save');
  expect(device.file.listRows('day_summaries')).toEqual([]);
});
