import { fireEvent, screen } from 'expo-router/testing-library';

import { advanceTime, launchApp } from '../support/launchApp';
import { createCustomOption, createEntry, createTime } from '../support/records';
import {
  chooseScore,
  chooseTime,
  getControl,
  getInput,
  getSliderValue,
  listControlLabels,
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

  it.each([1, 1.35])(
    'is adjustable by a screen reader at a text scale of %d',
    async (fontScale) => {
      await launchEditor({ fontScale });
      await chooseScore(6);
      fireEvent(getControl('Pain score', 'adjustable'), 'accessibilityAction', {
        nativeEvent: { actionName: 'decrement' },
      });
      await advanceTime();
      expect(getSliderValue('Pain score')).toBe('5 out of 10');
    },
  );

  it('has a numbered button for every score at 135% text', async () => {
    await launchEditor({ fontScale: 1.35 });
    const buttons = screen.getAllByTestId(/^intensity-scale-/, { hidden: true });

    expect(buttons).toHaveLength(11);
    buttons.forEach((button, score) => expect(button).toHaveTextContent(String(score)));
  });

  it('hides the numbered buttons from a screen reader', async () => {
    await launchEditor({ fontScale: 1.35 });
    expect(queryControl('5')).toBeNull();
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

  it('counts the areas of each view', async () => {
    await launchEditor();
    await tapBody(-26, 305);
    await press('Back', 'radio');
    await tapBody(-20, 175);
    await tapBody(20, 175);

    expect(getControl('Front, 1 selected', 'radio')).toHaveTextContent('Front · 1');
    expect(getControl('Back, 2 selected', 'radio')).toHaveTextContent('Back · 2');
  });

  it('selects nothing for a tap far outside the figure', async () => {
    await launchEditor();
    await tapBody(110, 305);
    expect(screen.queryByRole('checkbox', { checked: true })).toBeNull();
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

describe('Same as before', () => {
  const entries = [
    createEntry({
      occurredAt: createTime('06:00'),
      bodyAreas: ['front_face'],
      sensations: ['aching'],
    }),
    createEntry({ bodyAreas: ['whole_body'], sensations: ['numb'], contexts: ['stairs'] }),
    createEntry({ occurredAt: createTime('09:00') }),
  ];
  const FACE = 'Same as before, Face, Aching';
  const WHOLE_BODY = 'Same as before, Whole body, Numb';
  const listCheckedLabels = () =>
    screen
      .queryAllByRole('checkbox', { checked: true })
      .map(({ props }) => props.accessibilityLabel);

  /** A query by role and name would also match the text inside a card. */
  async function pressChip(label) {
    fireEvent.press(screen.getByLabelText(label), { nativeEvent: {} });
    await advanceTime();
  }

  it.each([1, 1.5])('lists the latest set first at a text scale of %d', async (fontScale) => {
    await launchEditor({ fontScale, records: { entries } });
    expect(listControlLabels(/^Same as before/, 'checkbox')).toEqual([WHOLE_BODY, FACE]);
  });

  it('copies only the areas and sensations', async () => {
    await launchEditor({ records: { entries } });
    await press(WHOLE_BODY, 'checkbox');

    expect(listCheckedLabels()).toEqual([WHOLE_BODY, 'Whole body', 'Numb']);
    expect(getSliderValue('Pain score')).toBe('Not chosen');
  });

  it('is undone by a second tap, which keeps what the user selected', async () => {
    await launchEditor({ records: { entries } });
    await pressChip('Aching');
    await press(FACE, 'checkbox');
    await tapBody(-26, 305);
    await press(FACE, 'checkbox');
    expect(listCheckedLabels()).toEqual(['Right knee', 'Aching']);
  });

  it('replaces one set with another', async () => {
    await launchEditor({ records: { entries } });
    await press(WHOLE_BODY, 'checkbox');
    await press(FACE, 'checkbox');
    expect(listCheckedLabels()).toEqual([FACE, 'Face', 'Aching']);
  });

  it('is no longer checked when its area is deselected', async () => {
    await launchEditor({ records: { entries } });
    await press(FACE, 'checkbox');
    await pressChip('Face');
    expect(getControl(FACE, 'checkbox')).not.toBeChecked();
  });

  it('does not copy a removed custom option', async () => {
    const records = {
      customOptions: [createCustomOption({ group: 'sensations', removed: true })],
      entries: [createEntry({ bodyAreas: ['front_face'], sensations: ['custom_option'] })],
    };
    await launchEditor({ records });
    await press(/^Same as before/, 'checkbox');
    expect(listCheckedLabels()).toEqual(['Same as before, Face', 'Face']);
  });

  it('is absent while no entry has an area', async () => {
    await launchEditor({ records: { entries: [createEntry()] } });
    expect(screen.queryByText('Same as before')).toBeNull();
  });
});

describe('the row on Today', () => {
  it('has a body figure only for an entry with an area', async () => {
    await launchApp({
      records: { entries: [createEntry({ bodyAreas: ['front_face'] }), createEntry()] },
    });
    expect(screen.getAllByTestId('body-thumbnail', { hidden: true })).toHaveLength(1);
  });

  it('cuts a long note to two lines, and opens it whole', async () => {
    const note = 'a'.repeat(800);
    await launchApp({ records: { entries: [createEntry({ note })] } });
    expect(screen.getByText(note)).toHaveProp('numberOfLines', 2);

    await press(/^Pain 5 out of 10/);
    expect(getInput('Note')).toHaveDisplayValue(note);
  });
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
