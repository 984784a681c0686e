import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { pendingPhoto, pickPhoto } from '../../src/device/photoPicker';
import { photos } from '../../src/device/photos';
import { PERMISSION_DENIED, nativeState } from '../support/phone/nativeModules';

const JPEG_BASE64 = '/9j/4AAQSkZJRg==';

describe('photo storage', () => {
  const readPhotos = (...names) => Promise.all(names.map(photos.readBase64));

  beforeEach(async () => {
    await photos.writeBase64('a.jpg', JPEG_BASE64);
    await photos.writeBase64('b.jpg', JPEG_BASE64);
  });

  test('keep copies a photo out of the cache directory', async () => {
    const cached = new File(Paths.cache, 'picked.jpg');
    cached.write(JPEG_BASE64, { encoding: 'base64' });
    const name = await photos.keep(cached.uri);
    cached.delete();
    expect(await photos.readBase64(name)).toBe(JPEG_BASE64);
  });

  test('uriOf resolves a name against the document directory', async () => {
    expect(await photos.uriOf('a.jpg')).toBe(`${Paths.document.uri}photos/a.jpg`);
  });

  test('remove deletes one photo', async () => {
    await photos.remove('a.jpg');
    expect(await readPhotos('a.jpg', 'b.jpg')).toEqual([null, JPEG_BASE64]);
  });

  test('remove ignores a missing photo', async () => {
    await expect(photos.remove('missing.jpg')).resolves.toBeUndefined();
  });

  test('clear deletes every photo', async () => {
    await photos.clear();
    expect(await readPhotos('a.jpg', 'b.jpg')).toEqual([null, null]);
  });
});

describe('photo picker', () => {
  // In these mocks a URI encodes the image's size and format, for example "4000x3000.heic".
  function createImage({ width, height }) {
    const saveAsync = async ({ format }) => ({ uri: `${width}x${height}.${format}` });
    return { width, height, saveAsync };
  }

  async function decodeImage(uri) {
    const [, width, height] = uri.match(/^(\d+)x(\d+)/).map(Number);
    return createImage({ width, height });
  }

  ImageManipulator.manipulate = (source) => ({
    renderAsync: () => decodeImage(source),
    resize: (size) => ({ renderAsync: async () => createImage(size) }),
  });

  const createPickerResult = (uri) => ({ canceled: false, assets: [{ uri }] });

  test.each([
    ['camera', '4000x3000.heic', '1600x1200.jpeg'],
    ['library', '1080x2400.png', '720x1600.jpeg'],
    ['library', '640x480.png', '640x480.jpeg'],
  ])('from the %s, %s is converted to %s', async (source, uri, expected) => {
    nativeState.pickerResult = createPickerResult(uri);
    expect(await pickPhoto(source)).toBe(expected);
  });

  test('returns null when cancelled', async () => {
    expect(await pickPhoto('camera')).toBeNull();
  });

  test('rejects when the camera permission is denied', async () => {
    nativeState.cameraPermission = PERMISSION_DENIED;
    await expect(pickPhoto('camera')).rejects.toMatchObject({ code: 'notes.photoDenied' });
  });

  test('rejects when Android 9 denies the storage permission that the camera needs', async () => {
    nativeState.cameraError = Object.assign(new Error(), { code: 'ERR_USER_REJECTED_PERMISSIONS' });
    await expect(pickPhoto('camera')).rejects.toMatchObject({ code: 'notes.photoDenied' });
  });

  test('opens the library without the camera permission', async () => {
    nativeState.cameraPermission = PERMISSION_DENIED;
    nativeState.pickerResult = createPickerResult('640x480.png');
    expect(await pickPhoto('library')).toBe('640x480.jpeg');
  });

  test('rejects an image that cannot be decoded', async () => {
    nativeState.pickerResult = createPickerResult('corrupt');
    await expect(pickPhoto('library')).rejects.toMatchObject({ code: 'notes.photoUnreadable' });
  });

  test('recovers a photo taken while Android destroyed the activity', async () => {
    nativeState.pendingPickerResult = createPickerResult('3000x4000.jpeg');
    expect(await pendingPhoto()).toBe('1200x1600.jpeg');
  });
});
