/** A photo from the camera or the library, as a scaled-down JPEG in the cache. */
import { File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { Refusal } from '../utils/refusal';
import { getPickedPhotoDirectory } from './photos';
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

/** Replaces the picker's cached copy at `sourceUri` with a scaled JPEG, and returns its URI. */
async function convertToScaledJpeg(sourceUri) {
  // Decode to get the size: the picker's width and height can be 0 or ignore EXIF rotation.
  const original = await ImageManipulator.manipulate(sourceUri).renderAsync();
  const context = ImageManipulator.manipulate(original).resize(scaledDown(original));
  const scaled = await context.renderAsync();
  const { uri } = await scaled.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });

  const file = new File(uri);
  await file.move(getPickedPhotoDirectory());
  // For an unknown MIME type, Android returns the user's original instead of a copy.
  if (sourceUri.startsWith(Paths.cache.uri)) new File(sourceUri).delete();
  return file.uri;
}

async function processPickerResult(result) {
  if (!result?.assets) return null;
  try {
    return await convertToScaledJpeg(result.assets[0].uri);
  } catch (cause) {
    throw new Refusal('notes.photoUnreadable', { cause });
  }
}

/** `source` is "camera" or "library", whose picker needs no permission. Null when cancelled. */
export const pickPhoto = async (source) =>
  processPickerResult(
    await (source === 'camera' ? takePhoto() : ImagePicker.launchImageLibraryAsync()),
  );

/** The photo that was being picked when Android closed the app to free memory, or null. */
export const getPendingPhoto = async () =>
  processPickerResult(await ImagePicker.getPendingResultAsync());
