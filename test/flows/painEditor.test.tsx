import { fireEvent, screen } from 'expo-router/testing-library';

import { advanceTime, launchApp } from '../support/launchApp';
import { createEntry, createTime } from '../support/records';
import {
  chooseScore,
  chooseTime,
  getControl,
  getInput,
  getSliderValue,
  press,
  pressTwice,
  queryControl,
  tapBody,
  typeText,
} from '../support/user';

const launchEditor = (options) => launchApp({ url: '/pain', ...options });

async function saveWithScore(score) {
  await chooseScore(score);
  await press(new RegExp(`^Save pain ${score}`));
}

describe('score', () => {
  it('is not preselected, and Save asks for it', async () => {
    const device = await launchEditor();
    await press('Save');

    expect(getControl(/Choose a score from 0 to 10/, 'alert')).toBeOnTheScreen();
    expect(device.file.listRows('pain_entries')).toEqual([]);
  });

  it('can be 0, with every blank field stored as null', async () => {
    const device = await launchEditor();
    await saveWithScore(0);

    expect(device.file.listRows('pain_entries')).toMatchObject([
      { intensity: 0, note: null, context_other: null, factor_other: null },
    ]);
  });

  it('stops at 10 with the + button', async () => {
    await launchEditor();
    await chooseScore(9);
    await press('Increase: Pain score');
    await press('Increase: Pain score');
    expect(getSliderValue('Pain score')).toBe('10 out of 10');
  });

  it('is adjustable by a screen reader', async () => {
    await launchEditor();
    await chooseScore(4);
    fireEvent(getControl('Pain score', 'adjustable'), 'accessibilityAction', {
      nativeEvent: { actionName: 'decrement' },
    });
    await advanceTime();
    expect(getSliderValue('Pain score')).toBe('3 out of 10');
  });
});

describe('time', () => {
  it('is refused by its sheet when it is in the future', async () => {
    await launchEditor();
    await press(/, Change$/);
    await chooseTime(17, 41);

    expect(getControl(/in the future/, 'alert')).toBeOnTheScreen();
    expect(getControl('Set')).toBeDisabled();
  });

  it('blocks Save when the clock has been set back before it', async () => {
    const device = await launchEditor();
    jest.setSystemTime(new Date(createTime('17:00')));
    await saveWithScore(5);

    expect(getControl(/in the future/, 'alert')).toBeOnTheScreen();
    expect(getSliderValue('Pain score')).toBe('5 out of 10');
    expect(device.file.listRows('pain_entries')).toEqual([]);
  });

  it('moves to the previous date with a shortcut that crosses midnight', async () => {
    await launchEditor({ now: createTime('00:10') });
    await press(/, Change$/);
    await press('30 min ago');
    await saveWithScore(5);

    await press('View');
    expect(getControl(/^Yesterday, Saturday, January 9/)).toBeOnTheScreen();
    expect(getControl('Pain 5 out of 10, 23:40')).toBeOnTheScreen();
  });

  it('is untouched when another field is edited in another time zone', async () => {
    const entry = createEntry({ id: 'entry', occurredAt: '2027-01-10T08:00:17+09:00' });
    const device = await launchEditor({
      url: '/pain?id=entry',
      timeZone: 'America/New_York',
      records: { entries: [entry] },
    });
    await saveWithScore(2);

    expect(device.file.listRows('pain_entries')).toMatchObject([
      { intensity: 2, occurred_at: entry.occurredAt },
    ]);
  });
});

describe('body areas', () => {
  it('stores the knee on the side labelled "Your right" in each view', async () => {
    const device = await launchEditor();
    const tapRightKnee = () => {
      const [leftEdgeLabel] = screen.getAllByText(/^Your (left|right)$/, { hidden: true });
      return tapBody(leftEdgeLabel.props.children === 'Your right' ? -26 : 26, 305);
    };
    await tapRightKnee();
    await press('Back', 'radio');
    await tapRightKnee();
    await saveWithScore(5);

    expect(device.file.listRows('pain_entries')).toMatchObject([
      { body_areas: '["front_knee_right","back_knee_right"]' },
    ]);
  });

  it('removes both sides with their one chip', async () => {
    await launchEditor();
    await tapBody(-26, 305);
    await tapBody(26, 305);
    await press('Both knees', 'checkbox');
    expect(queryControl(/knee/, 'checkbox')).toBeNull();
  });

  it.each([
    ['a screen reader', { prepare: (device) => (device.isScreenReaderEnabled = true) }],
    ['very large text', { fontScale: 2 }],
  ])('shows the list first with %s', async (_, options) => {
    await launchEditor(options);
    expect(getControl('Right shin', 'checkbox')).not.toBeChecked();
  });
});

it('copies only the areas and sensations of the latest entry that has any', async () => {
  const entries = [
    createEntry({ occurredAt: createTime('06:00'), bodyAreas: ['front_face'] }),
    createEntry({ bodyAreas: ['whole_body'], sensations: ['numb'], contexts: ['stairs'] }),
    createEntry({ occurredAt: createTime('09:00') }),
  ];
  await launchEditor({ records: { entries } });
  await press(/^Same as last time/);
  expect(getSliderValue('Pain score')).toBe('Not chosen');

  await saveWithScore(1);
  expect(getControl('Pain 1 out of 10, Whole body, 17:40 · Numb')).toBeOnTheScreen();
});

it('refuses an oversized note with its limit, and keeps the text', async () => {
  const note = 'あ'.repeat(10_001);
  await launchEditor();
  await typeText('Note', note);
  await saveWithScore(5);

  expect(getControl(/The limit is 10,000 characters/, 'alert')).toBeOnTheScreen();
  expect(getInput('Note')).toHaveDisplayValue(note);
});

it('creates one entry for a double tap on Save', async () => {
  const device = await launchEditor();
  await chooseScore(5);
  await pressTwice('Save pain 5');

  expect(device.file.listRows('pain_entries')).toHaveLength(1);
  expect(screen).toHavePathname('/');
});
