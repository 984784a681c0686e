import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertOutcome, ok, secondDevice, tally, times } from './helpers/api.js';
import { accept, inviteTo, join, newFamily, newUpload, putSlot, share } from './helpers/family.js';
import { serverForFile } from './helpers/server.js';
import { assertNext, listen } from './helpers/sockets.js';

const server = await serverForFile();

test('signing out ends that token and its sockets, and no other', async () => {
  const { owner, member, path, slot } = await newFamily(server);
  const tablet = await secondDevice(server, owner);
  const [onPhone, onTablet] = [await listen(owner, path), await listen(tablet, path)];

  await assertOutcome(owner.post('/auth/signout', { everywhere: false }), '204');

  await assertNext(onPhone, { closed: 4401 });
  await assertOutcome(owner.get(path), '401 signed_out');
  await assertOutcome(tablet.get(path), '200');
  await ok(putSlot(member, path, slot));
  assert.equal((await onTablet.next()).type, 'slot-changed');
});

test('signing out everywhere locks a lost phone out', async () => {
  const { owner: lostPhone, member, path } = await newFamily(server);
  const tablet = await secondDevice(server, lostPhone);
  const live = await listen(lostPhone, path);

  await assertOutcome(tablet.post('/auth/signout', { everywhere: true }), '204');

  await assertNext(live, { closed: 4401 });
  assert.deepEqual(await tally([lostPhone.get(path), tablet.get(path)]), { '401 signed_out': 2 });
  await assertOutcome(member.get(path), '200');
});

test('a new name reaches the other members, whether set directly or at sign-in', async () => {
  const { owner, member, path, revision } = await newFamily(server);
  const live = await listen(owner, path);
  const shownName = async () => (await ok(owner.get(path))).members[1].name;

  const user = await ok(member.patch('/account', { name: ' Benny ' }));
  assert.deepEqual(user, { ...member.user, name: 'Benny' });
  await assertNext(live, { type: 'timetable-changed', revision: revision + 1 });
  assert.equal(await shownName(), 'Benny');

  await secondDevice(server, { user: { ...user, name: 'Dad' } });
  await assertNext(live, { type: 'timetable-changed', revision: revision + 2 });
  assert.equal(await shownName(), 'Dad');
});

test("deleting an owner's account deletes their timetables, tokens and sockets", async () => {
  const { owner, member, path } = await newFamily(server);
  const tablet = await secondDevice(server, owner);
  const [onTablet, ofMember] = [await listen(tablet, path), await listen(member, path)];

  await assertOutcome(owner.delete('/account'), '204');

  await assertNext(onTablet, { closed: 4401 });
  await assertNext(ofMember, { closed: 4404 });
  await assertOutcome(tablet.get('/timetables'), '401 signed_out');
  await assertOutcome(member.get(path), '404 timetable_not_found');
  assert.notEqual((await secondDevice(server, owner)).user.id, owner.user.id);
});

test("deleting a member's account keeps their edits, without their name", async () => {
  const { owner, member, path, slot } = await newFamily(server);
  await ok(putSlot(member, path, slot, { pickupTime: '17:00' }));

  await ok(member.delete('/account'));

  const { members, slots, changes } = await ok(owner.get(`${path}?revision=0`));
  assert.deepEqual(members, [{ uid: owner.user.id, name: 'Ana' }]);
  assert.equal(slots[0].pickupTime, '17:00');
  assert.deepEqual([changes[0].editorName, changes[0].after], [null, slots[0]]);
});

test('an account that is deleted while it joins, edits and uploads leaves nothing behind', async () => {
  async function race() {
    const { owner, member, path, slot } = await newFamily(server);
    const other = await share(owner);
    const own = await share(member);
    await join(member, own.path, owner);
    const code = await inviteTo(owner, other.path);
    const answers = await Promise.all([
      accept(member, code),
      member.delete('/account'),
      putSlot(member, path, slot),
      member.post('/timetables', newUpload()),
      owner.patch('/account', { name: 'Anna' }),
    ]);
    assert.deepEqual(
      answers.filter(({ status }) => status >= 500),
      [],
    );
    const left = await server.query('SELECT FROM timetables WHERE $1 = ANY (member_ids)', [
      member.user.id,
    ]);
    assert.equal(left.rowCount, 0);
  }
  await Promise.all(times(8, race));
});
