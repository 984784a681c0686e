import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertOutcome, newPerson, ok, tally, times } from './helpers/api.js';
import {
  accept,
  inviteTo,
  newFamily,
  newSlot,
  newUpload,
  putSlot,
  share,
} from './helpers/family.js';
import { serverForFile } from './helpers/server.js';

const server = await serverForFile();

const INSTANT = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/;

test('an upload comes back whole, with defaults filled in and deleted slots left out', async () => {
  const owner = await newPerson(server, 'Ana');
  const uid = owner.user.id;
  const { place, pickupTime, pickupBy, deleted, ...bare } = newSlot();
  const upload = newUpload([{ ...bare, editedBy: 'someone else' }, newSlot({ deleted: true })]);

  const { status, body } = await owner.post('/timetables', upload);

  const { revision, updatedAt, ...rest } = body;
  const defaults = { place: null, pickupTime: null, pickupBy: null, deleted: false };
  assert.equal(status, 201);
  assert.ok(Number.isSafeInteger(revision));
  assert.match(updatedAt, INSTANT);
  assert.deepEqual(rest, {
    id: upload.id,
    name: 'Mia',
    ownerUid: uid,
    memberUids: [uid],
    members: [{ uid, name: 'Ana' }],
    slots: [{ ...bare, ...defaults, timetableId: upload.id, editedBy: uid }],
    inviteCode: null,
    inviteExpires: null,
  });
});

test('a repeated upload changes nothing, even at the same instant', async () => {
  const owner = await newPerson(server);
  const upload = newUpload([newSlot()]);
  const calls = times(5, () => owner.post('/timetables', upload));
  assert.deepEqual(await tally(calls), { 200: 4, 201: 1 });
  const again = await ok(owner.post('/timetables', { ...upload, name: 'Leo', slots: [] }));
  assert.deepEqual(again, await ok(calls[0]));
});

test("an upload's stamps are capped at the server's time", async () => {
  const owner = await newPerson(server);
  const upload = newUpload([newSlot({ updatedAt: '2999-01-01T00:00:00Z' })]);
  const { body, headers } = await owner.post('/timetables', upload);
  assert.ok(Date.parse(body.slots[0].updatedAt) <= Number(headers.get('x-server-time')));
});

test('an account owns at most 50 timetables, and can still repeat an upload then', async () => {
  const owner = await newPerson(server);
  const { id } = await share(owner);
  const calls = times(55, () => owner.post('/timetables', newUpload()));
  assert.deepEqual(await tally(calls), { 201: 49, '409 too_many_timetables': 6 });
  await assertOutcome(owner.post('/timetables', { ...newUpload(), id }), '200');
});

test('a pull gives the changes since a revision, oldest first', async () => {
  const { owner, member, path, slot, revision } = await newFamily(server);
  const edited = await ok(putSlot(member, path, slot, { pickupTime: '17:00' }));
  const added = await ok(putSlot(owner, path, newSlot()));

  const { changes } = await ok(owner.get(`${path}?revision=${revision}`));

  const by = ({ user }) => ({ editedBy: user.id, editorName: user.name });
  assert.match(changes[0].at, INSTANT);
  assert.deepEqual(
    changes.map(({ at, ...change }) => change),
    [
      { revision: revision + 1, ...by(member), before: slot, after: edited.slot },
      { revision: revision + 2, ...by(owner), before: null, after: added.slot },
    ],
  );
  assert.deepEqual((await ok(owner.get(`${path}?revision=${revision + 1}`))).changes, [changes[1]]);
  assert.deepEqual((await ok(owner.get(`${path}?revision=${revision + 9}`))).changes, []);
  assert.equal((await ok(owner.get(path))).changes, undefined);
});

test('the history holds the newest 100 changes, newest first', async () => {
  const { owner, path, revision } = await newFamily(server);
  await Promise.all(times(103, () => ok(putSlot(owner, path, newSlot()))));
  const { changes } = await ok(owner.get(`${path}/changes`));
  assert.deepEqual(
    changes.map((change) => change.revision),
    times(100, (index) => revision + 103 - index),
  );
});

test("deleting one's own timetables spares those that one has joined", async () => {
  const { member, id } = await newFamily(server);
  await Promise.all([share(member), share(member)]);
  await assertOutcome(member.delete('/timetables'), '400 invalid');
  await assertOutcome(member.delete('/timetables?owned=me'), '204');
  const { timetables } = await ok(member.get('/timetables'));
  assert.deepEqual(
    timetables.map((timetable) => timetable.id),
    [id],
  );
});

test('a timetable that is shared again starts afresh, past its old revisions', async () => {
  const { owner, member, id, path, slot } = await newFamily(server);
  const { revision } = await ok(putSlot(owner, path, slot));
  const code = await inviteTo(owner, path);
  await ok(owner.delete(path));

  await assertOutcome(owner.post('/timetables', { ...newUpload(), id }), '201');

  const again = await ok(owner.get(`${path}?revision=0`));
  assert.ok(again.revision > revision);
  assert.deepEqual([again.slots, again.changes], [[], []]);
  await assertOutcome(member.get(path), '404 timetable_not_found');
  await assertOutcome(accept(member, code), '404 invite_unknown');
});
