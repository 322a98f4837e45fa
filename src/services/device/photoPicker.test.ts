import * as imagePicker from 'expo-image-picker';

import { createPhotoPicker } from './photoPicker';

jest.mock('expo-image-picker');

const URIS = ['file:///cache/ImagePicker/a.heic', 'file:///cache/ImagePicker/b.jpeg'];
const PICKED_RESULT = { canceled: false, assets: URIS.map((uri) => ({ uri })) };
const CANCELLED_RESULT = { canceled: true, assets: null };
const picker = createPhotoPicker();

beforeEach(() => {
  jest.resetAllMocks();
  imagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  imagePicker.launchImageLibraryAsync.mockResolvedValue(PICKED_RESULT);
});

describe('camera', () => {
  it('returns the URI of the photo', async () => {
    imagePicker.launchCameraAsync.mockResolvedValue({
      canceled: false,
      assets: [{ uri: URIS[0] }],
    });
    expect(await picker.pickPhotos('camera', 1)).toEqual({ status: 'picked', uris: [URIS[0]] });
  });

  it('reports a cancellation', async () => {
    imagePicker.launchCameraAsync.mockResolvedValue(CANCELLED_RESULT);
    expect(await picker.pickPhotos('camera', 1)).toEqual({ status: 'cancelled' });
  });

  it('reports a denied camera permission without opening the camera', async () => {
    imagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
    expect(await picker.pickPhotos('camera', 1)).toEqual({ status: 'denied' });
    expect(imagePicker.launchCameraAsync).not.toHaveBeenCalled();
  });

  it('reports a denied storage permission', async () => {
    imagePicker.launchCameraAsync.mockRejectedValue({ code: 'ERR_USER_REJECTED_PERMISSIONS' });
    expect(await picker.pickPhotos('camera', 1)).toEqual({ status: 'denied' });
  });

  it('rejects when the device has no camera app', async () => {
    const error = { code: 'ERR_MISSING_ACTIVITY_TO_HANDLE_INTENT' };
    imagePicker.launchCameraAsync.mockRejectedValue(error);
    await expect(picker.pickPhotos('camera', 1)).rejects.toBe(error);
  });
});

describe('library', () => {
  it('returns the URIs in selection order', async () => {
    expect(await picker.pickPhotos('library', 10)).toEqual({ status: 'picked', uris: URIS });
  });

  it.each([
    [1, false],
    [9, true],
  ])('passes selectionLimit %i with allowsMultipleSelection %s', async (limit, isMultiple) => {
    await picker.pickPhotos('library', limit);
    expect(imagePicker.launchImageLibraryAsync).toHaveBeenCalledWith(
      expect.objectContaining({ selectionLimit: limit, allowsMultipleSelection: isMultiple }),
    );
  });

  it('requests no permission', async () => {
    await picker.pickPhotos('library', 1);
    expect(imagePicker.requestMediaLibraryPermissionsAsync).not.toHaveBeenCalled();
    expect(imagePicker.requestCameraPermissionsAsync).not.toHaveBeenCalled();
  });

  it('reports a cancellation', async () => {
    imagePicker.launchImageLibraryAsync.mockResolvedValue(CANCELLED_RESULT);
    expect(await picker.pickPhotos('library', 1)).toEqual({ status: 'cancelled' });
  });

  it('rejects when the selection cannot be read', async () => {
    const error = { code: 'ERR_FAILED_TO_PICK_MEDIA' };
    imagePicker.launchImageLibraryAsync.mockRejectedValue(error);
    await expect(picker.pickPhotos('library', 1)).rejects.toBe(error);
  });
});
