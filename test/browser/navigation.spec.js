import { expect, test } from './support/fixtures.js';
import { clickButton, fillAndSave, getCard, getField, getHeading } from './support/locators.js';

const MEMBER_HOUSEHOLD = { settings: [{ role: 'member' }] };

test('a More tile shows the new count after an add', async ({ openApp }) => {
  const page = await openApp('/more');
  await getCard(page, 'Routines 0 routines').click();
  await clickButton(page, 'Add routine');
  await fillAndSave(page, { Name: 'Stretch' });
  await expect(getCard(page, 'Stretch')).toBeVisible();
  await clickButton(page, 'Back');
  await expect(getCard(page, 'Routines')).toContainText('1 routine');
});

for (const path of ['/no/such/page', '/countdown/form?id=unknown', '/car/vehicle?id=unknown']) {
  test(`${path} shows the not-found screen, which links to Today`, async ({ openApp }) => {
    const page = await openApp(path);
    await clickButton(page, 'Go to the start');
    await expect(getHeading(page, 'Today')).toBeVisible();
  });
}

test('the member role has only the Timetable and Settings tabs', async ({ openApp }) => {
  const page = await openApp('/', { household: MEMBER_HOUSEHOLD });
  await expect(page.getByRole('tab')).toHaveText([/Timetable/, /Settings/]);
});

for (const path of ['/countdowns', '/gift/form']) {
  test(`the member role is redirected from ${path} to Timetable`, async ({ openApp }) => {
    const page = await openApp(path, { household: MEMBER_HOUSEHOLD });
    await expect(getHeading(page, 'Timetable')).toBeVisible();
  });
}

test('a member who starts their own records gets the owner tabs', async ({ openApp }) => {
  const page = await openApp('/settings', { household: MEMBER_HOUSEHOLD });
  await getCard(page, 'Start your own records').click();
  await expect(page.getByRole('tab')).toHaveText([/Today/, /Countdowns/, /Timetable/, /More/]);
});

test('a routine can be added with the keyboard alone', async ({ openApp }) => {
  const page = await openApp('/routine/form');
  await expect(getField(page, 'Name')).toBeFocused();
  await page.keyboard.type('Stretch');
  const uncheckMonday = ['Tab', 'Space'];
  const tabToSave = Array(7).fill('Tab');
  for (const key of [...uncheckMonday, ...tabToSave, 'Enter']) await page.keyboard.press(key);
  await expect(getCard(page, 'Stretch')).toContainText('Every Tue, Wed, Thu, Fri, Sat, Sun');
});
