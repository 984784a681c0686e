import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import {
  assertOutcome,
  clientOf,
  newPerson,
  ok,
  secondDevice,
  tally,
  times,
} from './helpers/api.js';
import {
  accept,
  inviteTo,
  join,
  newFamily,
  newSlot,
  newUpload,
  putSlot,
  share,
} from './helpers/family.js';
import { serverForFile } from './helpers/server.js';
import { assertNext, openAs } from './helpers/sockets.js';

const server = await serverForFile();

const NOT_IN = '404 timetable_not_found';
const OWNER_ONLY = '403 owner_only';
const SIGNED_OUT = '401 signed_out';

/** A family with one more member, and everyone who must be kept out of its timetable. */
async function newCast() {
  const family = await newFamily(server);
  const { owner, path } = family;
  const [other, removed, stranger] = await Promise.all(times(3, () => newPerson(server)));
  await join(owner, path, other);
  await join(owner, path, removed);
  await ok(owner.delete(`${path}/members/${removed.user.id}`));
  const signedOut = await secondDevice(server, owner);
  await ok(signedOut.post('/auth/signout'));
  const { revision } = await ok(owner.get(path));
  return { ...family, revision, other, removed, stranger, signedOut };
}

// The call, then what the member gets, then what the owner gets.
const TIMETABLE_CALLS = {
  read: [(as, { path }) => as.get(path), '200', '200'],
  poll: [(as, { path, revision }) => as.get(`${path}?revision=${revision}`), '204', '204'],
  history: [(as, { path }) => as.get(`${path}/changes`), '200', '200'],
  rename: [(as, { path }) => as.patch(path, { name: 'Leo' }), '200', '200'],
  edit: [(as, { path, slot }) => putSlot(as, path, slot, { place: 'Gym' }), '200', '200'],
  invite: [(as, { path }) => as.post(`${path}/invite`), OWNER_ONLY, '201'],
  revoke: [(as, { path }) => as.delete(`${path}/invite`), OWNER_ONLY, '204'],
  leave: [(as, { memberPath }) => as.delete(memberPath), '204', '204'],
  'remove another member': [
    (as, { path, other }) => as.delete(`${path}/members/${other.user.id}`),
    OWNER_ONLY,
    '204',
  ],
  'remove the owner': [
    (as, { path, owner }) => as.delete(`${path}/members/${owner.user.id}`),
    OWNER_ONLY,
    '409 owner_cannot_leave',
  ],
  delete: [(as, { path }) => as.delete(path), OWNER_ONLY, '204'],
};

for (const [name, [call, forMember, forOwner]] of Object.entries(TIMETABLE_CALLS)) {
  test(`${name}: as signed out, stranger, removed member, member and owner`, async () => {
    const cast = await newCast();
    const before = await ok(cast.owner.get(cast.path));

    await assertOutcome(call(clientOf(server), cast), SIGNED_OUT);
    await assertOutcome(call(cast.signedOut, cast), SIGNED_OUT);
    await assertOutcome(call(cast.stranger, cast), NOT_IN);
    await assertOutcome(call(cast.removed, cast), NOT_IN);
    assert.deepEqual(await ok(cast.owner.get(cast.path)), before);

    await assertOutcome(call(cast.member, cast), forMember);
    await assertOutcome(call(cast.owner, cast), forOwner);
  });
}

test('the socket and the list show a timetable to its members only', async () => {
  const { owner, member, removed, stranger, signedOut, id, path, revision } = await newCast();
  const listed = { id, name: 'Mia', ownerUid: owner.user.id, revision };
  for (const insider of [owner, member]) {
    await assertNext(await openAs(insider, `${path}/live`), { type: 'ready', revision });
    assert.deepEqual(await ok(insider.get('/timetables')), { timetables: [listed] });
  }
  for (const outsider of [removed, stranger]) {
    await assertNext(await openAs(outsider, `${path}/live`), { closed: 4404 });
    assert.deepEqual(await ok(outsider.get('/timetables')), { timetables: [] });
  }
  await assertNext(await openAs(signedOut, `${path}/live`), { closed: 4401 });
});

test('nobody but the owner can take a timetable over or delete it in bulk', async () => {
  const { owner, member, removed, stranger, id, path, revision } = await newCast();
  for (const as of [member, removed, stranger]) {
    await assertOutcome(as.post('/timetables', { ...newUpload(), id }), '409 id_taken');
    await assertOutcome(as.delete('/timetables?owned=me'), '204');
  }
  await assertOutcome(owner.get(`${path}?revision=${revision}`), '204');
});

test('the calls about an account need a token', async () => {
  for (const as of [clientOf(server), clientOf(server, { token: 'not-a-token' })]) {
    const calls = [
      as.post('/auth/signout'),
      as.patch('/account', { name: 'Eve' }),
      as.delete('/account'),
      as.get('/timetables'),
      as.post('/timetables', newUpload()),
      as.delete('/timetables?owned=me'),
      accept(as, 'ABCDEFGH'),
    ];
    assert.deepEqual(await tally(calls), { [SIGNED_OUT]: calls.length });
  }
});

test("a missing timetable and someone else's look the same", async () => {
  const { path } = await newFamily(server);
  const stranger = await newPerson(server);
  const missing = await stranger.get(`/timetables/${randomUUID()}`);
  assert.deepEqual(missing.body, (await stranger.get(path)).body);
});

test("a slot id from another timetable can't be read or overwritten", async () => {
  const { owner, path, slot } = await newFamily(server);
  const editId = randomUUID();
  const theirs = await ok(putSlot(owner, path, slot, { editId, place: 'Back gate' }));
  const stranger = await newPerson(server);
  const own = await share(stranger);

  const lookalike = newSlot({ id: slot.id, timetableId: slot.timetableId, place: null });
  const answer = await ok(putSlot(stranger, own.path, lookalike, { editId, changed: ['subject'] }));
  const uploaded = await share(stranger, [lookalike]);

  assert.deepEqual([answer.slot.timetableId, answer.slot.place], [own.id, null]);
  assert.deepEqual([uploaded.slots[0].timetableId, uploaded.slots[0].place], [uploaded.id, null]);
  assert.deepEqual((await ok(owner.get(path))).slots, [theirs.slot]);
});

test('a member sees neither the invite nor any mail address', async () => {
  const { owner, member, path, slot } = await newFamily(server);
  const code = await inviteTo(owner, path);
  await ok(putSlot(owner, path, slot));
  const calls = [
    member.get(`${path}?revision=0`),
    member.get(`${path}/changes`),
    member.patch(path, { name: 'Leo' }),
    accept(member, code),
  ];
  const seen = JSON.stringify(await Promise.all(calls.map(ok)));
  assert.doesNotMatch(seen, new RegExp(`@|invite|${code}`));
});
