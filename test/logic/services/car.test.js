import { wordError } from '../../../src/i18n/errors';
import { agendaFor } from '../../../src/rules/agenda';
import { DAY_MS } from '../../../src/utils/days';
import { startTestApp } from '../../support/testDevice';

const TODAY = '2027-05-10';
const OIL = { name: 'Oil', intervalKm: 10_000, lastDate: '2027-01-01', lastKm: 45_000 };

let app;
let vehicleId;
beforeEach(async () => {
  app = await startTestApp();
  vehicleId = await app.car.addVehicle({ name: 'Golf', odometerKm: 50_000 });
  await app.car.addServiceItem(vehicleId, OIL);
});

const vehicle = () => app.household().vehicles[0];
const oil = () => app.household().serviceItems[0];
const readings = () => vehicle().odometerHistory.map(({ km }) => km);
const read = (date, km) => app.car.recordReading(vehicleId, { date, km });
const log = (date, km) => app.car.logService({ serviceItemId: oil().id, date, km });

test('a lower reading is rejected, on the same day too, and nothing is saved', async () => {
  const stored = [...app.device.storage.texts];
  const refusal = await read(TODAY, 49_000).catch((error) => error);
  expect(refusal.details.field).toBe('km');
  expect(wordError(refusal)).toMatch('lower than the 50,000 km read on May 10, 2027');
  expect([...app.device.storage.texts]).toEqual(stored);
});

test('a higher reading replaces that of the same day', async () => {
  await read(TODAY, 50_100);
  expect(vehicle()).toMatchObject({ odometerKm: 50_100, odometerHistory: [{ km: 50_100 }] });
});

test('a reading can be backdated if it fits between its neighbours', async () => {
  await read('2027-04-10', 49_000);
  await read('2027-04-20', 49_500);
  await expect(read('2027-04-15', 48_999)).rejects.toMatchObject({ code: 'car.readingTooLow' });
  await expect(read('2027-04-15', 49_501)).rejects.toMatchObject({ code: 'car.readingTooHigh' });
  expect(readings()).toEqual([49_000, 49_500, 50_000]);
  expect(vehicle().odometerKm).toBe(50_000);
});

test('nothing can be dated in the future', async () => {
  const refusal = { code: 'validation.inFuture' };
  await expect(read('2027-05-11', 51_000)).rejects.toMatchObject(refusal);
  await expect(log('2027-05-11', 50_000)).rejects.toMatchObject(refusal);
  await expect(
    app.car.updateServiceItem(oil().id, { ...OIL, lastDate: '2027-05-11' }),
  ).rejects.toMatchObject(refusal);
});

test('a mistyped reading can be removed, even the only one', async () => {
  await read('2027-04-10', 49_000);
  await app.car.removeLatestReading(vehicleId);
  expect(vehicle().odometerKm).toBe(49_000);
  await app.car.removeLatestReading(vehicleId);
  await read(TODAY, 5000);
  expect(readings()).toEqual([5000]);
});

test('only a service at a higher odometer adds a reading', async () => {
  await log('2027-05-01', 49_800);
  expect(readings()).toEqual([50_000]);
  await app.pass(DAY_MS);
  await log('2027-05-11', 50_200);
  expect(readings()).toEqual([50_000, 50_200]);
  expect(oil()).toMatchObject({ lastDate: '2027-05-11', lastKm: 50_200 });
});

test('an older log never moves the last service back, and says so', async () => {
  await log('2026-06-01', 38_000);
  expect(oil()).toMatchObject(OIL);
  expect(app.notices.getState().toast.text).toMatch(/later service/);
});

test('a log that contradicts the readings or the last service is refused', async () => {
  await expect(log('2027-05-01', 50_001)).rejects.toMatchObject({ code: 'car.readingTooHigh' });
  await expect(log(TODAY, 5000)).rejects.toMatchObject({ code: 'car.serviceTooLow' });
  expect(oil()).toMatchObject(OIL);
});

test('a new reading checks the row that asked for it, for that day', async () => {
  const rowsOn = (day) => agendaFor(app.household(), day, 'UTC');
  app = await startTestApp({ at: '2027-06-10T08:00:00Z', storage: app.device.storage });
  expect(rowsOn('2027-06-10')).toMatchObject([{ kind: 'odometer', done: false }]);
  await read('2027-06-10', 50_500);
  expect(rowsOn('2027-06-10')).toMatchObject([{ kind: 'odometer', done: true }]);
  expect(rowsOn('2027-06-11')).toEqual([]);
});

test('deleting a vehicle deletes its service items, and no others', async () => {
  const vanId = await app.car.addVehicle({ name: 'Van', odometerKm: 90_000 });
  await app.car.addServiceItem(vanId, OIL);
  await app.items.remove('vehicles', vehicleId);
  expect(app.household().serviceItems).toMatchObject([{ vehicleId: vanId }]);
  await expect(read(TODAY, 51_000)).rejects.toMatchObject({ code: 'validation.deleted' });
});
