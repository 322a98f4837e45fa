import { File, Paths } from 'expo-file-system';

import { listFileNames, resetFileSystem } from '../../../test/support/mockFileSystem';
import { clearErrorLog, logError } from './errorLog';

const NOTE = 'secret';

const readLog = () => new File(Paths.cache, 'errors.jsonl').textSync();
const readEntries = () =>
  readLog()
    .split('\n')
    .map((line) => JSON.parse(line));

function getParseError(text) {
  try {
    return JSON.parse(text);
  } catch (error) {
    return error;
  }
}

beforeEach(() => {
  resetFileSystem();
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
});

afterEach(() => jest.restoreAllMocks());

it("keeps the operation, the code, SQLite's reason and the stack", () => {
  const message = 'Call rejected.\n→ Caused by: Error code 11: database disk image is malformed';
  logError('saveEntry', Object.assign(new Error(message), { code: 'ERR_INTERNAL_SQLITE_ERROR' }));

  expect(readEntries()).toMatchObject([
    {
      operation: 'saveEntry',
      name: 'Error',
      code: 'ERR_INTERNAL_SQLITE_ERROR',
      phrases: ['Error code 11', 'database disk image is malformed'],
      frames: expect.arrayContaining([expect.stringContaining('errorLog.test')]),
    },
  ]);
});

it.each([
  ['a JSON.parse error', getParseError(NOTE)],
  ['a message with a line like a frame', new Error(`received: \n    at ${NOTE} (home:1:1)`)],
  ['a message changed after its stack', Object.assign(new Error(NOTE), { message: 'other' })],
  ['a thrown string', NOTE],
  ['a thrown record', { note: NOTE }],
])('keeps no text from %s', (_, error) => {
  logError('readDraft', error);
  expect(readLog() + console.error.mock.calls.join()).not.toContain(NOTE);
});

it('keeps the latest 100 entries', () => {
  for (let index = 0; index < 105; index += 1) logError(`operation${index}`, new Error());
  expect(readEntries().map(({ operation }) => operation)).toEqual(
    Array.from({ length: 100 }, (_, index) => `operation${index + 5}`),
  );
});

it('does not throw when the disk is full', () => {
  jest.spyOn(File.prototype, 'write').mockImplementation(() => {
    throw new Error('No space left on device');
  });
  expect(() => logError('saveEntry', new Error())).not.toThrow();
});

it('is deleted by clearErrorLog', () => {
  logError('saveEntry', new Error());
  clearErrorLog();
  expect(listFileNames(Paths.cache)).toEqual([]);
});
