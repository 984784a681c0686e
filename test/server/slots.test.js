import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { assertOutcome, newPerson, ok, tally, times } from './helpers/api.js';
import { newFamily, newSlot, putSlot, share, stampAt } from './helpers/family.js';
import { serverForFile } from './helpers/server.js';

const server = await serverForFile();

/** A family with `edit(who, seconds, fields)`, which changes just those fields of its slot. */
async function newEditors() {
  const family = await newFamily(server);
  const edit = (who, seconds, fields, more) => {
    const body = { ...fields, changed: Object.keys(fields), updatedAt: stampAt(seconds), ...more };
    return ok(putSlot(who, family.path, family.slot, body));
  };
  return { ...family, edit };
}

test('a later edit wins, under the name on its token', async () => {
  const { owner, member, slot, revision, edit } = await newEditors();
  assert.deepEqual(await edit(member, 5, { pickupTime: '17:00' }, { editedBy: owner.user.id }), {
    applied: true,
    slot: { ...slot, pickupTime: '17:00', updatedAt: stampAt(5), editedBy: member.user.id },
    revision: revision + 1,
  });
});

test('an earlier or equal stamp loses, and gets the stored slot', async () => {
  const { owner, member, edit } = await newEditors();
  const won = await edit(owner, 5, { place: 'Gym' });
  assert.deepEqual(await edit(member, 4, { place: 'Hall' }), { ...won, applied: false });
  assert.deepEqual(await edit(member, 5, { place: 'Hall' }), { ...won, applied: false });
});

test("a replayed edit changes nothing, even after someone else's later edit", async () => {
  const { owner, member, path, edit } = await newEditors();
  // Stamped far ahead, so that only its id keeps it from winning again.
  const ahead = { updatedAt: '2999-01-01T00:00:00Z' };
  const replayable = { ...ahead, editId: randomUUID() };
  await edit(member, 0, { pickupTime: '17:00' }, replayable);
  const later = await edit(owner, 0, { pickupTime: '18:00' }, ahead);

  assert.equal(later.slot.pickupTime, '18:00');
  assert.deepEqual(await edit(member, 0, { pickupTime: '17:00' }, replayable), later);
  assert.equal((await ok(owner.get(`${path}/changes`))).changes.length, 2);
});

test('an edit that lost gets the same verdict when it is replayed', async () => {
  const { member, slot, revision, edit } = await newEditors();
  const editId = randomUUID();
  await edit(member, -1, { place: 'Gym' }, { editId });
  const replayed = await edit(member, 9, { place: 'Gym' }, { editId });
  assert.deepEqual(replayed, { applied: false, slot, revision });
});

test('ten copies of an edit at the same instant count once', async () => {
  const { member, revision, edit } = await newEditors();
  const editId = randomUUID();
  const answers = await Promise.all(times(10, () => edit(member, 1, { place: 'Gym' }, { editId })));
  for (const answer of answers)
    assert.deepEqual([answer.applied, answer.revision], [true, revision + 1]);
});

test('parallel edits end on the latest, with a history that has no gaps', async () => {
  const { owner, member, path, slot, revision, edit } = await newEditors();
  const answers = await Promise.all(
    times(30, (index) => edit(index % 2 ? owner : member, index + 1, { place: `Room ${index}` })),
  );
  const { slots, changes } = await ok(owner.get(`${path}?revision=${revision}`));
  assert.equal(slots[0].place, 'Room 29');
  assert.equal(changes.length, answers.filter(({ applied }) => applied).length);
  changes.forEach((change, index) => {
    assert.equal(change.revision, revision + index + 1);
    assert.deepEqual(change.before, changes[index - 1]?.after ?? slot);
  });
});

test("an edit of the place doesn't undo a pickup time that its editor hadn't seen", async () => {
  const { owner, member, edit } = await newEditors();
  await edit(member, 1, { pickupTime: '17:00' });
  const { slot } = await edit(owner, 2, { place: 'Gym' });
  assert.deepEqual([slot.pickupTime, slot.place], ['17:00', 'Gym']);
});

test('without a list of fields, or for a new slot, every field is written', async () => {
  const { owner, path, slot, edit } = await newEditors();
  await edit(owner, 1, { pickupTime: '17:00' });
  const whole = await ok(putSlot(owner, path, slot, { place: undefined, updatedAt: stampAt(2) }));
  assert.deepEqual([whole.slot.pickupTime, whole.slot.place], ['16:10', null]);
  const added = await ok(putSlot(owner, path, newSlot(), { changed: ['place'] }));
  assert.deepEqual(added.slot, { ...slot, id: added.slot.id, updatedAt: stampAt(1) });
});

test('start and end change together', async () => {
  const { owner, member, edit } = await newEditors();
  await edit(member, 1, { start: '08:00', end: '09:00' });
  const { slot } = await edit(owner, 2, { start: '15:30' });
  assert.deepEqual([slot.start, slot.end], ['15:30', '16:00']);
});

test('a deleted slot comes back only for a later edit that writes "deleted"', async () => {
  const { owner, member, path, edit } = await newEditors();
  const lost = { ...(await edit(owner, 5, { deleted: true })), applied: false };

  assert.deepEqual(await edit(member, 6, { place: 'Gym' }), lost);
  assert.deepEqual(await edit(member, 4, { deleted: false }), lost);
  assert.deepEqual((await ok(owner.get(path))).slots, []);

  const revived = await edit(member, 7, { deleted: false });
  assert.deepEqual((await ok(owner.get(path))).slots, [revived.slot]);
});

test("a stamp a year ahead doesn't block the next edit", async () => {
  const { owner, member, edit } = await newEditors();
  const nextYear = new Date(Date.now() + 365 * 86_400_000);
  const fast = await edit(member, 0, { place: 'Gym' }, { updatedAt: nextYear });
  assert.ok(fast.applied && Date.parse(fast.slot.updatedAt) <= Date.now());
  await sleep(2);
  const next = await edit(owner, 0, { place: 'Hall' }, { updatedAt: new Date() });
  assert.deepEqual([next.applied, next.slot.place], [true, 'Hall']);
});

test('a timetable holds 500 slots, and deleted ones make room', async () => {
  const owner = await newPerson(server);
  const gone = newSlot({ deleted: true });
  const { path, slots } = await share(owner, [gone, ...times(498, () => newSlot())]);
  const FULL = '409 too_many_slots';

  const calls = times(6, () => putSlot(owner, path, newSlot()));
  assert.deepEqual(await tally(calls), { 200: 2, [FULL]: 4 });
  await assertOutcome(putSlot(owner, path, slots[0], { place: 'Gym' }), '200');

  const revival = { deleted: false, editId: randomUUID() };
  await assertOutcome(putSlot(owner, path, gone, revival), FULL);
  await ok(putSlot(owner, path, slots[1], { deleted: true }));
  assert.equal((await ok(putSlot(owner, path, gone, revival))).applied, true);
});
