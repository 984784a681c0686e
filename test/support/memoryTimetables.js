/** The timetable store of the in-memory API. Conflicts are resolved by the server's `nextVersion`. */
import { randomUUID } from 'node:crypto';
import { SLOT_FIELDS, slotSchema } from '@hearthday/protocol';
import * as v from 'valibot';
import { firstVersion, nextVersion } from '../../server/actions/lastWriteWins';

const MAX_TIMESTAMP = '2199-01-01T00:00:00.000Z';

/** `onChange(timetableId, event)` receives each event of the live channel. */
export function createTimetableStore({ clock, onChange }) {
  const timetables = new Map();
  const appliedByEditId = new Map();
  const getTimestamp = () => new Date(clock.now()).toISOString();

  function createTimetable(owner, { id = randomUUID(), name, slots = [] }) {
    const createSlot = (fields) => {
      const slot = { id: randomUUID(), updatedAt: getTimestamp(), ...fields, timetableId: id };
      return firstVersion(v.parse(slotSchema, { ...slot, editedBy: owner.id }), clock.now());
    };
    const timetable = {
      id,
      name,
      ownerUid: owner.id,
      users: [owner],
      revision: 1,
      updatedAt: getTimestamp(),
      slots: slots.map(createSlot),
      changes: [],
    };
    timetables.set(id, timetable);
    return timetable;
  }

  function updateTimetable(timetable, fields, event = { type: 'timetable-changed' }) {
    const revision = timetable.revision + 1;
    Object.assign(timetable, fields, { revision, updatedAt: getTimestamp() });
    onChange(timetable.id, { ...event, revision });
  }

  const findSlot = (timetable, slotId) => timetable.slots.find(({ id }) => id === slotId) ?? null;

  /** Returns false if the stored slot is newer than `edit`. */
  function applyEdit(timetable, editor, edit) {
    const before = findSlot(timetable, edit.id);
    const editedBy = editor.id;
    const after = nextVersion(
      before,
      { ...edit, timetableId: timetable.id, editedBy },
      clock.now(),
    );
    if (!after) return false;
    const revision = timetable.revision + 1;
    const change = {
      revision,
      at: getTimestamp(),
      editedBy,
      editorName: editor.name,
      before,
      after,
    };
    const fields = {
      slots: [...timetable.slots.filter((slot) => slot !== before), after],
      changes: [...timetable.changes, change],
    };
    updateTimetable(timetable, fields, { type: 'slot-changed', slotId: after.id });
    return true;
  }

  function putSlot(timetable, editor, edit) {
    if (!appliedByEditId.has(edit.editId)) {
      appliedByEditId.set(edit.editId, applyEdit(timetable, editor, edit));
    }
    return {
      applied: appliedByEditId.get(edit.editId),
      slot: findSlot(timetable, edit.id),
      revision: timetable.revision,
    };
  }

  /** Updates the slot `fields.id` regardless of its timestamp, or adds a slot without that id. */
  function overwriteSlot(timetable, editor, fields) {
    const slot = v.parse(slotSchema, {
      id: randomUUID(),
      ...findSlot(timetable, fields.id),
      ...fields,
      timetableId: timetable.id,
      updatedAt: MAX_TIMESTAMP,
    });
    applyEdit(timetable, editor, { ...slot, changed: SLOT_FIELDS });
  }

  return { timetables, createTimetable, updateTimetable, putSlot, overwriteSlot };
}

/** Returns the API representation of `timetable` for `user`. */
export function serializeTimetable(timetable, user) {
  const { changes, users, slots, inviteCode, inviteExpires, ...fields } = timetable;
  return {
    ...fields,
    ...(user.id === timetable.ownerUid && { inviteCode, inviteExpires }),
    members: users.map(({ id, name }) => ({ uid: id, name })),
    memberUids: users.map(({ id }) => id),
    slots: slots.filter(({ deleted }) => !deleted),
  };
}
