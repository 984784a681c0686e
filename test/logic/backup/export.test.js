import { createBillingStandIn } from '../../../dev/standIns/billing';
import { MAX_BACKUP_BYTES } from '../../../src/rules/backup/format';
import { Cancelled } from '../../../src/utils/refusal';
import { settle } from '../../support/testDevice';
import { exportJson, exportText, getPhotos, startPopulatedApp } from './helpers';

let app;

beforeEach(async () => {
  app = await startPopulatedApp({ at: '2027-05-10T08:00:00Z', billing: createBillingStandIn() });
});

test('the file name contains the current date', async () => {
  await app.backup.exportAll();

  expect(app.device.files.shared[0].fileName).toBe('hearthday-backup-2027-05-10.json');
});

test('the file has a header, one array per kind, the settings and the photos', async () => {
  const household = app.household();

  expect(await exportJson(app)).toEqual({
    app: 'hearthday',
    version: 1,
    exportedAt: new Date(app.device.clock.now()).toISOString(),
    countdowns: household.countdowns,
    reminders: household.reminders,
    timetables: household.timetables,
    slots: household.slots,
    vehicles: household.vehicles,
    serviceItems: household.serviceItems,
    gifts: household.gifts,
    routines: household.routines,
    notes: household.notes,
    doneMarks: household.doneMarks,
    settings: { countdownTime: '07:30', updatedAt: '2027-05-10T08:00:00.000Z' },
    photos: getPhotos(app),
  });
});

test('the entitlement is not exported', async () => {
  await app.plan.purchase();

  expect(await exportText(app)).not.toContain(app.household().entitlements[0].source);
});

test('a deleted record is not exported', async () => {
  const { id } = app.household().reminders[0];
  await app.items.remove('reminders', id);

  expect(await exportText(app)).not.toContain(id);
});

test('a note whose photo file is missing is exported without the photo', async () => {
  app.device.photos.stored.clear();

  const { notes, photos } = await exportJson(app);

  expect(notes).toHaveLength(1);
  expect(photos).toEqual({});
});

test('the export fails if the records could not be loaded', async () => {
  app.device.storage.failing.reads = true;
  await app.records.load();

  await expect(app.backup.exportAll()).rejects.toMatchObject({ code: 'storage.readFailed' });
});

test('exportUnreadable shares the raw text of each unreadable record', async () => {
  const entry = { key: 'hearthday:notes:1', text: '{"version":1,"rec' };
  app.device.storage.texts.set(entry.key, entry.text);
  await app.records.load();

  await app.backup.exportUnreadable();

  expect(JSON.parse(app.device.files.shared[0].text)).toEqual([entry]);
});

describe('when the photos would exceed MAX_BACKUP_BYTES', () => {
  async function exportAndAnswer(isConfirmed) {
    app.device.photos.readBase64 = async () => 'A'.repeat(MAX_BACKUP_BYTES);
    const pendingExport = exportJson(app);
    await settle();
    app.notices.getState().question.answer(isConfirmed);
    return pendingExport;
  }

  test('confirming exports the records without photos', async () => {
    const { notes, photos } = await exportAndAnswer(true);

    expect(notes).toEqual(app.household().notes);
    expect(photos).toEqual({});
  });

  test('declining exports nothing', async () => {
    await expect(exportAndAnswer(false)).rejects.toBeInstanceOf(Cancelled);

    expect(app.device.files.shared).toEqual([]);
  });
});
