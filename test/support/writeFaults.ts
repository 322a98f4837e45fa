import { screen } from 'expo-router/testing-library';

import { advanceTime, launchApp } from './launchApp';
import { press } from './user';

const FAILURE_MESSAGE = /^Could not save|^That did not work/;

export function defineSave(url, prepare, saveLabel = 'Save') {
  return { name: `Save at ${url}`, url, prepare, attempt: () => press(saveLabel) };
}

export function defineDelete(url, buttonName) {
  const attempt = () => press(buttonName).then(() => press('Delete'));
  return { name: buttonName, url, attempt };
}

export function defineAction(url, control, prepare) {
  const retry = () => press('Retry');
  return { name: `${control[0]} at ${url}`, url, prepare, attempt: () => press(...control), retry };
}

function readRecords(device) {
  return { ...device.file.dumpTables(), drafts: [] };
}

/** Declares one test for each of `writes`, which fails each of its statements in turn. */
export function testWriteFaults(records, writes) {
  it.each(writes)(
    '$name reports a failure of each statement, changes nothing, and succeeds on retry',
    async ({ url, prepare, attempt, retry = attempt }) => {
      const device = await launchApp({ url, isPro: true, records });
      await prepare?.();
      await advanceTime(1000);
      const recordsBefore = readRecords(device);
      const filesBefore = { ...device.photoFiles };

      let position = 1;
      device.file.failWriteAt(position);
      await attempt();
      while (device.file.hasWriteFailed()) {
        expect(screen.getByText(FAILURE_MESSAGE)).toBeOnTheScreen();
        expect(readRecords(device)).toEqual(recordsBefore);
        expect(device.photoFiles).toEqual(filesBefore);
        position += 1;
        device.file.failWriteAt(position);
        await retry();
      }

      // BEGIN, one statement and COMMIT are the least that a write has.
      expect(position).toBeGreaterThan(3);
      expect(readRecords(device)).not.toEqual(recordsBefore);
    },
  );
}
