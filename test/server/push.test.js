import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { startSharingServer } from '../support/sharingServer.js';
import { ok } from './helpers/api.js';
import { newFamily, newSlot, putSlot, stampAt } from './helpers/family.js';
import { assertNext, openAs } from './helpers/sockets.js';

async function register(client) {
  const device = await openAs(client, '/dev/push');
  await assertNext(device, { type: 'ready' });
  return device;
}

test('each applied edit is pushed once, to every member but its editor', async (t) => {
  const server = await startSharingServer();
  t.after(server.stop);
  const { owner, member, id, path, slot } = await newFamily(server);
  const neighbours = await newFamily(server);
  const [ofOwner, ofMember, ofNeighbour] = await Promise.all(
    [owner, member, neighbours.owner].map(register),
  );

  const edit = { editId: randomUUID(), pickupTime: '17:00' };
  await ok(putSlot(member, path, slot, edit));
  const [change] = (await ok(owner.get(`${path}/changes`))).changes;
  await assertNext(ofOwner, { type: 'notice', timetableId: id, timetableName: 'Mia', change });

  await ok(putSlot(member, path, slot, edit));
  await ok(putSlot(member, path, slot, { updatedAt: stampAt(-1) }));
  // What each device hears next shows that nothing came before it.
  const markers = [
    [member, path, ofOwner],
    [owner, path, ofMember],
    [neighbours.member, neighbours.path, ofNeighbour],
  ];
  for (const [editor, timetablePath, device] of markers) {
    const marker = await ok(putSlot(editor, timetablePath, newSlot()));
    assert.deepEqual((await device.next()).change.after, marker.slot);
  }
});

test('a failing push service never fails the edit', async (t) => {
  const server = await startSharingServer({ brokenPush: true, quiet: true });
  t.after(server.stop);
  const { owner, member, path, slot } = await newFamily(server);
  const answer = await ok(putSlot(member, path, slot, { pickupTime: '17:00' }));
  assert.equal(answer.applied, true);
  assert.deepEqual((await ok(owner.get(path))).slots, [answer.slot]);
});
