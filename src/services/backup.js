/** Exporting, restoring and deleting everything. */
import { t } from '../i18n/index';
import { MAX_BACKUP_BYTES, readBackup, writeBackup } from '../rules/backup/format';
import { mergeBackup, restoredCount } from '../rules/backup/merge';
import { Cancelled, Refusal } from '../utils/refusal';
import { stampOf } from '../utils/stamp';

// The quotes, colon and comma around each photo in the file.
const PHOTO_PUNCTUATION = 6;

const photoNamesOf = (notes) => [...new Set(notes.flatMap((note) => note.photoPath ?? []))];

function throwReadFailure(cause) {
  throw new Refusal('backup.readFailed', { cause });
}

// Without `fatal`, a file in another encoding would restore with its accented letters replaced.
const decodeUtf8 = (bytes) => new TextDecoder('utf-8', { fatal: true }).decode(bytes);

export function createBackup(handed) {
  const { records, time, notices, plan, notes, notifications, account } = handed;
  const { files, photos, clock } = handed;

  function loadedHousehold() {
    const household = records.getState();
    if (household.status !== 'ready') throw new Refusal('storage.readFailed');
    return household;
  }

  const share = (name, text) =>
    files.share(`hearthday-${name}-${time.getState().today}.json`, text);

  /** Those of the photos that are still there, by name; or null if they take more than `room`. */
  async function readPhotos(names, room) {
    const found = {};
    let bytes = 0;
    for (const name of names) {
      const base64 = await photos.readBase64(name);
      if (base64 === null) continue;
      bytes += name.length + base64.length + PHOTO_PUNCTUATION;
      if (bytes > room) return null;
      found[name] = base64;
    }
    return found;
  }

  /** A file too large to restore is never written: the user may leave the photos out instead. */
  async function exportAll() {
    const household = loadedHousehold();
    const withoutPhotos = writeBackup(household, {}, stampOf(clock));
    const room = MAX_BACKUP_BYTES - new TextEncoder().encode(withoutPhotos).length;
    if (room < 0) throw new Refusal('backup.tooLarge');

    const names = photoNamesOf(household.notes);
    const found = await readPhotos(names, room);
    if (!found && !(await notices.ask(t('backup.leaveOutPhotos', { returnObjects: true })))) {
      throw new Cancelled();
    }
    const hasPhotos = found && names.length > 0;
    await share(
      'backup',
      hasPhotos ? writeBackup(household, found, stampOf(clock)) : withoutPhotos,
    );
  }

  /** Opens the file picker and resolves to the text of the selected file. */
  async function readPickedFile() {
    const file = await files.pick().catch(throwReadFailure);
    if (!file) throw new Cancelled();
    if (file.size > MAX_BACKUP_BYTES) throw new Refusal('backup.tooLarge');
    return file.arrayBuffer().then(decodeUtf8).catch(throwReadFailure);
  }

  /** Merges a backup that the user selects. Resolves to the number of restored records. */
  async function restoreBackup() {
    const backup = readBackup(await readPickedFile());

    const localPhotoNames = photoNamesOf(loadedHousehold().notes);
    const backupPhotoNames = photoNamesOf(backup.notes).filter((name) => backup.photos[name]);
    let put;
    await notes.tidyingPhotos([...localPhotoNames, ...backupPhotoNames], async () => {
      // Photos are written first, so that a crash cannot leave a note without its photo.
      await writeMissingPhotos(backupPhotoNames, backup.photos);
      await records.change((household) => {
        put = mergeBackup(household, backup);
        return { put };
      });
    });
    return restoredCount(put);
  }

  /** Skips photos that are already stored, because a failed write would truncate them. */
  async function writeMissingPhotos(names, base64ByName) {
    try {
      for (const name of names) {
        const isStored = (await photos.readBase64(name)) === base64ByName[name];
        if (!isStored) await photos.writeBase64(name, base64ByName[name]);
      }
    } catch (cause) {
      throw new Refusal('storage.writeFailed', { cause });
    }
  }

  /** Calls the server first, unless `deviceOnly`. If that call fails, no local data is deleted. */
  async function eraseEverything({ deviceOnly = false } = {}) {
    await (deviceOnly ? account.signOutLocally() : account.eraseCloudData());
    await records.erase();
    await Promise.all([photos.clear(), files.clear(), notifications.replan()]);
    // The subscription belongs to the app store account, so the entitlement is fetched again.
    plan.refresh();
  }

  return {
    exportAll,
    restore: restoreBackup,
    /** Shares the raw text of the records that were set aside, so that nothing is trapped. */
    exportUnreadable: async () =>
      share('unreadable', JSON.stringify(loadedHousehold().unreadable, null, 2)),
    eraseEverything,
  };
}
