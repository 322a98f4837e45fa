// Helpers for the in-memory file system that jest-expo installs behind expo-file-system.
import { Directory, File, Paths } from 'expo-file-system';

export function resetFileSystem() {
  for (const directory of [Paths.document, Paths.cache, Paths.bundle]) {
    if (directory.exists) directory.delete();
    directory.create({ intermediates: true });
  }
}

/** Creates the file and its parent directories, and returns its URI. */
export function writeFile(directory, path, content) {
  const file = new File(directory, path);
  file.create({ intermediates: true });
  file.write(content);
  return file.uri;
}

/** Returns the names of the files in `directory` and its subdirectories. */
export function listFileNames(directory) {
  return directory
    .list()
    .flatMap((entry) => (entry instanceof Directory ? listFileNames(entry) : [entry.name]));
}

/** Moves the document directory to a new absolute path, as an iOS update can. */
export async function moveAppRoot() {
  const newRoot = new Directory('file:///updated-container/');
  newRoot.create({ intermediates: true });
  const documentDirectory = Paths.document;
  await documentDirectory.move(newRoot);
  jest.spyOn(Paths, 'document', 'get').mockImplementation(() => new Directory(documentDirectory));
}
