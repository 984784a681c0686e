/**
 * Converts slot drafts into a record change: timestamped, within the limits, and either stored
 * locally or appended to the replica's queue.
 *
 * @typedef {object} SlotDraft
 * @property {object} slot The new values. `updatedAt`, if set, is that of the version being edited.
 * @property {string[]} changed The fields to write.
 * @property {boolean} [restoreIfDeleted] Also writes `deleted` if the slot is no longer visible.
 */
import { MAX_SLOTS, slotSchema, withEdit } from '@hearthday/protocol';
import * as v from 'valibot';
import { Refusal } from '../utils/refusal';
import { getReplica, getServerTime } from './account';
import { getUnappliedEdits, indexSlotsById } from './replicas';
import { getTimetable } from './timetables';

/** Bounds the size of a replica, because Android cannot read a storage value over 2 MB. */
export const MAX_UNAPPLIED_EDITS = 500;

/** Returns the later of `serverTime` and 1 ms after the newest of `baseSlots`. */
function createTimestamp(serverTime, baseSlots) {
  const minimumTimes = baseSlots
    .filter((slot) => slot?.updatedAt)
    .map((slot) => Date.parse(slot.updatedAt) + 1);
  return new Date(Math.max(serverTime, ...minimumTimes)).toISOString();
}

function createEdit(draft, visibleSlot, { serverTime, newId }) {
  const mustRestore = draft.restoreIfDeleted && !visibleSlot && !draft.changed.includes('deleted');
  const changed = mustRestore ? [...draft.changed, 'deleted'] : draft.changed;
  const slot = v.parse(slotSchema, {
    ...withEdit(visibleSlot ?? draft.slot, draft.slot, changed),
    updatedAt: createTimestamp(serverTime, [draft.slot, visibleSlot]),
    // Only the server sets `editedBy`, so null marks a version that it has not stored.
    editedBy: null,
  });
  return { editId: newId(), slot, changed };
}

function enqueueEdits(replica, edits, noticeId) {
  const updated = {
    ...replica,
    queue: [...replica.queue, ...edits],
    notices: replica.notices.filter(({ id }) => id !== noticeId),
  };
  if (getUnappliedEdits(updated).length > MAX_UNAPPLIED_EDITS) throw new Refusal('sync.queueFull');
  return updated;
}

/**
 * Builds the record change that saves `drafts`, which all belong to one timetable. The notice
 * with the optional `noticeId` is dismissed in the same write.
 */
export function buildSaveSlotsChange(household, drafts, { now, newId, noticeId }) {
  const timetable = getTimetable(household, drafts[0].slot.timetableId);
  if (!timetable) throw new Refusal('sync.refusals.timetable_not_found');
  const serverTime = getServerTime(household, now);

  const slotsById = indexSlotsById(timetable.slots);
  const edits = [];
  for (const draft of drafts) {
    const edit = createEdit(draft, slotsById.get(draft.slot.id), { serverTime, newId });
    if (edit.slot.deleted) slotsById.delete(edit.slot.id);
    else slotsById.set(edit.slot.id, edit.slot);
    edits.push(edit);
  }
  if (slotsById.size > MAX_SLOTS && slotsById.size > timetable.slots.length) {
    throw new Refusal('sync.refusals.too_many_slots');
  }

  const detachNotices = noticeId ? [noticeId] : [];
  const replica = getReplica(household, timetable.id);
  if (replica) {
    return {
      put: { replicas: [enqueueEdits(replica, edits, noticeId)] },
      remove: { detachNotices },
    };
  }
  const slotIds = edits.map(({ slot }) => slot.id);
  return {
    put: { slots: slotIds.filter((id) => slotsById.has(id)).map((id) => slotsById.get(id)) },
    remove: { slots: slotIds.filter((id) => !slotsById.has(id)), detachNotices },
  };
}
