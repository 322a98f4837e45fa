import { createRandom } from '../../../dev/sampleData/createRandom';
import { createTestDevice } from '../../../test/support/createTestDevice';
import { createEntry, storeRecords } from '../../../test/support/records';
import { deletePainEntry } from '../pain/painEntries';

const DIARY_SEEDS = Array.from({ length: 20 }, (_, index) => index + 1);

function runSql(device, sql) {
  return device.services.database.runTransaction((transaction) => transaction.execAsync(sql));
}

/** Creates 300 entries, edits 60 and deletes 150. Returns a pattern for the text that is gone. */
async function editAndDeleteEntries(device, seed) {
  const random = createRandom(seed);
  const createNote = (marker) => `${marker} `.repeat(random.getInteger(1, 30));
  const entries = Array.from({ length: 300 }, (_, index) =>
    createEntry({
      id: `id-${random.getInteger(0, 999)}-${index}`,
      note: createNote(`note${index}x`),
    }),
  );
  for (const entry of entries) await storeRecords(device, { entries: [entry] });

  const removedMarkers = [];
  for (let count = 0; count < 210; count += 1) {
    const [entry] = entries.splice(random.getInteger(0, entries.length - 1), 1);
    removedMarkers.push(entry.note.split(' ')[0]);
    if (count < 60)
      await storeRecords(device, { entries: [{ ...entry, note: createNote('edited') }] });
    else
      await device.services.database.runTransaction((writer) => deletePainEntry(writer, entry.id));
  }
  return new RegExp(removedMarkers.join('|'), 'g');
}

async function createVacuumedDevice() {
  const device = createTestDevice();
  await storeRecords(device, { entries: [createEntry({ id: 'entry' })] });
  await runSql(
    device,
    "CREATE TABLE later_records (key TEXT PRIMARY KEY, text TEXT); INSERT INTO later_records VALUES ('a', 'b')",
  );
  device.restartProcess();
  await device.services.database.vacuumIfNeeded();
  return device;
}

async function countVacuums(device, action) {
  const countBefore = device.file.getVacuumCount();
  await action();
  await device.services.database.vacuumIfNeeded();
  return device.file.getVacuumCount() - countBefore;
}

it.each(DIARY_SEEDS)('leaves no deleted or replaced text in diary %d', async (seed) => {
  const device = await createVacuumedDevice();
  const removedTextPattern = await editAndDeleteEntries(device, seed);
  device.restartProcess();
  await device.services.database.vacuumIfNeeded();

  expect(device.file.readBytes().toString('latin1').match(removedTextPattern)).toBeNull();
});

it.each([
  'DELETE FROM later_records',
  "UPDATE later_records SET text = 'c'",
  "REPLACE INTO later_records VALUES ('a', 'c')",
  "INSERT INTO later_records VALUES ('a', 'c') ON CONFLICT DO UPDATE SET text = excluded.text",
])('vacuums after %s, in any table', async (sql) => {
  const device = await createVacuumedDevice();
  expect(await countVacuums(device, () => runSql(device, sql))).toBe(1);
});

it('does not vacuum after an insertion', async () => {
  const device = await createVacuumedDevice();
  const insertEntry = () => storeRecords(device, { entries: [createEntry()] });
  expect(await countVacuums(device, insertEntry)).toBe(0);
});

it('does not vacuum again after the next insertion', async () => {
  const device = await createVacuumedDevice();
  await countVacuums(device, () => runSql(device, 'DELETE FROM pain_entries'));
  const insertEntry = () => storeRecords(device, { entries: [createEntry()] });
  expect(await countVacuums(device, insertEntry)).toBe(0);
});

it('vacuums at the next call after a failure', async () => {
  const device = await createVacuumedDevice();
  await runSql(device, 'DELETE FROM pain_entries');
  device.file.failWriteAt(1);
  await expect(device.services.database.vacuumIfNeeded()).rejects.toThrow('Injected');
  expect(await countVacuums(device, () => device.restartProcess())).toBe(1);
});

it('runs after a write that the same event starts', async () => {
  const device = await createVacuumedDevice();
  const countBefore = device.file.getVacuumCount();
  await Promise.all([
    device.services.database.vacuumIfNeeded(),
    runSql(device, 'DELETE FROM pain_entries'),
  ]);
  expect(device.file.getVacuumCount()).toBe(countBefore + 1);
});
