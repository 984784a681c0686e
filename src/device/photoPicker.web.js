/** A photo from the browser's file dialog or camera, as a scaled-down JPEG's data URL. */
import { Refusal } from '../utils/refusal';
import { chooseBrowserFile } from './chooseBrowserFile';
import { JPEG_QUALITY, scaledDown } from './photoSize';

async function shrink(file) {
  const original = await createImageBitmap(file);
  const canvas = Object.assign(document.createElement('canvas'), scaledDown(original));
  const context = canvas.getContext('2d');
  // A JPEG would turn what is transparent black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(original, 0, 0, canvas.width, canvas.height);
  return canvas.toDataURL('image/jpeg', JPEG_QUALITY);
}

export async function pickPhoto(source) {
  const file = await chooseBrowserFile({
    accept: 'image/*',
    ...(source === 'camera' && { capture: 'environment' }),
  });
  if (!file) return null;
  return shrink(file).catch((cause) => {
    throw new Refusal('notes.photoUnreadable', { cause });
  });
}

// A page stays open behind its file dialog, so no photo is ever left waiting.
export const getPendingPhoto = async () => null;
