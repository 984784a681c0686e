import { getStoredRecords } from './support/browserState.js';
import { TODAY, expect, test } from './support/fixtures.js';
import {
  clickButton,
  clickDialogButton,
  fillAndSave,
  getCard,
  getField,
  getHeading,
  getText,
} from './support/locators.js';

const THIRTY_ITEMS = {
  countdowns: Array.from({ length: 30 }, (_, index) => ({ title: `Event ${index}`, date: TODAY })),
};

/** Tries to save a 31st item. `installBilling` runs in the page before the app starts. */
async function openBlockedForm(openApp, { overrides, installBilling } = {}) {
  const beforeLoad = installBilling && ((page) => page.addInitScript(installBilling));
  const page = await openApp('/routine/form', { household: THIRTY_ITEMS, overrides, beforeLoad });
  await fillAndSave(page, { Name: 'Stretch' });
  await expect(getHeading(page, 'Hearthday Plus')).toBeVisible();
  return page;
}

test('Acceptance 10: a 31st item opens the paywall, and is added after a purchase', async ({
  openApp,
}) => {
  const page = await openBlockedForm(openApp);
  await expect(page.getByRole('dialog')).toContainText('$19.99 a year');
  await clickDialogButton(page, 'Subscribe');
  await expect(getCard(page, 'Stretch')).toBeVisible();
});

test('closing the paywall returns to the unchanged form', async ({ openApp }) => {
  const page = await openBlockedForm(openApp);
  await clickDialogButton(page, 'Not now');
  await expect(getField(page, 'Name')).toHaveValue('Stretch');
  expect(await getStoredRecords(page, 'routines')).toEqual([]);
});

test('restoring without a purchase says so in the paywall', async ({ openApp }) => {
  const page = await openBlockedForm(openApp);
  await clickDialogButton(page, 'Restore purchase');
  await expect(page.getByRole('dialog')).toContainText('no current subscription');
});

test('without Billing, the paywall says that purchases are unavailable', async ({ openApp }) => {
  const page = await openBlockedForm(openApp, { overrides: { billing: null } });
  await expect(page.getByRole('dialog')).toContainText('Purchases aren’t available in this build');
});

test('a store that does not respond gets a spinner, then a retry', async ({ openApp }) => {
  function installBilling() {
    const offerResponses = [new Promise(() => {}), { price: '$2.99', period: 'month' }];
    globalThis.hearthdayOverrides.billing = {
      getOffer: async () => offerResponses.shift(),
      getEntitlement: async () => null,
    };
  }
  const page = await openBlockedForm(openApp, { installBilling });
  await expect(page.getByRole('progressbar')).toBeVisible();
  await page.clock.runFor(5000);
  await clickDialogButton(page, 'Try again');
  await expect(page.getByRole('dialog')).toContainText('$2.99 a month');
});

test('"Make list" counts towards the limit', async ({ openApp }) => {
  const page = await openApp('/', { household: THIRTY_ITEMS });
  await clickButton(page, 'Make list');
  await expect(getHeading(page, 'Hearthday Plus')).toBeVisible();
});

test('Settings shows Plus after an upgrade', async ({ openApp }) => {
  const page = await openApp('/settings');
  await clickButton(page, 'Upgrade');
  await clickDialogButton(page, 'Subscribe');
  await expect(getText(page, 'No item limit, paid until May 9, 2028')).toBeVisible();
});
