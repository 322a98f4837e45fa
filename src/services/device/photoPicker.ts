import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerResult,
} from 'expo-image-picker';

import type { PhotoPicker, PickResult } from '../photos';
import { getErrorCode } from './errorCode';

/** On Android 7–9, `launchCameraAsync` asks for the storage permission and rejects if denied. */
const PERMISSION_DENIED_CODE = 'ERR_USER_REJECTED_PERMISSIONS';

function toPickResult(result: ImagePickerResult): PickResult {
  return result.canceled
    ? { status: 'cancelled' }
    : { status: 'picked', uris: result.assets.map((asset) => asset.uri) };
}

async function takePhoto(): Promise<PickResult> {
  const permission = await requestCameraPermissionsAsync();
  if (!permission.granted) return { status: 'denied' };
  try {
    return toPickResult(await launchCameraAsync({ mediaTypes: 'images' }));
  } catch (error) {
    if (getErrorCode(error) === PERMISSION_DENIED_CODE) return { status: 'denied' };
    throw error;
  }
}

/** The system picker runs outside the app, so it needs no permission. */
async function selectLibraryPhotos(selectionLimit: number): Promise<PickResult> {
  const result = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: selectionLimit > 1,
    orderedSelection: true,
    selectionLimit,
  });
  return toPickResult(result);
}

export function createPhotoPicker(): PhotoPicker {
  return {
    pickPhotos: (source, selectionLimit) =>
      source === 'camera' ? takePhoto() : selectLibraryPhotos(selectionLimit),
  };
}
