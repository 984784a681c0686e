import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  assertOutcome,
  clientOf,
  fromNetwork,
  newEmail,
  newPerson,
  secondDevice,
  tally,
  times,
} from './helpers/api.js';
import { accept, inviteTo, newFamily } from './helpers/family.js';
import { twoServersForFile } from './helpers/server.js';
import { assertNext, listen, openAs } from './helpers/sockets.js';

const servers = await twoServersForFile({ unlimited: false });
const [server] = servers;

const SLOW_DOWN = '429 slow_down';
const UNKNOWN = '404 invite_unknown';

/** `count` calls at once, through the two servers in turn. */
const spread = (count, who, call) =>
  tally(times(count, (at) => call(clientOf(servers[at % 2], who(at)))));

const askForCodes = (count, email, from) =>
  spread(
    count,
    (at) => ({ from: from(at) }),
    (as) => as.post('/auth/code', { email }),
  );

async function assertToldToWait(call, mostSeconds) {
  await assertOutcome(call, SLOW_DOWN);
  const seconds = Number((await call).headers.get('retry-after'));
  assert.ok(seconds > 0 && seconds <= mostSeconds, `Retry-After is ${seconds}`);
}

test('an address gets 5 codes an hour from one network, which locks no other out', async () => {
  const email = newEmail();
  const home = fromNetwork(clientOf(server), 1);
  assert.deepEqual(await askForCodes(12, email, () => '192.0.2.1'), { 204: 5, [SLOW_DOWN]: 7 });
  await assertToldToWait(home.post('/auth/code', { email: email.toUpperCase() }), 3_600);
  await assertOutcome(fromNetwork(home, 2).post('/auth/code', { email }), '204');

  await server.query(`UPDATE quota_uses SET expires_at = expires_at - interval '1 hour'`);
  await assertOutcome(home.post('/auth/code', { email }), '204');
});

test('the addresses of one IPv6 line count as one network', async () => {
  const outcomes = await askForCodes(6, newEmail(), (at) => `2001:db8::${at + 1}`);
  assert.deepEqual(outcomes, { 204: 5, [SLOW_DOWN]: 1 });
});

test('an address gets 30 codes a day in all', async () => {
  const outcomes = await askForCodes(35, newEmail(), (at) => `198.51.100.${at}`);
  assert.deepEqual(outcomes, { 204: 30, [SLOW_DOWN]: 5 });
});

test('a shared network address gets 300 sign-in calls a minute', async () => {
  const school = fromNetwork(clientOf(server), 3);
  const signIn = () => school.post('/auth/signin', {});
  assert.deepEqual(await inBatches(300, signIn), { '400 invalid': 300 });
  await assertToldToWait(signIn(), 60);
});

test('an account gets 10 failed invite tries an hour, and then not even a right one', async () => {
  const { owner, member, path } = await newFamily(server);
  const who = (at) => ({ ...member, from: `203.0.113.${at}` });
  const outcomes = await spread(25, who, (as) => accept(as, 'ABCDEFGH'));
  assert.deepEqual(outcomes, { [UNKNOWN]: 10, [SLOW_DOWN]: 15 });
  await assertToldToWait(accept(member, await inviteTo(owner, path)), 3_600);
});

test('a network address gets 100 failed invite tries an hour', async () => {
  const people = await Promise.all(times(12, () => newPerson(server)));
  const who = (at) => ({ ...people[at % 12], from: '192.0.2.4' });
  const outcomes = await spread(108, who, (as) => accept(as, 'ABCDEFGH'));
  assert.deepEqual(outcomes, { [UNKNOWN]: 100, [SLOW_DOWN]: 8 });
});

test('an account gets 1,200 requests a minute over all its devices', async () => {
  const [phone, neighbour] = [await newPerson(server), await newPerson(server)];
  const tablet = await secondDevice(server, phone);
  assert.deepEqual(await inBatches(1_200, () => phone.get('/timetables')), { 200: 1_200 });
  await assertToldToWait(tablet.get('/timetables'), 60);
  await assertOutcome(neighbour.get('/timetables'), '200');
});

test('an account holds 250 sockets on a server, and the next is told to try later', async () => {
  const { owner, path } = await newFamily(server);
  for (let opened = 0; opened < 250; opened += 25)
    await Promise.all(times(25, () => listen(owner, path)));
  await assertNext(await openAs(owner, `${path}/live`), { closed: 1013 });
});

async function inBatches(count, call) {
  const answers = [];
  while (answers.length < count) answers.push(...(await Promise.all(times(20, call))));
  return tally(answers);
}
