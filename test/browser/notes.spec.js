import { countStoredPhotos, getStoredRecords } from './support/browserState.js';
import { TODAY, expect, test } from './support/fixtures.js';
import {
  chooseFile,
  clickButton,
  clickDialogButton,
  fillAndSave,
  getButton,
  getCard,
  getCheckbox,
  getText,
} from './support/locators.js';
import { getPhotoWidth, savePhotoNote } from './support/notes.js';

test('a photo survives a reload', async ({ openApp }) => {
  const page = await openApp('/note/form');
  await savePhotoNote(page, 'Trip form');
  await page.reload();
  await expect.poll(() => getPhotoWidth(page)).toBeGreaterThan(0);
});

test('deleting a note deletes its photo', async ({ openApp }) => {
  const page = await openApp('/note/form');
  await savePhotoNote(page, 'Trip form');
  expect(await countStoredPhotos(page)).toBe(1);
  await getText(page, 'Trip form').click();
  await clickButton(page, 'Delete');
  await clickDialogButton(page, 'Delete');
  await expect.poll(() => countStoredPhotos(page)).toBe(0);
});

test('a file that is not an image gets an error', async ({ openApp }) => {
  const page = await openApp('/note/form');
  const textFile = { name: 'scan.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('plain text') };
  await chooseFile(page, getButton(page, 'Choose photo'), textFile);
  await expect(page.getByRole('alert')).toContainText('That photo can’t be read');
});

test('ticking a checklist line on the card stores it', async ({ openApp }) => {
  const note = { text: 'Swim bag', checklist: [{ text: 'Towel' }, { text: 'Goggles' }] };
  const page = await openApp('/note', { household: { notes: [note] } });
  await getCheckbox(page, 'Goggles').click();
  await expect
    .poll(() => getStoredRecords(page, 'notes'))
    .toMatchObject([{ checklist: [{ done: false }, { done: true }] }]);
});

test('notes are visible in the single-column layout', async ({ openApp }) => {
  const page = await openApp('/note', {
    household: { notes: [{ text: 'Shoe sizes' }] },
    viewport: { width: 260, height: 600 },
  });
  await expect(getText(page, 'Shoe sizes')).toBeInViewport({ ratio: 1 });
});

test('a note with a reminder for today is listed on Today', async ({ openApp }) => {
  const page = await openApp('/');
  await clickButton(page, 'Add');
  await clickDialogButton(page, 'New note');
  await fillAndSave(page, {
    Text: 'Call the school',
    'Reminder date': TODAY,
    'Reminder time': '11:00',
  });
  await expect(getCard(page, 'Call the school')).toContainText('11:00 AM');
});
