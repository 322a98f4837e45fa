import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator } from 'expo-image-manipulator';

import {
  listFileNames,
  moveAppRoot,
  resetFileSystem,
  writeFile,
} from '../../../test/support/mockFileSystem';
import { createPhotoStorage } from './photoStorage';

jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-image', () => ({
  Image: { clearMemoryCache: jest.fn(), clearDiskCache: jest.fn() },
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const storage = createPhotoStorage();
const unreleasedObjects = new Set();

// A mock image file holds JSON: its dimensions, its format and its EXIF data.
const readImage = (uri) => JSON.parse(new File(uri).textSync());

function writePickedImage(width = 4032, height = 3024) {
  const image = { width, height, format: 'heic', exif: { GPSLatitude: 35.68 } };
  return writeFile(Paths.cache, `ImagePicker/${width}x${height}.heic`, JSON.stringify(image));
}

function createSharedObject(members) {
  const sharedObject = { ...members, release: () => unreleasedObjects.delete(sharedObject) };
  unreleasedObjects.add(sharedObject);
  return sharedObject;
}

function createImageRef(width, height) {
  const saveAsync = async ({ format }) => ({
    uri: writeFile(
      Paths.cache,
      'ImageManipulator/a.jpg',
      JSON.stringify({ width, height, format }),
    ),
  });
  return createSharedObject({ width, height, saveAsync });
}

function createManipulatorContext(uri) {
  let scale = 1;
  return createSharedObject({
    resize: ({ width, height }) => {
      scale = width ? width / readImage(uri).width : height / readImage(uri).height;
    },
    renderAsync: async () => {
      const { width, height } = readImage(uri);
      return createImageRef(Math.round(width * scale), Math.round(height * scale));
    },
  });
}

beforeEach(() => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
  resetFileSystem();
  unreleasedObjects.clear();
  ImageManipulator.manipulate.mockImplementation(createManipulatorContext);
});

describe('importPhoto', () => {
  it('returns a path relative to the document directory', async () => {
    expect(await storage.importPhoto(writePickedImage())).toMatch(/^photos\/[\da-f-]{36}\.jpg$/);
  });

  it.each([
    [4032, 3024, 1600, 1200],
    [3024, 4032, 1200, 1600],
    [2000, 2000, 1600, 1600],
    [1600, 900, 1600, 900],
    [640, 480, 640, 480],
  ])('stores %i×%i at %i×%i', async (sourceWidth, sourceHeight, width, height) => {
    const path = await storage.importPhoto(writePickedImage(sourceWidth, sourceHeight));
    expect(readImage(storage.getUri(path))).toMatchObject({ width, height });
  });

  it('encodes a JPEG without EXIF even when no resize is needed', async () => {
    const path = await storage.importPhoto(writePickedImage(640, 480));
    expect(readImage(storage.getUri(path))).toEqual({ width: 640, height: 480, format: 'jpeg' });
  });

  it('keeps the photo when the source is deleted and the app root moves', async () => {
    const sourceUri = writePickedImage();
    const path = await storage.importPhoto(sourceUri);
    const uriBeforeMove = storage.getUri(path);
    new File(sourceUri).delete();
    await moveAppRoot();
    expect(new File(uriBeforeMove).exists).toBe(false);
    expect(new File(storage.getUri(path)).exists).toBe(true);
  });

  it('leaves no intermediate copy', async () => {
    await storage.importPhoto(writePickedImage());
    expect(listFileNames(new Directory(Paths.cache, 'ImageManipulator'))).toEqual([]);
  });

  it('releases every native image', async () => {
    await storage.importPhoto(writePickedImage());
    expect(unreleasedObjects.size).toBe(0);
  });

  it('rejects and stores nothing when the source cannot be decoded', async () => {
    const uri = writeFile(Paths.cache, 'ImagePicker/corrupt.jpg', 'corrupt');
    await expect(storage.importPhoto(uri)).rejects.toThrow();
    expect(await storage.listPaths()).toEqual([]);
  });
});

describe('listPaths', () => {
  it('returns the path of every imported photo', async () => {
    const uri = writePickedImage();
    const paths = [await storage.importPhoto(uri), await storage.importPhoto(uri)];
    expect((await storage.listPaths()).sort()).toEqual(paths.sort());
  });

  it('returns no path before the photos directory exists', async () => {
    expect(await storage.listPaths()).toEqual([]);
  });
});

describe('deletePhoto', () => {
  it('deletes the last photo and keeps the photos directory', async () => {
    await storage.deletePhoto(await storage.importPhoto(writePickedImage()));
    expect(await storage.listPaths()).toEqual([]);
    expect(new Directory(Paths.document, 'photos').exists).toBe(true);
  });

  it('succeeds when the file is missing', async () => {
    await expect(storage.deletePhoto('photos/missing.jpg')).resolves.toBeUndefined();
  });
});

describe('clearCache', () => {
  it('deletes only the copies of the picker and the manipulator', async () => {
    writePickedImage();
    writeFile(Paths.cache, 'ImageManipulator/orphan.jpg', 'jpeg');
    writeFile(Paths.cache, 'Print/report.pdf', 'pdf');
    await storage.clearCache();
    expect(listFileNames(Paths.cache)).toEqual(['report.pdf']);
  });

  it('clears both caches of the image view', async () => {
    await storage.clearCache();
    expect(Image.clearMemoryCache).toHaveBeenCalledTimes(1);
    expect(Image.clearDiskCache).toHaveBeenCalledTimes(1);
  });

  it('keeps the stored photos', async () => {
    const path = await storage.importPhoto(writePickedImage());
    await storage.clearCache();
    expect(await storage.listPaths()).toEqual([path]);
  });
});

describe('retainPhotos', () => {
  beforeEach(async () => {
    writeFile(Paths.document, 'photos/earlier.jpg', 'jpeg');
    await storage.retainPhotos();
  });

  it('keeps the files inside the photo directory', () => {
    expect(listFileNames(new Directory(Paths.document, 'photos'))).toEqual(['earlier.jpg']);
  });

  it('lists only the photos stored afterwards', async () => {
    const path = await storage.importPhoto(writePickedImage());
    expect(await storage.listPaths()).toEqual([path]);
  });
});

describe('deleteAllPhotos', () => {
  beforeEach(async () => {
    writeFile(Paths.document, 'photos/current.jpg', 'jpeg');
    writeFile(Paths.document, 'photos/retained/earlier.jpg', 'jpeg');
    await storage.deleteAllPhotos();
  });

  it('deletes the current and the retained photos', () => {
    expect(listFileNames(Paths.document)).toEqual([]);
  });

  it('keeps the directory, which carries the backup flag', () => {
    expect(new Directory(Paths.document, 'photos').exists).toBe(true);
  });
});
