/** A photo from the camera or the library, as a scaled-down JPEG in the cache. */
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { Refusal } from '../utils/refusal';
import { JPEG_QUALITY, scaledDown } from './photoSize';

async function takePhoto() {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) throw new Refusal('notes.photoDenied');
  try {
    return await ImagePicker.launchCameraAsync();
  } catch (cause) {
    // On Android 9 and earlier, launching the camera also requests WRITE_EXTERNAL_STORAGE.
    if (cause.code !== 'ERR_USER_REJECTED_PERMISSIONS') throw cause;
    throw new Refusal('notes.photoDenied', { cause });
  }
}

async function shrink(uri) {
  // Measured once decoded: the picker's own figures can be zero, or from before rotation.
  const original = await ImageManipulator.manipulate(uri).renderAsync();
  const resizing = ImageManipulator.manipulate(original).resize(scaledDown(original));
  const small = await resizing.renderAsync();
  const saved = await small.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  return saved.uri;
}

async function photoFrom(result) {
  if (!result?.assets) return null;
  try {
    return await shrink(result.assets[0].uri);
  } catch (cause) {
    throw new Refusal('notes.photoUnreadable', { cause });
  }
}

/** `source` is "camera" or "library", whose picker needs no permission. Null when cancelled. */
export const pickPhoto = async (source) =>
  photoFrom(await (source === 'camera' ? takePhoto() : ImagePicker.launchImageLibraryAsync()));

/** The photo that was being picked when Android closed the app to free memory, or null. */
export const pendingPhoto = async () => photoFrom(await ImagePicker.getPendingResultAsync());
