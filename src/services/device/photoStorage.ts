import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';

import type { PhotoStorage } from '../photos';
import { deleteIfExists } from './deleteIfExists';

/** Never deleted or replaced: on iOS this directory carries the backup-exclusion flag. */
const PHOTO_DIRECTORY_NAME = 'photos';
/** Inside the photo directory, whose flag covers it. */
const RETAINED_DIRECTORY_NAME = 'retained';
/** Where expo-image-picker and expo-image-manipulator write, inside the cache directory. */
const CACHE_DIRECTORY_NAMES = ['ImagePicker', 'ImageManipulator'];
const MAX_SIDE_PIXELS = 1600;
const JPEG_COMPRESSION = 0.8;

function getPhotoDirectory(): Directory {
  return new Directory(Paths.document, PHOTO_DIRECTORY_NAME);
}

function getPhotoFile(path: string): File {
  return new File(Paths.document, path);
}

/** Decodes `uri` upright, with at most `MAX_SIDE_PIXELS` on its long side. */
async function renderScaledImage(uri: string): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(uri);
  try {
    const original = await context.renderAsync();
    const { width, height } = original;
    if (Math.max(width, height) <= MAX_SIDE_PIXELS) return original;
    original.release();
    context.resize(width >= height ? { width: MAX_SIDE_PIXELS } : { height: MAX_SIDE_PIXELS });
    return await context.renderAsync();
  } finally {
    // A decoded camera photo holds about 50 MB of native memory until it is released.
    context.release();
  }
}

/** Writes a JPEG to the cache. Encoding from pixels drops EXIF, including the GPS position. */
async function encodeJpeg(uri: string): Promise<File> {
  const image = await renderScaledImage(uri);
  try {
    const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_COMPRESSION });
    return new File(result.uri);
  } finally {
    image.release();
  }
}

async function importPhoto(uri: string): Promise<string> {
  const jpegFile = await encodeJpeg(uri);
  const path = `${PHOTO_DIRECTORY_NAME}/${randomUUID()}.jpg`;
  getPhotoDirectory().create({ idempotent: true });
  await jpegFile.move(getPhotoFile(path));
  return path;
}

function listEntries(): (File | Directory)[] {
  const directory = getPhotoDirectory();
  return directory.exists ? directory.list() : [];
}

function listPhotoFiles(): File[] {
  return listEntries().filter((entry) => entry instanceof File);
}

async function retainPhotos(): Promise<void> {
  const directory = new Directory(getPhotoDirectory(), RETAINED_DIRECTORY_NAME);
  for (const file of listPhotoFiles()) {
    directory.create({ idempotent: true });
    await file.move(new File(directory, file.name));
  }
}

async function clearCache(): Promise<void> {
  CACHE_DIRECTORY_NAMES.forEach((name) => deleteIfExists(new Directory(Paths.cache, name)));
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
}

export function createPhotoStorage(): PhotoStorage {
  return {
    importPhoto,
    getUri: (path) => getPhotoFile(path).uri,
    listPaths: async () => listPhotoFiles().map((file) => `${PHOTO_DIRECTORY_NAME}/${file.name}`),
    retainPhotos,
    deleteAllPhotos: async () => listEntries().forEach((entry) => entry.delete()),
    deletePhoto: async (path) => deleteIfExists(getPhotoFile(path)),
    clearCache,
  };
}
