/**
 * Pure functions on a replica, which is one account's state of one shared timetable: the last
 * server `snapshot`, the `queue` of unsent edits, and the undismissed `notices`.
 */
import { changedFields, withEdit } from '@hearthday/protocol';

// Applies to `changed` notices only. Notices about the user's own edits are never evicted.
export const MAX_CHANGE_NOTICES = 50;

export const createReplica = (uid, snapshot) => ({
  id: `${uid}/${snapshot.id}`,
  uid,
  uploadPending: false,
  snapshot,
  queue: [],
  notices: [],
});

export const isOwnedReplica = ({ uid, snapshot }) => snapshot.ownerUid === uid;

/** The initial upload counts as one request. */
export const countPendingRequests = ({ uploadPending, queue }) =>
  queue.length + (uploadPending ? 1 : 0);

const getEditNotices = ({ notices }) => notices.filter(({ type }) => type !== 'changed');

const getChangeNotices = ({ notices }) => notices.filter(({ type }) => type === 'changed');

export const getFailedEdits = (replica) => getEditNotices(replica).map(({ edit }) => edit);

/** Returns the failed edits followed by the queued edits. */
export const getUnappliedEdits = (replica) => [...getFailedEdits(replica), ...replica.queue];

/** False for a no-op change, which the server logs when two members save the same value. */
export const hasChangedFields = ({ before, after }) => changedFields(before, after).length > 0;

export const indexSlotsById = (slots) => new Map(slots.map((slot) => [slot.id, slot]));

/** Returns the snapshot's slots with the queued edits applied. */
export function getVisibleSlots({ snapshot, queue }) {
  const slotsById = indexSlotsById(snapshot.slots);
  for (const { slot, changed } of queue) {
    const baseSlot = slotsById.get(slot.id) ?? slot;
    slotsById.set(slot.id, {
      ...withEdit(baseSlot, slot, changed),
      updatedAt: baseSlot.updatedAt > slot.updatedAt ? baseSlot.updatedAt : slot.updatedAt,
      editedBy: null,
      pending: true,
    });
  }
  return [...slotsById.values()].filter(({ deleted }) => !deleted);
}

/** Returns `{slot, serverSlot, changed}` for each local slot that differs or is missing remotely. */
export function diffSlots(localSlots, serverSlots) {
  const serverSlotsById = indexSlotsById(serverSlots);
  return localSlots
    .map((slot) => {
      const serverSlot = serverSlotsById.get(slot.id) ?? { ...slot, deleted: true, editedBy: null };
      return { slot, serverSlot, changed: changedFields(serverSlot, slot) };
    })
    .filter(({ changed }) => changed.length > 0);
}

/** The server ignores the body of a repeated upload, so each differing slot becomes a conflict. */
export function applyUploadResponse(replica, snapshot, newId) {
  if (!replica.uploadPending) return replica;
  const differences = diffSlots(replica.snapshot.slots, snapshot.slots);
  const notices = differences.map(({ slot, serverSlot, changed }) => {
    const editId = newId();
    return { id: editId, type: 'conflict', edit: { editId, slot, changed }, serverSlot };
  });
  return { ...replica, uploadPending: false, snapshot, notices };
}

const isEditQueued = ({ queue }, edit) => queue.some(({ editId }) => editId === edit.editId);

const dequeueEdit = (replica, edit) => ({
  ...replica,
  queue: replica.queue.filter(({ editId }) => editId !== edit.editId),
});

const addEditNotice = (replica, edit, fields) => ({
  ...replica,
  notices: [...replica.notices, { id: edit.editId, edit, ...fields }],
});

/** Stores the slot but not the revision: the next pull must still return other members' changes. */
export function applyEditResponse(replica, edit, { applied, slot }) {
  if (!isEditQueued(replica, edit)) return replica;
  const otherSlots = replica.snapshot.slots.filter(({ id }) => id !== slot.id);
  const slots = slot.deleted ? otherSlots : [...otherSlots, slot];
  const updated = dequeueEdit({ ...replica, snapshot: { ...replica.snapshot, slots } }, edit);
  return applied ? updated : addEditNotice(updated, edit, { type: 'conflict', serverSlot: slot });
}

export function applyEditRejection(replica, edit, reason) {
  if (!isEditQueued(replica, edit)) return replica;
  return addEditNotice(dequeueEdit(replica, edit), edit, { type: 'rejected', reason });
}

/** Replaces the snapshot and adds a notice for each change made by another member. */
export function applyPullResponse(replica, { changes, ...snapshot }) {
  const newNotices = changes
    .filter((change) => change.editedBy !== replica.uid && hasChangedFields(change))
    .sort((a, b) => a.revision - b.revision)
    .map((change) => ({ id: `${snapshot.id}/${change.revision}`, type: 'changed', change }));
  const changeNotices = [...getChangeNotices(replica), ...newNotices].slice(-MAX_CHANGE_NOTICES);
  return { ...replica, snapshot, notices: [...getEditNotices(replica), ...changeNotices] };
}

/** Removes server data and keeps the account's unapplied edits. Returns null if there are none. */
export function stripServerData(replica) {
  if (replica.uploadPending) return replica;
  if (getUnappliedEdits(replica).length === 0) return null;
  const { id, name, ownerUid, updatedAt } = replica.snapshot;
  const snapshot = { id, name, ownerUid, updatedAt, members: [], slots: [] };
  return { ...replica, snapshot, notices: getEditNotices(replica) };
}
