/** What restoring a backup writes over the records that are already on the device. */
import { DEPENDANTS } from '../dependants';
import { ITEM_KINDS } from '../plans';
import { DEFAULT_SETTINGS, settingsOf } from '../settings';
import { getTimetables } from '../timetables';
import { BACKUP_KINDS } from './format';

/** Those of `incoming` that are later than the device's own, or that it lacks or has deleted. */
function winners(own, incoming) {
  const latest = new Map(
    own.filter(({ deleted }) => !deleted).map((record) => [record.id, record]),
  );
  for (const record of incoming.filter(({ deleted }) => !deleted)) {
    const rival = latest.get(record.id);
    if (!rival || record.updatedAt > rival.updatedAt) latest.set(record.id, record);
  }
  return incoming.filter((record) => latest.get(record.id) === record);
}

function mergedSettings(household, saved, hasOwnItems) {
  const own = settingsOf(household);
  // Onboarding stamps a new device's settings, which must not outrank a time that was chosen.
  const untouched = own.countdownTime === DEFAULT_SETTINGS.countdownTime;
  const takesTime = saved?.countdownTime && (untouched || saved.updatedAt > own.updatedAt);
  // A member's screens wouldn't show the restored items.
  return { ...own, ...(takesTime && saved), role: hasOwnItems ? 'owner' : own.role };
}

/** The records to put, by kind. */
export function mergeBackup(household, backup) {
  const put = Object.fromEntries(
    BACKUP_KINDS.map((kind) => [kind, winners(household[kind], backup[kind])]),
  );
  const shared = getTimetables(household).filter((timetable) => timetable.shared);
  const isNotShared = ({ id }) => !shared.some((timetable) => timetable.id === id);
  put.timetables = put.timetables.filter(isNotShared);

  for (const [ownerKind, { kind, field }] of Object.entries(DEPENDANTS)) {
    const owners = [...household[ownerKind], ...put[ownerKind]].filter(isNotShared);
    const ownerIds = new Set(owners.map(({ id }) => id));
    put[kind] = put[kind].filter((record) => ownerIds.has(record[field]));
  }

  const hasOwnItems = ITEM_KINDS.some((kind) => put[kind].length > 0);
  return { ...put, settings: [mergedSettings(household, backup.settings, hasOwnItems)] };
}

/** How many of those records a user would count as theirs. */
export const restoredCount = ({ settings, doneMarks, ...counted }) =>
  Object.values(counted).flat().length;
