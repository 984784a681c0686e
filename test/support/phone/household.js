import { buildSampleHousehold } from '../../../dev/sampleHousehold';
import { device } from '../../../src/device';

/** Stores the sample household, which has every kind of item, and adds a photo to a note. */
export async function seedHousehold({ records, time }) {
  const household = buildSampleHousehold(time.getState().today, device.newId);
  const photoPath = `${device.newId()}.jpg`;
  await device.photos.writeBase64(photoPath, '/9j/4AAQSkZJRg==');
  household.notes[0].photoPath = photoPath;
  await records.change(() => ({ put: household }));
}
