import { getStoredRecords } from './support/browserState.js';
import { TODAY, expect, test } from './support/fixtures.js';
import {
  PIANO_SLOT,
  createSampleHousehold,
  createTimetableHousehold,
} from './support/households.js';
import {
  clickButton,
  getButton,
  getCard,
  getCheckbox,
  getField,
  getHeading,
  getRadio,
} from './support/locators.js';

const THREE_DUE_ITEMS = {
  reminders: [{ title: 'Dentist', start: `${TODAY}T14:30` }],
  countdowns: [{ title: 'School play', date: TODAY }],
  routines: [{ name: 'Stretch', weekdays: [1] }],
};

test('Acceptance 11: "Make list" creates a note with three unchecked lines', async ({
  openApp,
}) => {
  const page = await openApp('/', { household: THREE_DUE_ITEMS });
  await clickButton(page, 'Make list');
  await expect(getHeading(page, 'Checklist')).toBeVisible();
  await expect(page.getByRole('checkbox', { checked: false })).toHaveText([
    /School play/,
    /Stretch/,
    /Dentist/,
  ]);
  expect(await getStoredRecords(page, 'notes')).toHaveLength(1);
});

test('an empty day shows "Nothing due today" with an add button', async ({ openApp }) => {
  const page = await openApp('/');
  await expect(getHeading(page, 'Nothing due today')).toBeVisible();
  await expect(getButton(page, 'Add')).toBeVisible();
});

for (const title of ['Noah’s vitamin D', 'Grandma Ruth', 'Read together', 'Piano']) {
  test(`the row "${title}" can be checked and unchecked`, async ({ openApp }) => {
    const page = await openApp('/', { household: createSampleHousehold() });
    const checkbox = getCheckbox(page, new RegExp(`^${title}`));
    await checkbox.click();
    await expect(checkbox).toBeChecked();
    await checkbox.click();
    await expect(checkbox).not.toBeChecked();
  });
}

test('a slot row shows the child, place and pickup', async ({ openApp }) => {
  const page = await openApp('/', {
    household: createTimetableHousehold([{ ...PIANO_SLOT, pickupBy: 'Sam' }]),
  });
  await expect(getCard(page, 'Piano')).toContainText(/Mia.*Room 4.*Pickup 4:00\sPM by Sam/);
});

test('checking a due car service opens its log form, filled in', async ({ openApp }) => {
  const page = await openApp('/', { household: createSampleHousehold() });
  await getCheckbox(page, /^Cabin filter/).click();
  await expect(getRadio(page, 'Cabin filter')).toBeChecked();
  await expect(getField(page, 'Odometer (km)')).toHaveValue('50,000');
  await expect(getField(page, 'Date')).toHaveValue(TODAY);
});
