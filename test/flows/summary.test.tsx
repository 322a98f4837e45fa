import { screen } from 'expo-router/testing-library';

import { launchApp } from '../support/launchApp';
import { createSummary, createTime } from '../support/records';
import { pressAt } from '../support/touch';
import {
  chooseScore,
  chooseTime,
  getControl,
  getInput,
  getSliderValue,
  press,
  queryControl,
  typeText,
} from '../support/user';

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
  await press('Use the times');
  await press('Save');
  expect(getControl('Day summary, Sleep 8 h')).toBeOnTheScreen();
});

it('removes a summary that is saved empty', async () => {
  const device = await launchEditor({ fatigue: 4 });
  await typeText('Fatigue', ' ');
  await press('Save');
  expect(device.file.listRows('day_summaries')).toEqual([]);
});

describe('time asleep', () => {
  it('follows the times while nothing is typed in the override', async () => {
    await launchEditor(SLEEP);
    await press('Enter time asleep');
    await press(/^Went to bed/);
    await chooseTime(22, 0);
    await press('Save');
    expect(getControl('Day summary, Sleep 9 h')).toBeOnTheScreen();
  });

  it('shows the total of the override', async () => {
    await launchEditor(SLEEP);
    await press('Enter time asleep');
    await typeText('Minutes asleep', '380');
    expect(screen.getByText('6 h 20 min')).toBeOnTheScreen();
  });

  it('refuses minutes over 59 beside hours', async () => {
    const device = await launchEditor();
    await press('Enter time asleep');
    await typeText('Hours asleep', '6');
    await typeText('Minutes asleep', '380');
    await press('Save');

    expect(getControl(/enter 0 to 59 minutes/, 'alert')).toBeOnTheScreen();
    expect(device.file.listRows('day_summaries')).toEqual([]);
  });

  it('saves the times after a refused override is reset', async () => {
    await launchEditor(SLEEP);
    await press('Enter time asleep');
    await typeText('Hours asleep', '25');
    await press('Save');
    await press('Use the times');
    await press('Save');
    expect(getControl('Day summary, Sleep 8 h')).toBeOnTheScreen();
  });
});

describe('the last sleep times', () => {
  const lastNight = {
    date: '2027-01-07',
    bedtime: createTime('23:30', '2027-01-06'),
    wakeTime: createTime('06:45', '2027-01-07'),
    sleepMinutes: 435,
  };

  it('are not recorded until they are tapped', async () => {
    const device = await launchEditor(lastNight);
    await chooseScore(4, 'fatigue');
    await press('Save');
    expect(device.file.listRows('day_summaries')).toContainEqual(
      expect.objectContaining({ date: '2027-01-10', bedtime: null, wake_time: null }),
    );
  });

  it('are where the pickers open', async () => {
    await launchEditor(lastNight);
    await press(/^Woke up/);
    await press('Set');
    expect(getControl('Woke up, 6:45')).toBeOnTheScreen();
  });

  it('are not offered once a time is chosen', async () => {
    await launchEditor(lastNight);
    await press(/^Went to bed/);
    await chooseTime(21, 0);
    expect(queryControl(/^Last time/)).toBeNull();
  });

  it('ignore a second tap on the button that large text moves under the finger', async () => {
    const point = { x: 200, y: 480 };
    await launchEditor(lastNight);
    await pressAt(point, /^Last time/);
    await pressAt(point, 'Enter time asleep');
    expect(screen.queryByLabelText('Hours asleep')).toBeNull();
  });
});

describe('fatigue', () => {
  it('shows a typed score on the scale', async () => {
    await launchEditor();
    await typeText('Fatigue', '７点');
    expect(getSliderValue('Fatigue')).toBe('7 out of 10');
  });

  it.each([1, 1.5])(
    'keeps its score after a second tap at a text scale of %d',
    async (fontScale) => {
      await launchApp({ url: '/summary', fontScale });
      await chooseScore(4, 'fatigue');
      await chooseScore(4, 'fatigue');
      expect(getInput('Fatigue')).toHaveDisplayValue('4');
    },
  );

  it('is removed with Clear', async () => {
    const device = await launchEditor({ fatigue: 0, anxiety: 2 });
    await press('Clear: Fatigue');
    await press('Save');
    expect(device.file.listRows('day_summaries')).toMatchObject([{ fatigue: null, anxiety: 2 }]);
  });
});

describe('the fall note', () => {
  it('appears once there is a fall', async () => {
    await launchEditor();
    expect(screen.queryByText('About the fall')).toBeNull();

    await press('Increase: Falls');
    expect(getInput('About the fall')).toBeOnTheScreen();
  });

  it('stays in view and asks for a count when the count returns to 0', async () => {
    await launchEditor({ falls: 1, fallNote: 'Slipped' });
    await press('Decrease: Falls');
    await press('Save');

    expect(getControl(/Enter how many falls/, 'alert')).toBeOnTheScreen();
    expect(getInput('About the fall')).toHaveDisplayValue('Slipped');
  });

  it('no longer asks for a count once it is cleared', async () => {
    await launchEditor({ falls: 1, fallNote: 'Slipped' });
    await press('Decrease: Falls');
    await press('Save');
    await typeText('About the fall', '');
    expect(queryControl(/Enter how many falls/, 'alert')).toBeNull();
  });

  it('is shown and kept when it was stored without a count', async () => {
    const device = await launchEditor({ fallNote: 'Slipped' });
    expect(getInput('About the fall')).toHaveDisplayValue('Slipped');

    await chooseScore(4, 'fatigue');
    await press('Save');
    expect(device.file.listRows('day_summaries')).toMatchObject([
      { fatigue: 4, falls: null, fall_note: 'Slipped' },
    ]);
  });
});

it('steps the falls from a number typed with its unit', async () => {
  await launchEditor();
  await typeText('Falls', '2回');
  await press('Increase: Falls');
  expect(getInput('Falls')).toHaveDisplayValue('3');
});
