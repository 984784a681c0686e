import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import {
  assertOutcome,
  clientOf,
  fromNetwork,
  newPerson,
  ok,
  tally,
  times,
} from './helpers/api.js';
import { accept, inviteTo, join, newFamily } from './helpers/family.js';
import { age, twoServersForFile } from './helpers/server.js';

const servers = await twoServersForFile();
const [server] = servers;

const UNKNOWN = '404 invite_unknown';
const USED = '409 invite_used';

/** Fresh accounts, spread over both servers. */
const newGuests = (count) =>
  Promise.all(times(count, async (at) => clientOf(servers[at % 2], await server.signUp('Gran'))));

async function newInvitation() {
  const family = await newFamily(server);
  const code = await inviteTo(family.owner, family.path);
  return { ...family, code, guest: await newPerson(server, 'Gran') };
}

test('a code has eight plain characters, and the owner can read it again', async () => {
  const { owner, path } = await newFamily(server);
  const { code, expiresAt } = await ok(owner.post(`${path}/invite`));
  assert.match(code, /^[A-HJKMNP-TW-Z2-9]{8}$/);
  const { inviteCode, inviteExpires } = await ok(owner.get(path));
  assert.deepEqual([inviteCode, inviteExpires], [code, expiresAt]);
});

test('a code in any case, with spaces and hyphens, admits one person', async () => {
  const { owner, guest, path, slot, code } = await newInvitation();
  const typed = ` ${code.slice(0, 4).toLowerCase()} - ${code.slice(4)} `;
  const { slots, members, memberUids } = await ok(accept(guest, typed));

  assert.deepEqual(slots, [slot]);
  assert.deepEqual(
    members.map(({ name }) => name),
    ['Ana', 'Ben', 'Gran'],
  );
  assert.deepEqual(
    members.map(({ uid }) => uid),
    memberUids,
  );
  assert.equal((await ok(owner.get(path))).inviteCode, null);
  await assertOutcome(accept(await newPerson(server), code), USED);
});

test('a code lasts seven days', async () => {
  const { owner, guest, path, code } = await newInvitation();
  await age(server, 'invites', { code }, '167 hours');
  assert.equal((await ok(owner.get(path))).inviteCode, code);
  await age(server, 'invites', { code }, '1 hour');
  assert.equal((await ok(owner.get(path))).inviteCode, null);
  await assertOutcome(accept(guest, code), '410 invite_expired');
});

test('a code that was replaced or revoked is unknown', async () => {
  const { owner, guest, path, code } = await newInvitation();
  const next = await inviteTo(owner, path);
  await assertOutcome(accept(guest, code), UNKNOWN);
  await ok(owner.delete(`${path}/invite`));
  await assertOutcome(accept(guest, next), UNKNOWN);
});

test("a member who enters a code doesn't use it up, and a retry succeeds", async () => {
  const { owner, member, guest, id, code } = await newInvitation();
  assert.equal((await ok(accept(owner, code))).id, id);
  assert.equal((await ok(accept(member, code))).id, id);
  const joined = await ok(accept(guest, code));
  assert.deepEqual(await ok(accept(guest, code)), joined);
});

test('a removed member gets back in with neither their old code nor the open one', async () => {
  const { owner, guest, path, code } = await newInvitation();
  await ok(accept(guest, code));
  const open = await inviteTo(owner, path);
  await ok(owner.delete(`${path}/members/${guest.user.id}`));
  await assertOutcome(accept(guest, code), USED);
  await assertOutcome(accept(guest, open), UNKNOWN);
});

test("a member who leaves doesn't take someone else's invite along", async () => {
  const { member, guest, path, memberPath, code } = await newInvitation();
  await ok(member.delete(memberPath));
  await assertOutcome(member.get(path), '404 timetable_not_found');
  await assertOutcome(accept(guest, code), '200');
});

test('20 accounts racing for one code admit exactly one', async () => {
  const { owner, path, code } = await newInvitation();
  const guests = await newGuests(20);
  // Each from its own network, or the lock on that network's quota would line them up.
  const calls = guests.map((guest, at) => accept(fromNetwork(guest, at), code));
  assert.deepEqual(await tally(calls), { 200: 1, [USED]: 19 });
  assert.equal((await ok(owner.get(path))).members.length, 3);
});

test('no race between inviting and accepting makes a fifth member', async () => {
  const { owner, path } = await newFamily(server);
  const guests = (await newGuests(6)).map(fromNetwork);
  let invite = await owner.post(`${path}/invite`);
  for (let round = 0; round < 200 && invite.status === 201; round += 1) {
    const accepts = guests.map((guest) => accept(guest, invite.body.code));
    await sleep(round);
    [invite] = await Promise.all([owner.post(`${path}/invite`), ...accepts]);
  }
  await assertOutcome(invite, '409 timetable_full');
  const { members, inviteCode } = await ok(owner.get(path));
  assert.deepEqual([members.length, inviteCode], [4, null]);
});

test('a full timetable refuses even a valid code', async () => {
  const { owner, id, path } = await newFamily(server);
  const [third, fourth, fifth] = await newGuests(3);
  await join(owner, path, third);
  await join(owner, path, fourth);
  await server.query(`INSERT INTO invites VALUES ('ABCDEFGH', $1, false, 'infinity')`, [id]);
  await assertOutcome(accept(fifth, 'ABCDEFGH'), '409 timetable_full');
});
