import {
  countStoredPhotos,
  getNotificationTexts,
  getStoredRecords,
} from './support/browserState.js';
import { expect, test } from './support/fixtures.js';
import { createSampleHousehold } from './support/households.js';
import {
  chooseFile,
  clickButton,
  clickDialogButton,
  fillFields,
  getCard,
  getHeading,
  getTab,
  getText,
} from './support/locators.js';
import { getPhotoWidth, savePhotoNote } from './support/notes.js';

const ITEM_KINDS = [
  'countdowns',
  'reminders',
  'timetables',
  'slots',
  'vehicles',
  'serviceItems',
  'gifts',
  'routines',
  'notes',
];

async function getStoredItems(page) {
  const recordsByKind = await Promise.all(ITEM_KINDS.map((kind) => getStoredRecords(page, kind)));
  return recordsByKind.flat().sort((a, b) => a.id.localeCompare(b.id));
}

async function exportBackup(page) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getCard(page, 'Export as JSON').click(),
  ]);
  return download.path();
}

async function deleteAllData(page) {
  await clickButton(page, 'Delete all data');
  await clickDialogButton(page, 'Delete all data');
  await expect(getHeading(page, 'Welcome to Hearthday')).toBeVisible();
}

/** Opens Settings with the sample household plus one photo note. */
async function openSettingsWithData(openApp) {
  const page = await openApp('/note/form', { household: createSampleHousehold() });
  await savePhotoNote(page, 'Trip form');
  await page.goto('/settings');
  return page;
}

test('"Delete all data" removes every record and photo', async ({ openApp }) => {
  const page = await openSettingsWithData(openApp);
  await deleteAllData(page);
  expect(await getStoredItems(page)).toEqual([]);
  await expect.poll(() => countStoredPhotos(page)).toBe(0);
});

test('export, delete all data and restore returns every record and photo', async ({ openApp }) => {
  const page = await openSettingsWithData(openApp);
  const expectedItems = await getStoredItems(page);
  const backupPath = await exportBackup(page);
  await deleteAllData(page);

  await clickButton(page, 'Get started');
  await getTab(page, 'More').click();
  await getCard(page, 'Settings').click();
  await chooseFile(page, getCard(page, 'Restore a backup'), backupPath);
  await expect(getText(page, `${expectedItems.length} records restored.`)).toBeVisible();
  expect(await getStoredItems(page)).toMatchObject(expectedItems);
  await page.goto('/note');
  await expect.poll(() => getPhotoWidth(page)).toBeGreaterThan(0);
});

test('restoring a file from another app names the cause', async ({ openApp }) => {
  const page = await openApp('/settings');
  const foreignFile = {
    name: 'other.json',
    mimeType: 'application/json',
    buffer: Buffer.from('{"app":"other"}'),
  };
  await chooseFile(page, getCard(page, 'Restore a backup'), foreignFile);
  await expect(getText(page, 'This file isn’t a Hearthday backup')).toBeVisible();
});

test('the notification test shows a notification', async ({ openApp }) => {
  const page = await openApp('/settings');
  await clickButton(page, 'Send a test notification');
  await expect
    .poll(() => getNotificationTexts(page))
    .toEqual([expect.stringContaining('Notifications are working')]);
});

test('the countdown reminder time is stored when it changes', async ({ openApp }) => {
  const page = await openApp('/settings');
  await fillFields(page, { 'Countdown reminders arrive at': '07:30' });
  await expect
    .poll(() => getStoredRecords(page, 'settings'))
    .toMatchObject([{ countdownTime: '07:30' }]);
});
