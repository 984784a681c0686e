/** Timetables, slots and members, made through the API. */
import { randomUUID } from 'node:crypto';
import { newPerson, ok } from './api.js';

/** A stamp `seconds` after the one that new slots have. All of them are in the past. */
export const stampAt = (seconds) => new Date(Date.UTC(2024, 0, 1, 0, 0, seconds)).toISOString();

export const newSlot = (fields) => ({
  id: randomUUID(),
  subject: 'Piano',
  kind: 'lesson',
  weekday: 2,
  start: '15:00',
  end: '16:00',
  place: 'Room 4',
  pickupTime: '16:10',
  pickupBy: 'Dad',
  deleted: false,
  updatedAt: stampAt(0),
  ...fields,
});

export const newUpload = (slots = []) => ({ id: randomUUID(), name: 'Mia', slots });

/** Uploads a timetable, and returns it with its `path`. */
export async function share(owner, slots) {
  const timetable = await ok(owner.post('/timetables', newUpload(slots)));
  return { ...timetable, path: `/timetables/${timetable.id}` };
}

export const inviteTo = async (owner, path) => (await ok(owner.post(`${path}/invite`))).code;

export const accept = (guest, code) => guest.post('/invites/accept', { code });

export const join = async (owner, path, guest) => ok(accept(guest, await inviteTo(owner, path)));

/** PUTs `slot` with `fields` on top, as a new edit unless they hold an `editId`. */
export const putSlot = (editor, path, slot, fields) =>
  editor.put(`${path}/slots/${slot.id}`, {
    ...slot,
    editId: randomUUID(),
    updatedAt: stampAt(1),
    ...fields,
  });

/** An owner and a member who share a timetable with one slot. */
export async function newFamily(server) {
  const [owner, member] = await Promise.all([newPerson(server, 'Ana'), newPerson(server, 'Ben')]);
  const { id, path, slots } = await share(owner, [newSlot()]);
  const { revision } = await join(owner, path, member);
  const memberPath = `${path}/members/${member.user.id}`;
  return { owner, member, id, path, memberPath, slot: slots[0], revision };
}
