/** Sharing, renaming and deleting timetables. A `caller` is `{timetableId, userId}`. */
import { MAX_OWNED_TIMETABLES } from '@hearthday/protocol';
import { Refusal } from '../refusal.js';
import { insertSlots } from '../store/slots.js';
import {
  countOwnedTimetables,
  dropTimetable,
  insertTimetable,
  lockTimetablesOf,
  reviseTimetable,
} from '../store/timetables.js';
import { findTimetable } from '../store/timetableViews.js';
import { lockUser } from '../store/users.js';
import { lockAsMember, lockAsOwner } from './access.js';
import { firstVersion } from './lastWriteWins.js';

/** Returns `{created, timetable}`. Its owner may repeat an upload, which changes nothing. */
export const uploadTimetable = ({ db }, userId, { id, name, slots }) =>
  db.transaction(async (tx) => {
    const caller = { timetableId: id, userId };
    await lockUser(tx, userId);
    const created = await insertTimetable(tx, { id, name, ownerId: userId });
    if (created) await fillNewTimetable(tx, caller, slots);
    const timetable = await findTimetable(tx, caller);
    if (timetable?.ownerUid !== userId) throw new Refusal('id_taken');
    return { created, timetable };
  });

async function fillNewTimetable(tx, { timetableId, userId }, slots) {
  if ((await countOwnedTimetables(tx, userId)) > MAX_OWNED_TIMETABLES) {
    throw new Refusal('too_many_timetables');
  }
  const now = Date.now();
  const stamped = slots.map((slot) =>
    firstVersion({ ...slot, timetableId, editedBy: userId }, now),
  );
  await insertSlots(tx, timetableId, stamped);
}

export const renameTimetable = ({ db }, caller, name) =>
  db.transaction(async (tx) => {
    const timetable = await lockAsMember(tx, caller);
    if (timetable.name !== name) await reviseTimetable(tx, { ...timetable, name });
    return findTimetable(tx, caller);
  });

export const deleteTimetable = ({ db }, caller) =>
  db.transaction(async (tx) => dropTimetable(tx, await lockAsOwner(tx, caller)));

export const deleteOwnedTimetables = ({ db }, userId) =>
  db.transaction(async (tx) => {
    for (const timetable of await lockTimetablesOf(tx, userId)) {
      if (timetable.ownerId === userId) await dropTimetable(tx, timetable);
    }
  });
