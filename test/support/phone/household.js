import { buildSampleHousehold } from '../../../dev/sampleHousehold';
import { device } from '../../../src/device';

export const PHOTO_BASE64 = '/9j/4AAQSkZJRg==';

/** Stores the sample household, which has every kind of item, and adds a photo to a note. */
export async function seedHousehold({ records, time }) {
  const household = buildSampleHousehold(time.getState().today, device.newId);
  const photoPath = `${device.newId()}.jpg`;
  await device.photos.writeBase64(photoPath, PHOTO_BASE64);
  household.notes[0].photoPath = photoPath;
  await records.change(() => ({ put: household }));
}
