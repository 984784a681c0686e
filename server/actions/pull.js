/** Reading a timetable and its history. */
import { MAX_PULLED_CHANGES, MAX_RECENT_CHANGES } from '../limits.js';
import { Refusal } from '../refusal.js';
import { listChanges } from '../store/changes.js';
import { findRevision, findTimetable } from '../store/timetableViews.js';

function orNotFound(found) {
  if (found === undefined) throw new Refusal('timetable_not_found');
  return found;
}

/** The timetable. Given a revision: null if that is current, else also the changes `since` it. */
export async function pullTimetable({ db }, caller, since) {
  if (since === undefined) return orNotFound(await findTimetable(db, caller));
  if (since === (await findRevision(db, caller))) return null;
  const timetable = orNotFound(await findTimetable(db, caller));
  const changes = await listChanges(db, {
    timetableId: timetable.id,
    since,
    upTo: timetable.revision,
    limit: MAX_PULLED_CHANGES,
  });
  return { ...timetable, changes: changes.reverse() };
}

export async function recentChanges({ db }, caller) {
  const upTo = orNotFound(await findRevision(db, caller));
  return listChanges(db, { timetableId: caller.timetableId, upTo, limit: MAX_RECENT_CHANGES });
}
