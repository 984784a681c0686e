/** Who may change a timetable. To an outsider, it doesn't exist. */
import { Refusal } from '../refusal.js';
import { lockTimetable } from '../store/timetables.js';

export async function lockAsMember(tx, { timetableId, userId }) {
  const timetable = await lockTimetable(tx, timetableId);
  if (!timetable?.memberIds.includes(userId)) throw new Refusal('timetable_not_found');
  return timetable;
}

export async function lockAsOwner(tx, caller) {
  const timetable = await lockAsMember(tx, caller);
  if (timetable.ownerId !== caller.userId) throw new Refusal('owner_only');
  return timetable;
}
