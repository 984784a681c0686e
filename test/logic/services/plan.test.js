import { createBillingStandIn } from '../../../dev/standIns/billing';
import { hasPlus, itemCount } from '../../../src/rules/plans';
import { Cancelled } from '../../../src/utils/refusal';
import { fillHousehold } from '../../support/fullHousehold';
import { createManualClock } from '../../support/manualClock';
import { settle, startTestApp } from '../../support/testDevice';

let app;
let billing;

const addTrip = () => app.items.add('countdowns', { title: 'Trip', date: '2027-06-01' });
const removeOne = () => app.items.remove('countdowns', app.household().countdowns[0].id);
const count = () => itemCount(app.household());
const isPlus = () => hasPlus(app.household(), app.device.clock.now());
const paywall = () => app.plan.getState().paywall;
const storeFailure = () => Promise.reject(new Error('The store is down'));

/** Starts an action that must meet the paywall. `outcome` is its result or its error. */
async function blocked(action = addTrip) {
  const outcome = action().catch((error) => error);
  await settle();
  expect(paywall()).toBe('limit');
  return { outcome };
}

beforeEach(async () => {
  const clock = createManualClock();
  billing = createBillingStandIn(clock);
  app = await startTestApp({ clock, billing });
  await fillHousehold(app);
  for (let items = 7; items < 30; items++) await addTrip();
});

afterEach(() => jest.restoreAllMocks());

test('the 31st item opens the paywall, and a purchase finishes the add', async () => {
  const { outcome } = await blocked();
  expect(count()).toBe(30);
  await app.plan.purchase();
  expect(await outcome).toBe(app.household().countdowns.at(-1).id);
  expect([count(), paywall()]).toEqual([31, null]);
});

test.each([
  ['a timetable', () => app.items.add('timetables', { name: 'Leo' })],
  ['a vehicle', () => app.car.addVehicle({ name: 'Van', odometerKm: 0 })],
  ['a routine', () => app.items.add('routines', { name: 'Read', weekdays: [1] })],
  ['a photo note', () => app.notes.add({ pickedUri: 'picked:cat' })],
  ['"Make list"', () => app.agenda.makeList()],
])('%s meets the paywall, and closing it changes nothing', async (_, add) => {
  const { outcome } = await blocked(add);
  app.plan.closePaywall();
  expect(await outcome).toBeInstanceOf(Cancelled);
  expect([count(), app.device.photos.stored.size]).toEqual([30, 1]);
});

test('at the limit, editing and service items still work, and deleting makes room', async () => {
  const { countdowns, vehicles } = app.household();
  await app.items.update('countdowns', countdowns[0].id, { title: 'Edited' });
  await app.car.addServiceItem(vehicles[0].id, { name: 'Tyres', intervalMonths: 6 });
  await removeOne();
  await addTrip();
  expect([count(), paywall()]).toEqual([30, null]);
});

test('parallel adds cannot slip past the limit', async () => {
  await removeOne();
  const { outcome } = await blocked(() => Promise.allSettled([addTrip(), addTrip(), addTrip()]));
  app.plan.closePaywall();
  expect((await outcome).map(({ status }) => status)).toEqual([
    'fulfilled',
    'rejected',
    'rejected',
  ]);
  expect(count()).toBe(30);
});

test.each([
  ['cancelled', async () => null, { name: 'Cancelled' }],
  ['refused', storeFailure, { code: 'plan.purchaseFailed' }],
])('a %s purchase returns to the blocked action unchanged', async (_, purchase, error) => {
  billing.purchase = purchase;
  const { outcome } = await blocked();
  await expect(app.plan.purchase()).rejects.toMatchObject(error);
  expect(await outcome).toBeInstanceOf(Cancelled);
  expect([count(), paywall(), isPlus()]).toEqual([30, null, false]);
});

test('restoring finishes the add if the store has a purchase, and otherwise says so', async () => {
  const { outcome } = await blocked();
  await expect(app.plan.restore()).rejects.toMatchObject({ code: 'plan.nothingToRestore' });
  expect(paywall()).toBe('limit');
  await billing.purchase();
  await app.plan.restore();
  await outcome;
  expect(count()).toBe(31);
});

test('without billing nothing can be bought, and a stored entitlement stands until it expires', async () => {
  await app.plan.purchase();
  const { storage } = app.device;
  app = await startTestApp({ storage, at: '2028-05-09T07:59:59Z' });
  expect(app.plan.billingAvailable).toBe(false);
  await expect(app.plan.getOffer()).rejects.toMatchObject({ code: 'plan.unavailable' });
  await addTrip();
  await app.pass(1000);
  await blocked();
  expect(count()).toBe(31);
});

test('a stored entitlement stands while the store fails, and a refund ends it', async () => {
  await app.plan.purchase();
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
  billing.getEntitlement = storeFailure;
  app = await startTestApp({ storage: app.device.storage, billing });
  expect([isPlus(), warn.mock.calls.length]).toEqual([true, 1]);

  billing.getEntitlement = async () => ({ plan: 'free' });
  app.device.appState.set(true);
  await settle();
  expect(isPlus()).toBe(false);
});

test('a slow answer from before a purchase does not undo it', async () => {
  let answer;
  billing.getEntitlement = () => new Promise((resolve) => (answer = resolve));
  app.device.appState.set(true);
  await app.plan.purchase();
  answer({ plan: 'free' });
  await settle();
  expect(isPlus()).toBe(true);
});
