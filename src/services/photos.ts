export type PhotoSource = 'camera' | 'library';

export type PickResult =
  { status: 'picked'; uris: string[] } | { status: 'cancelled' } | { status: 'denied' };

export interface PhotoPicker {
  /** Some Android pickers ignore `selectionLimit`, so the result can contain more URIs. */
  pickPhotos(source: PhotoSource, selectionLimit: number): Promise<PickResult>;
}

/** Paths are relative to the document directory, whose absolute path changes with iOS updates. */
export interface PhotoStorage {
  /** Stores `uri` as a JPEG of at most 1,600 px without EXIF, and resolves to its path. */
  importPhoto(uri: string): Promise<string>;
  getUri(path: string): string;
  /** Omits the retained photos. */
  listPaths(): Promise<string[]>;
  /** Sets the stored photos aside, where only `deleteAllPhotos` deletes them. */
  retainPhotos(): Promise<void>;
  deleteAllPhotos(): Promise<void>;
  /** Succeeds when the file is already missing. */
  deletePhoto(path: string): Promise<void>;
  /** Deletes the copies that the picker, the image manipulator and the image view keep. */
  clearCache(): Promise<void>;
}
