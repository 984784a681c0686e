import { expect, test } from './support/fixtures.js';
import { clickButton, fillAndSave, getCard, getField, getHeading } from './support/locators.js';

/** Runs in the page: writes until localStorage rejects even a one-character value. */
function exhaustStorageQuota() {
  for (let valueLength = 2 ** 22; valueLength >= 1; valueLength /= 2) {
    try {
      localStorage.setItem(`padding-${valueLength}`, 'x'.repeat(valueLength));
    } catch {
      // The value exceeds the remaining quota; the next one is half its length.
    }
  }
}

const CORRUPT_KEY = 'hearthday:countdowns:corrupt';
const CORRUPT_JSON = '{"version":1,"rec';

async function openWithCorruptRecord(openApp) {
  const page = await openApp('/countdowns', {
    household: { countdowns: [{ title: 'Lisbon', date: '2027-05-22' }] },
  });
  await page.evaluate(
    ([key, json]) => localStorage.setItem(key, json),
    [CORRUPT_KEY, CORRUPT_JSON],
  );
  await page.reload();
  return page;
}

test('a saved record survives a reload', async ({ openApp }) => {
  const page = await openApp('/countdown/form');
  await fillAndSave(page, { Title: '할머니 <b>생신</b>', Date: '2027-05-22' });
  await expect(getHeading(page, 'Countdowns')).toBeVisible();
  await page.reload();
  await expect(getCard(page, '할머니 <b>생신</b>')).toContainText('D-12');
});

test('a save into full storage shows the error and keeps the form values', async ({ openApp }) => {
  const page = await openApp('/countdown/form');
  await page.evaluate(exhaustStorageQuota);
  await fillAndSave(page, { Title: 'Lisbon', Date: '2027-05-22' });
  await expect(page.getByRole('alert')).toContainText('storage may be full');
  await expect(getField(page, 'Title')).toHaveValue('Lisbon');
});

test('a corrupt record is reported and the other records load', async ({ openApp }) => {
  const page = await openWithCorruptRecord(openApp);
  await expect(page.getByRole('alert')).toContainText('1 record couldn’t be read');
  await expect(getCard(page, 'Lisbon')).toBeVisible();
});

test('a corrupt record stays in storage after its banner is dismissed', async ({ openApp }) => {
  const page = await openWithCorruptRecord(openApp);
  await clickButton(page, 'Dismiss');
  await expect(page.getByRole('alert')).toBeHidden();
  expect(await page.evaluate((key) => localStorage.getItem(key), CORRUPT_KEY)).toBe(CORRUPT_JSON);
});

test('a record saved in one tab appears in another', async ({ openApp }) => {
  const listPage = await openApp('/countdowns');
  const formPage = await listPage.context().newPage();
  await formPage.goto('/countdown/form');
  await fillAndSave(formPage, { Title: 'Lisbon', Date: '2027-05-22' });
  await expect(getCard(listPage, 'Lisbon')).toBeVisible();
});
