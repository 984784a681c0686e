import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { newId } from '../../src/device/newId';
import { getPendingPhoto, pickPhoto } from '../../src/device/photoPicker';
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
  // In these mocks a file's content is the image's size and format, such as "4000x3000 heic".
  function writeCacheFile(content) {
    const file = new File(Paths.cache, newId());
    file.write(content);
    return file.uri;
  }

  function createImage({ width, height }) {
    const saveAsync = async ({ format }) => ({
      uri: writeCacheFile(`${width}x${height} ${format}`),
    });
    return { width, height, saveAsync };
  }

  const readImage = (uri) => new File(uri).textSync();

  async function decodeImage(uri) {
    const [, width, height] = readImage(uri)
      .match(/^(\d+)x(\d+)/)
      .map(Number);
    return createImage({ width, height });
  }

  ImageManipulator.manipulate = (source) => ({
    renderAsync: () => decodeImage(source),
    resize: (size) => ({ renderAsync: async () => createImage(size) }),
  });

  const createPickerResult = (content) => ({
    canceled: false,
    assets: [{ uri: writeCacheFile(content) }],
  });

  test.each([
    ['camera', '4000x3000 heic', '1600x1200 jpeg'],
    ['library', '1080x2400 png', '720x1600 jpeg'],
    ['library', '640x480 png', '640x480 jpeg'],
  ])('from the %s, %s is converted to %s', async (source, content, expected) => {
    nativeState.pickerResult = createPickerResult(content);
    expect(readImage(await pickPhoto(source))).toBe(expected);
  });

  test('deletes the full-size copy', async () => {
    nativeState.pickerResult = createPickerResult('640x480 png');
    await pickPhoto('library');
    expect(new File(nativeState.pickerResult.assets[0].uri).exists).toBe(false);
  });

  test('does not delete a source outside the cache', async () => {
    const original = new File(Paths.document, 'original');
    original.write('640x480 png');
    nativeState.pickerResult = { canceled: false, assets: [{ uri: original.uri }] };
    await pickPhoto('library');
    expect(original.exists).toBe(true);
  });

  test('photos.clear deletes a picked photo', async () => {
    nativeState.pickerResult = createPickerResult('640x480 png');
    const uri = await pickPhoto('library');
    await photos.clear();
    expect(new File(uri).exists).toBe(false);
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
    nativeState.pickerResult = createPickerResult('640x480 png');
    expect(await pickPhoto('library')).not.toBeNull();
  });

  test('rejects an image that cannot be decoded', async () => {
    nativeState.pickerResult = createPickerResult('corrupt');
    await expect(pickPhoto('library')).rejects.toMatchObject({ code: 'notes.photoUnreadable' });
  });

  test('recovers a photo taken while Android destroyed the activity', async () => {
    nativeState.pendingPickerResult = createPickerResult('3000x4000 jpeg');
    expect(readImage(await getPendingPhoto())).toBe('1200x1600 jpeg');
  });
});
