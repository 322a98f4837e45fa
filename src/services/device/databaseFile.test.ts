import { Directory, Paths } from 'expo-file-system';

import { listFileNames, resetFileSystem, writeFile } from '../../../test/support/mockFileSystem';
import { createDatabaseFile } from './databaseFile';

jest.mock('expo-sqlite', () => ({}));

beforeEach(resetFileSystem);

describe('deleteFile', () => {
  it('deletes the database and its journal', async () => {
    writeFile(Paths.document, 'SQLite/anbai.db', 'pages');
    writeFile(Paths.document, 'SQLite/anbai.db-journal', 'earlier pages');
    await createDatabaseFile().deleteFile();
    expect(listFileNames(Paths.document)).toEqual([]);
  });

  it('keeps the directory, which carries the backup flag', async () => {
    writeFile(Paths.document, 'SQLite/anbai.db', 'pages');
    await createDatabaseFile().deleteFile();
    expect(new Directory(Paths.document, 'SQLite').exists).toBe(true);
  });

  it('succeeds when the file is missing', async () => {
    await expect(createDatabaseFile().deleteFile()).resolves.toBeUndefined();
  });
});
