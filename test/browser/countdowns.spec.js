import {
  getNotificationTexts,
  getStoredRecords,
  runNotificationPlanner,
} from './support/browserState.js';
import { TODAY, expect, test } from './support/fixtures.js';
import {
  clickButton,
  clickDialogButton,
  fillAndSave,
  fillFields,
  getButton,
  getCard,
  getField,
  getHeading,
  getRadio,
  getTab,
} from './support/locators.js';

const TRIP = { title: 'Lisbon', date: '2027-05-22', category: 'trip' };
const BIRTHDAY = { title: 'Zoë', date: '1990-05-10', category: 'birthday', repeatYearly: true };

test('Acceptance 1: a countdown for 22 May shows D-12, then D-Day once set to 10 May', async ({
  openApp,
}) => {
  const page = await openApp('/', { household: { settings: [] } });
  await clickButton(page, 'Get started');
  await getTab(page, 'Countdowns').click();
  await clickButton(page, 'Add countdown');
  await fillAndSave(page, { Title: 'Lisbon', Date: '2027-05-22' });
  await expect(getCard(page, 'Lisbon, in 12 days')).toContainText('D-12');

  await getCard(page, 'Lisbon').click();
  await fillAndSave(page, { Date: '2027-05-10' });
  await expect(getCard(page, 'Lisbon')).toContainText('D-Day');
});

test('labels change at midnight while the screen is open', async ({ openApp }) => {
  const page = await openApp('/countdowns', {
    household: { countdowns: [TRIP, BIRTHDAY] },
    startTime: '2027-05-10T23:55:00-07:00',
  });
  await expect(getCard(page, 'Zoë')).toContainText('D-Day');
  await page.clock.fastForward('05:00');
  await expect(getCard(page, 'Lisbon')).toContainText('D-11');
  await expect(getCard(page, 'Zoë')).toContainText(/Turns 38.*D-365/);
});

test('choosing Birthday turns the yearly repeat on and previews the age', async ({ openApp }) => {
  const page = await openApp('/countdown/form');
  await fillFields(page, { Title: 'Ruth', Date: '1958-05-14' });
  await getRadio(page, 'Birthday').click();
  await expect(page.getByRole('switch', { name: 'Repeat every year' })).toBeChecked();
  await expect(page.getByLabel(/^Preview/)).toContainText(/Turns 69.*D-4/);
});

test('a double tap on Save stores one record', async ({ openApp }) => {
  const page = await openApp('/countdown/form');
  await fillFields(page, { Title: 'Lisbon', Date: '2027-05-22' });
  await getButton(page, 'Save').dblclick();
  await expect(page.getByRole('tablist')).toBeVisible();
  expect(await getStoredRecords(page, 'countdowns')).toHaveLength(1);
});

test('a countdown can be added while offline', async ({ openApp }) => {
  const page = await openApp('/countdowns');
  await expect(getHeading(page, 'No countdowns yet')).toBeVisible();
  await page.context().setOffline(true);
  await clickButton(page, 'Add countdown');
  await fillAndSave(page, { Title: 'Lisbon', Date: TODAY });
  await getCard(page, 'Lisbon').click();
  await expect(getField(page, 'Date')).toHaveValue(TODAY);
});

test('a blank title gets an error under its field', async ({ openApp }) => {
  const page = await openApp('/countdown/form');
  await fillAndSave(page, { Title: '   ', Date: '2027-05-22' });
  await expect(getField(page, 'Title')).toHaveAccessibleDescription('Fill this in.');
});

test('leaving a changed form asks first, and "Keep editing" keeps the values', async ({
  openApp,
}) => {
  const page = await openApp('/countdowns');
  await clickButton(page, 'Add countdown');
  await fillFields(page, { Title: 'Lisbon' });
  await clickButton(page, 'Back');
  await clickDialogButton(page, 'Keep editing');
  await expect(getField(page, 'Title')).toHaveValue('Lisbon');
});

test('a countdown is deleted after confirmation', async ({ openApp }) => {
  const page = await openApp('/countdowns', { household: { countdowns: [TRIP] } });
  await getCard(page, 'Lisbon').click();
  await clickButton(page, 'Delete');
  await clickDialogButton(page, 'Delete');
  await expect(getHeading(page, 'No countdowns yet')).toBeVisible();
});

test('search ignores case and accents', async ({ openApp }) => {
  const page = await openApp('/countdowns', { household: { countdowns: [TRIP, BIRTHDAY] } });
  await fillFields(page, { 'Search countdowns': ' ZOE ' });
  await expect(getCard(page, 'Lisbon')).toBeHidden();
  await expect(getCard(page, 'Zoë')).toBeVisible();
});

test('search lists the matches below the visible rows too', async ({ openApp }) => {
  const countdowns = Array.from({ length: 12 }, (_, index) => ({
    ...TRIP,
    title: `Lisbon ${index + 1}`,
  }));
  const page = await openApp('/countdowns', { household: { countdowns } });
  await fillFields(page, { 'Search countdowns': 'Lisbon' });
  await expect(getCard(page, 'Lisbon')).toHaveCount(12);
});

test('a card glows on D-Day', async ({ openApp }) => {
  const page = await openApp('/countdowns', {
    household: { countdowns: [{ ...TRIP, date: TODAY }] },
  });
  await expect(getCard(page, 'Lisbon').getByTestId('card-glow')).toBeAttached();
});

test('a category chip filters the list', async ({ openApp }) => {
  const page = await openApp('/countdowns', { household: { countdowns: [TRIP, BIRTHDAY] } });
  await getRadio(page, 'Trip').click();
  await expect(getCard(page, 'Zoë')).toBeHidden();
  await expect(getCard(page, 'Lisbon')).toBeVisible();
});

test.describe('with a reminder 12 days before', () => {
  async function openAtReminderTime(openApp) {
    const page = await openApp('/countdowns', {
      household: { countdowns: [{ ...TRIP, remindDaysBefore: 12 }] },
    });
    await expect(getCard(page, 'Lisbon')).toBeVisible();
    await runNotificationPlanner(page);
    await page.clock.fastForward('01:00:00');
    return page;
  }

  test('a notification with the D-label arrives at 09:00', async ({ openApp }) => {
    const page = await openAtReminderTime(openApp);
    await expect.poll(() => getNotificationTexts(page)).toEqual(['Lisbon: D-12 · Sat, May 22']);
  });

  test('clicking the notification opens the countdown', async ({ openApp }) => {
    const page = await openAtReminderTime(openApp);
    await expect.poll(() => getNotificationTexts(page)).toHaveLength(1);
    await page.evaluate(() => globalThis.notificationLog[0].dispatchEvent(new Event('click')));
    await expect(getField(page, 'Title')).toHaveValue('Lisbon');
  });
});
