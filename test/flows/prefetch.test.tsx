import { screen } from 'expo-router/testing-library';

import { useToastStore } from '@/stores/toastStore';

import { advanceTime, launchApp, setAppState } from '../support/launchApp';
import { createEntry, createTime } from '../support/records';
import { isShielded, pressAt } from '../support/touch';
import {
  chooseScore,
  getSliderValue,
  logPain,
  openTab,
  press,
  queryControl,
} from '../support/user';

const IDLE_MS = 600;
const POINT = { x: 300, y: 720 };
const records = {
  entries: [createEntry({ id: 'entry', intensity: 4, occurredAt: createTime('09:00') })],
};

let device;

function listEditorTitles() {
  return screen.queryAllByText('New pain entry', { hidden: true });
}

function getLatestEntry() {
  return device.file.listRows('pain_entries').at(-1);
}

beforeEach(async () => {
  device = await launchApp({ records });
  await advanceTime(IDLE_MS);
});

describe('the prefetched pain editor', () => {
  it('is rendered, and hidden from screen readers', () => {
    expect(listEditorTitles()).toHaveLength(1);
    expect(queryControl('Save')).toBeNull();
  });

  it('is the editor that opens', async () => {
    const [title] = listEditorTitles();
    await press('Pain: add an entry');
    expect(screen.getByText('New pain entry') === title).toBe(true);
  });

  it('is kept when Today gets focus again', async () => {
    const [title] = listEditorTitles();
    await openTab('Settings');
    await openTab('Today');
    await advanceTime(IDLE_MS);
    expect(listEditorTitles()[0] === title).toBe(true);
  });

  it.each([createTime('18:25'), createTime('00:10', '2027-01-11')])(
    'records the time of the tap that opens it at %s',
    async (time) => {
      jest.setSystemTime(Date.parse(time) - 60_000);
      await advanceTime(60_000);
      await logPain(6);
      expect(getLatestEntry().occurred_at).toBe(time);
    },
  );

  it('records the time that was chosen for an earlier day', async () => {
    await press('Previous day');
    await press('Pain: add an entry for Jan 9');
    await press('Evening, 18:00');
    await chooseScore(6);
    await press('Save pain 6 for Jan 9');
    expect(getLatestEntry().occurred_at).toBe(createTime('18:00', '2027-01-09'));
  });

  it('is replaced when a saved entry is opened', async () => {
    await press(/^Pain 4 out of 10/);
    expect(getSliderValue('Pain score')).toMatch(/^4/);
  });

  it('makes a new record of each entry', async () => {
    await logPain(6);
    await advanceTime(IDLE_MS);
    await logPain(7);
    expect(device.file.listRows('pain_entries').map((row) => row.intensity)).toEqual([4, 6, 7]);
  });

  it('leaves no draft while it is untouched', async () => {
    await advanceTime(5000);
    await press('Pain: add an entry');
    await advanceTime(2000);
    await setAppState('background');
    expect(device.file.listRows('drafts')).toEqual([]);
  });

  it('closes without a confirmation while it is untouched', async () => {
    await advanceTime(5000);
    await press('Pain: add an entry');
    await press('Close');
    expect(queryControl('Pain: add an entry')).not.toBeNull();
  });

  it('asks before it discards a score', async () => {
    await press('Pain: add an entry');
    await chooseScore(6);
    await press('Close');
    expect(queryControl('Keep editing')).not.toBeNull();
  });

  it('lists the body areas for a screen reader that was turned on after it rendered', async () => {
    device.isScreenReaderEnabled = true;
    await press('Pain: add an entry');
    expect(queryControl('Right shin', 'checkbox')).not.toBeNull();
  });

  it('shields Save from the second tap on the add button', async () => {
    await pressAt(POINT, 'Pain: add an entry');
    expect(isShielded(POINT)).toBe(true);
  });

  it('shields nothing when it mounts', async () => {
    await logPain(6);
    await advanceTime(300);
    await pressAt(POINT, 'Previous day');
    await advanceTime(200);
    expect(listEditorTitles()).toHaveLength(1);
    expect(isShielded(POINT)).toBe(false);
  });
});

describe('the prefetched Report', () => {
  it('opens without a read', async () => {
    device.outcomes.database = 'failReads';
    await openTab('Report');
    expect(getSliderValue('Pain by day')).toMatch(/Highest 4/);
  });

  it('includes an entry that was saved afterwards', async () => {
    await logPain(9);
    await openTab('Report');
    expect(getSliderValue('Pain by day')).toMatch(/Highest 9/);
  });
});

it('has the saved entry on Today by the time the editor closes', async () => {
  let rowCount;
  // The toast opens in the same effect that closes the editor.
  const unsubscribe = useToastStore.subscribe(({ toast }) => {
    if (toast)
      rowCount ??= screen.queryAllByLabelText(/^Pain 6 out of 10/, { hidden: true }).length;
  });
  await logPain(6);
  unsubscribe();

  expect(rowCount).toBe(1);
});
