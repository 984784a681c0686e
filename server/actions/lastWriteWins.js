/** Decides between an edit and the stored slot. `now` is in epoch milliseconds. */
import { withEdit } from '@hearthday/protocol';

const cappedStamp = ({ updatedAt }, cap) =>
  new Date(Math.min(Date.parse(updatedAt), cap)).toISOString();

/** A slot that the server hasn't seen, stamped no later than now. */
export const firstVersion = (slot, now) => ({ ...slot, updatedAt: cappedStamp(slot, now) });

/** The slot as `edit` leaves it, or null if the edit loses. */
export function nextVersion(stored, { editId, changed, ...edit }, now) {
  if (!stored) return firstVersion(edit, now);
  // The cap keeps a fast clock from blocking the edits that follow.
  const updatedAt = cappedStamp(edit, Math.max(now, Date.parse(stored.updatedAt) + 1));
  if (updatedAt <= stored.updatedAt) return null;
  if (stored.deleted && !changed.includes('deleted')) return null;
  return { ...withEdit(stored, edit, changed), updatedAt, editedBy: edit.editedBy };
}
