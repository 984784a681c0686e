/** Handles an edit of a slot, exactly once. */
import { MAX_SLOTS } from '@hearthday/protocol';
import { Refusal } from '../refusal.js';
import { notifySafely } from '../services/push.js';
import { countSlots, findSlotAndVerdict, saveLosingEdit, saveWinningEdit } from '../store/slots.js';
import { lockAsMember } from './access.js';
import { nextVersion } from './lastWriteWins.js';

const isShown = (slot) => Boolean(slot) && !slot.deleted;

/** Returns `{applied, slot, revision}` once the verdict is committed. */
export async function editSlot({ db, push, log }, caller, fields) {
  const edit = { ...fields, timetableId: caller.timetableId, editedBy: caller.userId };
  const { change, ...answer } = await db.transaction((tx) => judge(tx, caller, edit));
  if (change && push) notifySafely(push, change, log);
  return answer;
}

async function judge(tx, caller, edit) {
  const { revision } = await lockAsMember(tx, caller);
  const { stored, verdict } = await findSlotAndVerdict(tx, edit);
  if (verdict !== null) return { applied: verdict, slot: stored, revision };

  const slot = nextVersion(stored, edit, Date.now());
  if (!slot) {
    await saveLosingEdit(tx, edit);
    return { applied: false, slot: stored, revision };
  }
  if (isShown(slot) && !isShown(stored) && (await countSlots(tx, slot.timetableId)) >= MAX_SLOTS) {
    throw new Refusal('too_many_slots');
  }
  const change = await saveWinningEdit(tx, { editId: edit.editId, before: stored, after: slot });
  return { applied: true, slot, revision: change.revision, change };
}
