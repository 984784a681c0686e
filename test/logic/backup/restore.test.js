import { randomUUID } from 'node:crypto';
import { FREE_LIMIT } from '../../../src/rules/plans';
import { settingsOf } from '../../../src/rules/settings';
import { startTestApp } from '../../support/testDevice';
import {
  RECORD_COUNT,
  exportJson,
  exportText,
  getPhotos,
  getRecords,
  getStorage,
  restoreText,
  startPopulatedApp,
} from './helpers';

const getNotificationIds = ({ device }) => [...device.notifier.pending.keys()];

const buildCountdown = (fields) => ({
  id: randomUUID(),
  title: 'Trip',
  date: '2027-06-01',
  ...fields,
});

const buildBackupText = (fields) => JSON.stringify({ app: 'hearthday', version: 1, ...fields });

let app;
let backupText;

beforeEach(async () => {
  app = await startPopulatedApp();
  backupText = await exportText(app);
});

describe('delete all data', () => {
  test('deletes every record', async () => {
    await app.backup.eraseEverything();

    expect(getStorage(app)).toEqual({});
  });

  test('deletes every photo', async () => {
    await app.backup.eraseEverything();

    expect(getPhotos(app)).toEqual({});
  });

  test('deletes exported files', async () => {
    const clearFiles = jest.spyOn(app.device.files, 'clear');

    await app.backup.eraseEverything();

    expect(clearFiles).toHaveBeenCalled();
  });

  test('cancels every notification', async () => {
    await app.backup.eraseEverything();

    expect(getNotificationIds(app)).toEqual([]);
  });
});

describe('export, delete all data, restore', () => {
  async function eraseAndRestore() {
    await app.backup.eraseEverything();
    // Onboarding runs again before the user can open Settings.
    await app.settings.update({ role: 'owner' });
    return restoreText(app, backupText);
  }

  test('stores every record again', async () => {
    const expected = getRecords(app);

    await eraseAndRestore();

    expect(getRecords(await startTestApp(app.device))).toEqual(expected);
  });

  test('stores every photo again', async () => {
    const { photoPath } = app.household().notes[0];

    await eraseAndRestore();

    expect(getPhotos(app)).toEqual({ [photoPath]: btoa('picked:slip') });
  });

  test('reports the number of restored records', async () => {
    expect(await eraseAndRestore()).toBe(RECORD_COUNT);
  });

  test('restores the countdown notification time', async () => {
    await eraseAndRestore();

    expect(settingsOf(app.household()).countdownTime).toBe('07:30');
  });

  test('schedules the same notifications', async () => {
    const expected = getNotificationIds(app);

    await eraseAndRestore();
    await app.pass();

    expect(expected).not.toEqual([]);
    expect(getNotificationIds(app)).toEqual(expected);
  });
});

describe('merging', () => {
  const updateTitle = (title) =>
    app.items.update('countdowns', app.household().countdowns[0].id, { title });

  test('an unchanged record is not counted', async () => {
    expect(await restoreText(app, backupText)).toBe(0);
  });

  test('a newer local record is kept', async () => {
    await updateTitle('Edited');

    await restoreText(app, backupText);

    expect(app.household().countdowns).toMatchObject([{ title: 'Edited' }]);
  });

  test('an older local record is replaced', async () => {
    const otherApp = await startTestApp();
    await restoreText(otherApp, backupText);
    await updateTitle('Edited');

    await restoreText(otherApp, await exportText(app));

    expect(otherApp.household().countdowns).toMatchObject([{ title: 'Edited' }]);
  });

  test.each(['reminders', 'timetables', 'slots', 'vehicles'])(
    'a record deleted from %s is restored with its dependants',
    async (kind) => {
      const expected = getRecords(app);
      await app.items.remove(kind, app.household()[kind][0].id);

      await restoreText(app, backupText);

      expect(getRecords(app)).toEqual(expected);
    },
  );

  test('a record that the file marks as deleted is skipped', async () => {
    const countdowns = [buildCountdown({ deleted: true })];

    expect(await restoreText(app, buildBackupText({ countdowns }))).toBe(0);
  });

  test('a slot without its timetable is skipped', async () => {
    const { slots } = app.household();

    expect(await restoreText(await startTestApp(), buildBackupText({ slots }))).toBe(0);
  });

  test('a missing array is treated as empty', async () => {
    const expected = getRecords(app);

    await restoreText(app, buildBackupText({}));

    expect(getRecords(app)).toEqual(expected);
  });

  test('the free limit does not apply', async () => {
    const countdowns = Array.from({ length: FREE_LIMIT + 10 }, () => buildCountdown());

    expect(await restoreText(app, buildBackupText({ countdowns }))).toBe(FREE_LIMIT + 10);
  });

  test('the photo of an older version of a note is not kept', async () => {
    await app.notes.update(app.household().notes[0].id, { pickedUri: 'picked:newer' });
    const expected = getPhotos(app);

    await restoreText(app, backupText);

    expect(getPhotos(app)).toEqual(expected);
  });

  test('a missing photo of an unchanged note is restored', async () => {
    const expected = getPhotos(app);
    app.device.photos.stored.clear();

    await restoreText(app, backupText);

    expect(getPhotos(app)).toEqual(expected);
  });

  test('a photo that is already stored is not written again', async () => {
    const writeBase64 = jest.spyOn(app.device.photos, 'writeBase64');

    await restoreText(app, backupText);

    expect(writeBase64).not.toHaveBeenCalled();
  });

  test('a backup exported without photos restores every record', async () => {
    const text = JSON.stringify({ ...(await exportJson(app)), photos: {} });

    expect(await restoreText(await startTestApp(), text)).toBe(RECORD_COUNT);
  });
});

describe('roles', () => {
  let memberApp;

  beforeEach(async () => {
    memberApp = await startTestApp();
    await memberApp.settings.update({ role: 'member' });
  });

  test("restoring an owner's items makes a member an owner", async () => {
    await restoreText(memberApp, backupText);

    expect(settingsOf(memberApp.household()).role).toBe('owner');
  });

  test("restoring a member's backup keeps the owner role", async () => {
    await restoreText(app, await exportText(memberApp));

    expect(settingsOf(app.household()).role).toBe('owner');
  });
});

test('a backup saved with a byte order mark and CRLF restores the same records', async () => {
  const indentedText = JSON.stringify(JSON.parse(backupText), null, 2);
  const otherApp = await startTestApp();

  await restoreText(otherApp, `\ufeff${indentedText.replaceAll('\n', '\r\n')}\r\n`);

  expect(getRecords(otherApp)).toEqual(getRecords(app));
});
