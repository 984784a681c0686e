import assert from 'node:assert/strict';
import { test } from 'node:test';
import { clientOf, newPerson, ok } from './helpers/api.js';
import { inviteTo, join, newFamily, newSlot, putSlot, share, stampAt } from './helpers/family.js';
import { twoServersForFile } from './helpers/server.js';
import { assertNext, listen, openAs, openSocket } from './helpers/sockets.js';

const [server, otherServer] = await twoServersForFile();

/** A family whose member listens on another server process than the one that takes the calls. */
async function newListeningFamily() {
  const family = await newFamily(server);
  return { ...family, live: await listen(clientOf(otherServer, family.member), family.path) };
}

test('an edit on one server reaches sockets on both', async () => {
  const { owner, path, slot, revision, live } = await newListeningFamily();
  const own = await listen(owner, path);
  await ok(putSlot(owner, path, slot));
  const event = { type: 'slot-changed', revision: revision + 1, slotId: slot.id };
  await assertNext(live, event);
  await assertNext(own, event);
});

test('changes of name, invite and members are announced, each with its revision', async () => {
  const { owner, path, revision, live } = await newListeningFamily();
  const guest = await newPerson(server);
  await ok(owner.patch(path, { name: 'Leo' }));
  await inviteTo(owner, path);
  await ok(owner.delete(`${path}/invite`));
  await join(owner, path, guest);
  await ok(guest.delete(`${path}/members/${guest.user.id}`));
  for (let step = 1; step <= 6; step += 1) {
    await assertNext(live, { type: 'timetable-changed', revision: revision + step });
  }
});

test("a losing edit and another timetable's edits are not announced", async () => {
  const { owner, member, path, slot, revision, live } = await newListeningFamily();
  await ok(putSlot(owner, path, slot, { updatedAt: stampAt(-1) }));
  await ok(putSlot(member, (await share(member)).path, slot));
  await ok(owner.patch(path, { name: 'Leo' }));
  await assertNext(live, { type: 'timetable-changed', revision: revision + 1 });
});

test('a socket that opens amid edits misses none after its "ready"', async () => {
  const { owner, member, path, revision } = await newFamily(server);
  const opening = [];
  for (let edit = 0; edit < 20; edit += 1) {
    opening.push(openAs(clientOf(otherServer, member), `${path}/live`));
    await ok(putSlot(owner, path, newSlot()));
  }
  for (const live of await Promise.all(opening)) {
    const ready = await live.next();
    assert.equal(ready.type, 'ready');
    for (let next = ready.revision + 1; next <= revision + 20; next += 1) {
      assert.equal((await live.next()).revision, next);
    }
  }
});

const ENDINGS = {
  'a removal': [({ owner, memberPath }) => owner.delete(memberPath), 4404],
  leaving: [({ member, memberPath }) => member.delete(memberPath), 4404],
  'a deletion': [({ owner, path }) => owner.delete(path), 4404],
  'deleting all': [({ owner }) => owner.delete('/timetables?owned=me'), 4404],
  'a sign-out': [({ member }) => member.post('/auth/signout'), 4401],
  'deleting the account': [({ member }) => member.delete('/account'), 4401],
};

for (const [name, [end, closed]] of Object.entries(ENDINGS)) {
  test(`${name} on one server closes a socket on the other with ${closed}`, async () => {
    const family = await newListeningFamily();
    await ok(end(family));
    await assertNext(family.live, { closed });
  });
}

test('a first message without a valid token closes the socket', async () => {
  const { owner, path } = await newFamily(server);
  const messages = [
    '{',
    'null',
    Buffer.from([0xff, 0]),
    '{"type":"auth","token":"\\u0000"}',
    '{"type":"auth","token":[]}',
    JSON.stringify({ type: 'hello', token: owner.token }),
  ];
  for (const message of messages) {
    const live = await openSocket(server, `${path}/live?token=${owner.token}`);
    live.socket.send(message);
    await assertNext(live, { closed: 4401 });
  }
});

test('a message over 4 kB closes the socket, before or after "ready"', async () => {
  const { path, live: ready } = await newListeningFamily();
  for (const live of [ready, await openSocket(server, `${path}/live`)]) {
    live.socket.send('x'.repeat(4_097));
    await assertNext(live, { closed: 1009 });
  }
});

test('a bad id is refused before the socket opens', async () => {
  await assert.rejects(openSocket(server, '/timetables/nope/live'), /400/);
});
