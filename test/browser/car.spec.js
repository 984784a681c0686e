import { getStoredRecords } from './support/browserState.js';
import { TODAY, expect, test } from './support/fixtures.js';
import {
  clickButton,
  clickDialogButton,
  fillAndSave,
  getCard,
  getHeading,
  getText,
} from './support/locators.js';

/** Adds a vehicle at 50,000 km, which opens its detail screen. */
async function openNewVehicle(openApp) {
  const page = await openApp('/car');
  await clickButton(page, 'Add vehicle');
  await fillAndSave(page, { Name: 'Golf', 'Odometer (km)': '50,000' });
  return page;
}

test('Acceptance 4: 5,000 km left at 1,000 km per 30 days is due in 150 days', async ({
  openApp,
}) => {
  const page = await openNewVehicle(openApp);
  await clickButton(page, 'Update odometer');
  await fillAndSave(page, { 'Odometer (km)': '49000', Date: '2027-04-10' });
  await clickButton(page, 'Add service item');
  await fillAndSave(page, {
    Name: 'Oil',
    'Interval (km)': '10000',
    'Interval (months)': '12',
    'Last done on': '2027-01-01',
    'Last done at (km)': '45000',
  });
  await expect(getCard(page, 'Oil')).toContainText('Due Oct 7, 2027 · in 150 days');
});

test('Acceptance 5: a reading below the odometer shows an error and is not saved', async ({
  openApp,
}) => {
  const page = await openNewVehicle(openApp);
  await clickButton(page, 'Update odometer');
  await fillAndSave(page, { 'Odometer (km)': '49,000' });
  await expect(page.getByRole('alert')).toContainText('lower than the 50,000 km');
  expect(await getStoredRecords(page, 'vehicles')).toMatchObject([
    { odometerKm: 50_000, odometerHistory: [{ date: TODAY, km: 50_000 }] },
  ]);
});

test('removing a mistyped latest reading allows a lower one', async ({ openApp }) => {
  const page = await openNewVehicle(openApp);
  await clickButton(page, 'Update odometer');
  await clickButton(page, 'Remove');
  await clickDialogButton(page, 'Remove');
  await fillAndSave(page, { 'Odometer (km)': '5000' });
  await expect(getText(page, /^5,000 km$/)).toBeVisible();
});

test('deleting a vehicle returns to the vehicle list', async ({ openApp }) => {
  const page = await openNewVehicle(openApp);
  await clickButton(page, 'Edit vehicle');
  await clickButton(page, 'Delete');
  await clickDialogButton(page, 'Delete');
  await expect(getHeading(page, 'No vehicles yet')).toBeVisible();
});
