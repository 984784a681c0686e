/** Export and restore through the test device's share sheet and file picker. */
import { BACKUP_KINDS } from '../../../src/rules/backup/format';
import { fillHousehold } from '../../support/fullHousehold';
import { startTestApp } from '../../support/testDevice';

/** The number of records from `fillHousehold` that a restore reports. */
export const RECORD_COUNT = 9;

/** Starts an app that has one record of each kind in `BACKUP_KINDS` and one photo. */
export async function startPopulatedApp(options) {
  const app = await startTestApp(options);
  await fillHousehold(app);
  await app.pass();
  return app;
}

export async function exportText(app) {
  await app.backup.exportAll();
  return app.device.files.shared.at(-1).text;
}

export const exportJson = async (app) => JSON.parse(await exportText(app));

export function restoreText(app, text) {
  app.device.files.toPick = text;
  return app.backup.restore();
}

export const getRecords = (app) =>
  Object.fromEntries(BACKUP_KINDS.map((kind) => [kind, app.household()[kind]]));

export const getPhotos = (app) => Object.fromEntries(app.device.photos.stored);

export const getStorage = (app) => Object.fromEntries(app.device.storage.texts);
