import { expect } from './fixtures.js';
import { chooseFile, fillAndSave, getButton, getHeading } from './locators.js';

const getPhoto = (page) => page.getByRole('img', { name: 'Photo' });

/** Saves a note with a photo from the note form, which then shows the notes list. */
export async function savePhotoNote(page, text) {
  await chooseFile(page, getButton(page, 'Choose photo'), 'assets/icon.png');
  await expect(getPhoto(page)).toBeVisible();
  await fillAndSave(page, { Text: text });
  await expect(getHeading(page, 'Notes')).toBeVisible();
}

/** The decoded width of the visible photo: 0 unless the image data loaded. */
export const getPhotoWidth = (page) => getPhoto(page).evaluate((image) => image.naturalWidth);
