import { AxeBuilder } from '@axe-core/playwright';
import { createSampleHousehold } from './support/households.js';
import { clickButton, clickDialogButton, getButton } from './support/locators.js';
import { editPianoSlot, expect, test } from './support/sharing.js';

/** Runs axe in the light and the dark theme. Returns one line per violating element. */
async function findViolations(page) {
  await expect(page.getByRole('heading').first()).toBeVisible();
  const descriptions = [];
  for (const colorScheme of ['light', 'dark']) {
    await page.emulateMedia({ colorScheme });
    const { violations } = await new AxeBuilder({ page }).analyze();
    for (const { id, nodes } of violations) {
      descriptions.push(...nodes.map((node) => `${colorScheme} ${id}: ${node.html}`));
    }
  }
  return descriptions;
}

const LIST_PATHS = [
  '/',
  '/countdowns',
  '/timetable',
  '/reminder',
  '/routine',
  '/car',
  '/gift',
  '/note',
];

const OTHER_PATHS = [
  '/more',
  '/settings',
  '/sign-in',
  '/invite/accept',
  '/no/such/page',
  '/countdown/form',
  '/reminder/form',
  '/routine/form',
  '/gift/form',
  '/note/form',
  '/car/form',
  '/car/vehicle?id=:vehicleId',
  '/car/odometer?vehicleId=:vehicleId',
  '/car/log?vehicleId=:vehicleId',
  '/car/item?vehicleId=:vehicleId',
  '/timetable/form',
  '/timetable/slot?id=:timetableId',
  '/timetable/day?id=:timetableId&weekday=1',
];

for (const pathTemplate of [...LIST_PATHS, ...OTHER_PATHS]) {
  test(`axe finds no violation on ${pathTemplate} with records`, async ({ openApp, server }) => {
    const household = createSampleHousehold();
    const path = pathTemplate
      .replace(':vehicleId', household.vehicles[0].id)
      .replace(':timetableId', household.timetables[0].id);
    const page = await openApp(path, { household, overrides: { apiUrl: server.url } });
    expect(await findViolations(page)).toEqual([]);
  });
}

for (const path of ['/', '/timetable', '/gift']) {
  test(`axe finds no violation on ${path} without records`, async ({ openApp }) => {
    expect(await findViolations(await openApp(path))).toEqual([]);
  });
}

test('axe finds no violation on onboarding', async ({ openApp }) => {
  const page = await openApp('/', { household: { settings: [] } });
  expect(await findViolations(page)).toEqual([]);
});

test('axe finds no violation on the paywall', async ({ openApp }) => {
  const page = await openApp('/settings');
  await clickButton(page, 'Upgrade');
  await expect(getButton(page, 'Subscribe')).toBeVisible();
  expect(await findViolations(page)).toEqual([]);
});

test('axe finds no violation on Invite', async ({ owner }) => {
  await expect(getButton(owner.page, 'New code')).toBeEnabled();
  expect(await findViolations(owner.page)).toEqual([]);
});

test('axe finds no violation on the display name form', async ({ owner }) => {
  await owner.page.goto('/settings/name');
  expect(await findViolations(owner.page)).toEqual([]);
});

test('axe finds no violation on the notice list', async ({ owner, member }) => {
  await editPianoSlot(member.page, { 'Pickup time': '16:30' });
  await owner.page.goto('/timetable/notices');
  await expect(owner.page.getByRole('alert')).toBeVisible();
  expect(await findViolations(owner.page)).toEqual([]);
});

test('axe finds no violation on Recent changes', async ({ member }) => {
  await editPianoSlot(member.page, { 'Pickup time': '16:30' });
  await clickButton(member.page, 'Timetable options');
  await clickDialogButton(member.page, 'Recent changes');
  await expect(getButton(member.page, 'Put back')).toBeVisible();
  expect(await findViolations(member.page)).toEqual([]);
});
