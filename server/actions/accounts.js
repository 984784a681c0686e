/** Renaming and deleting an account. */
import { endSessions } from '../store/sessions.js';
import {
  dropMember,
  dropTimetable,
  lockTimetablesOf,
  reviseTimetable,
} from '../store/timetables.js';
import { deleteUser, lockUser, setUserName } from '../store/users.js';

/** Names a locked user. Timetables list their members' names, so each gets a new revision. */
export async function giveName(tx, user, name) {
  if (user.name === name) return user;
  await setUserName(tx, user.id, name);
  for (const timetable of await lockTimetablesOf(tx, user.id)) await reviseTimetable(tx, timetable);
  return { ...user, name };
}

export const renameAccount = ({ db }, userId, name) =>
  db.transaction(async (tx) => giveName(tx, await lockUser(tx, userId), name));

export const deleteAccount = ({ db }, userId) =>
  db.transaction(async (tx) => {
    await lockUser(tx, userId);
    await endSessions(tx, { userId });
    for (const timetable of await lockTimetablesOf(tx, userId)) {
      if (timetable.ownerId === userId) await dropTimetable(tx, timetable);
      else await dropMember(tx, timetable, userId);
    }
    await deleteUser(tx, userId);
  });
