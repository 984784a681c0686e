import { getNotificationTexts, runNotificationPlanner } from './support/browserState.js';
import { TODAY, expect, test } from './support/fixtures.js';
import {
  clickButton,
  clickDialogButton,
  fillAndSave,
  getCard,
  getCheckbox,
  getField,
  getRadio,
  getTab,
} from './support/locators.js';

for (const [year, expectedDate] of [
  [2027, 'Sun, Feb 28'],
  [2028, 'Tue, Feb 29'],
]) {
  test(`Acceptance 2: a monthly reminder from 31 January ${year} next occurs on ${expectedDate}`, async ({
    openApp,
  }) => {
    const page = await openApp('/reminder', { startTime: `${year}-01-31T12:00:00-08:00` });
    await clickButton(page, 'Add reminder');
    await getRadio(page, 'Monthly').click();
    await fillAndSave(page, {
      Title: 'Rent',
      Date: `${year}-01-31`,
      Time: '09:00',
      'Day of the month': '31',
    });
    await expect(getCard(page, 'Rent')).toContainText(`Next: ${expectedDate}, 9:00 AM`);
  });
}

test('Acceptance 3: a daily reminder notifies, and lists tomorrow once it is done', async ({
  openApp,
}) => {
  const page = await openApp('/');
  await clickButton(page, 'Add');
  await clickDialogButton(page, 'New reminder');
  await getRadio(page, 'Daily').click();
  await fillAndSave(page, { Title: 'Vitamin D', Time: '08:02' });
  await expect(getCard(page, 'Vitamin D')).toBeVisible();
  await runNotificationPlanner(page);
  await page.clock.fastForward('02:00');
  await expect
    .poll(() => getNotificationTexts(page))
    .toEqual([expect.stringMatching(/^Vitamin D: Due at 8:02/)]);

  await getCheckbox(page, /^Vitamin D/).click();
  await getTab(page, 'More').click();
  await getCard(page, 'Reminders').click();
  await expect(getCard(page, 'Vitamin D')).toContainText('Next: Tomorrow, 8:02 AM');
});

test('a weekly reminder starts with the weekday of its first date', async ({ openApp }) => {
  const page = await openApp('/reminder/form');
  await getRadio(page, 'Weekly').click();
  await getCheckbox(page, 'Thursday').click();
  await fillAndSave(page, { Title: 'Bins' });
  await expect(getCard(page, 'Bins')).toContainText('Every Mon, Thu');
});

test('an end date before the first occurrence is rejected', async ({ openApp }) => {
  const page = await openApp('/reminder/form');
  await getRadio(page, 'Daily').click();
  await fillAndSave(page, { Title: 'Antibiotics', 'End date': '2027-05-09' });
  await expect(getField(page, 'End date')).toHaveAccessibleDescription(/ends before the first/);
});

test('without notification permission, Today shows a banner and still lists the reminder', async ({
  openApp,
}) => {
  const page = await openApp('/', {
    permissions: [],
    household: { reminders: [{ title: 'Dentist', start: `${TODAY}T14:30` }] },
  });
  await expect(page.getByRole('alert')).toContainText('Notifications are off');
  await expect(getCard(page, 'Dentist')).toBeVisible();
});
