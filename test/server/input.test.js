import assert from 'node:assert/strict';
import { connect } from 'node:net';
import { text } from 'node:stream/consumers';
import { test } from 'node:test';
import { assertOutcome, clientOf, newEmail, newPerson, ok, tally, times } from './helpers/api.js';
import { accept, newFamily, newSlot, newUpload, putSlot, share } from './helpers/family.js';
import { serverForFile } from './helpers/server.js';

const server = await serverForFile();
const { owner, path, slot } = await newFamily(server);

const INVALID = '400 invalid';
const ODD_TEXT = ['a\0b', 'a\ud800b', '\udc00', 'x'.repeat(300), 7, true, [], {}];

test('a slot with a bad field is refused, naming the field', async () => {
  const bad = {
    subject: [...ODD_TEXT, undefined, null, '', '   ', 'x'.repeat(61)],
    place: [...ODD_TEXT, 'x'.repeat(81)],
    pickupBy: [...ODD_TEXT, 'x'.repeat(41)],
    kind: ['party', null],
    weekday: [0, 8, 1.5, '1'],
    start: ['24:00', '9:00', '15:60'],
    end: ['15:00', '14:00'],
    pickupTime: ['noon', 1600],
    deleted: ['yes', 1],
    updatedAt: [
      undefined,
      0,
      'today',
      '2026-02-31T00:00:00Z',
      '0000-01-01T00:00:00Z',
      '9999-12-31T23:59:59-23:00',
    ],
    editId: [undefined, 'nope', '\0'],
    changed: ['place', ['editedBy'], ['__proto__'], [1]],
  };
  for (const [field, values] of Object.entries(bad)) {
    for (const value of values) {
      const answer = await putSlot(owner, path, slot, { [field]: value });
      await assertOutcome(answer, INVALID, `${field}: ${JSON.stringify(value)}`);
      assert.match(answer.body.message, new RegExp(`^"${field}`));
    }
  }
  assert.deepEqual((await ok(owner.get(path))).slots, [slot]);
});

test('odd text is refused wherever a name, an address or a code goes', async () => {
  const calls = [...ODD_TEXT, '', null].flatMap((odd) => [
    owner.post('/auth/code', { email: odd }),
    owner.post('/auth/signin', { email: newEmail(), code: odd, name: 'Ana' }),
    owner.post('/auth/signin', { email: newEmail(), code: '12345678', name: odd }),
    owner.patch('/account', { name: odd }),
    owner.patch(path, { name: odd }),
    owner.post('/timetables', { ...newUpload(), name: odd }),
    owner.post('/timetables', { ...newUpload(), id: odd }),
    owner.post('/timetables', newUpload([odd])),
    accept(owner, odd),
  ]);
  assert.deepEqual(await tally(calls), { [INVALID]: calls.length });
});

test('an address with a line break or a second recipient is refused', async () => {
  const emails = [
    'a@example.com\r\nBcc: b@example.com',
    'a\n@example.com',
    'a@example.com, b@example.com',
    'Ana <a@example.com>',
  ];
  for (const email of emails) await assertOutcome(owner.post('/auth/code', { email }), INVALID);
});

test('a bad id or revision in the address is refused', async () => {
  const calls = ['nope', '%00', '%ff', '-1', '1e3', '9'.repeat(200), "' OR 1=1"].flatMap((odd) => [
    owner.get(`/timetables/${odd}`),
    owner.get(`${path}?revision=${odd}`),
    owner.delete(`${path}/members/${odd}`),
    putSlot(owner, path, { ...slot, id: odd }),
  ]);
  assert.deepEqual(await tally(calls), { [INVALID]: calls.length });
});

test("a body that isn't a JSON object in UTF-8 is refused", async () => {
  const bodies = [
    undefined,
    '{',
    'null',
    '[]',
    '"Leo"',
    '{"name":"Leo","__proto__":{"admin":true}}',
    '['.repeat(100_000) + ']'.repeat(100_000),
    Buffer.from('{"name":"L\xe9o"}', 'latin1'),
  ];
  for (const body of bodies) await assertOutcome(owner.send('PATCH', path, body), INVALID);
  const asText = owner.send('PATCH', path, '{"name":"Leo"}', { 'Content-Type': 'text/plain' });
  await assertOutcome(asText, INVALID);
});

test('an upload with a repeated slot id or over 500 slots is refused', async () => {
  for (const slots of [[slot, slot], times(501, () => newSlot())]) {
    await assertOutcome(owner.post('/timetables', newUpload(slots)), INVALID);
  }
});

test('a request may be 512 kB and no more', async () => {
  const rename = (bytes) => owner.send('PATCH', path, '{"name":"Mia"}'.padEnd(bytes));
  await assertOutcome(rename(512 * 1024), '200');
  await assertOutcome(rename(512 * 1024 + 1), '413 too_large');
  const padding = { 'X-Padding': 'x'.repeat(20_000) };
  await assertOutcome(owner.send('GET', path, undefined, padding), '413 too_large');
});

test("bytes that aren't HTTP get the API's error", async () => {
  const socket = connect(new URL(server.url).port, '127.0.0.1').end('hello\r\n\r\n');
  assert.match(await text(socket), /^HTTP\/1.1 400 .*"error":"invalid"/s);
});

test('Korean, Arabic, emoji and SQL come back unchanged', async () => {
  for (const name of [
    '피아노 학원',
    'درس الرياضيات',
    '👨‍👩‍👧 🇰🇷',
    '🎹'.repeat(40),
    `'); DROP TABLE "slots"; \\u0000`,
  ]) {
    const words = { subject: name, place: name, pickupBy: name };
    const person = await newPerson(server, name);
    const shared = await share(person, [newSlot(words)]);
    await ok(putSlot(person, shared.path, newSlot(words)));
    await ok(person.patch(shared.path, { name }));

    const back = await ok(person.get(`${shared.path}?revision=0`));
    const slots = [...back.slots, back.changes[0].after];
    const texts = slots.flatMap(({ subject, place, pickupBy }) => [subject, place, pickupBy]);
    assert.deepEqual([back.name, back.members[0].name, ...texts], Array(11).fill(name));
  }
});

test('every reply carries the time and forbids caching', async () => {
  const { revision } = await ok(owner.get(path));
  const since = Date.now();
  const paths = ['/health', path, `${path}?revision=${revision}`, `${path}/live`, '/nope', '/%ff'];
  const calls = [...paths.map((each) => owner.get(each)), clientOf(server).get(path)];
  const answers = await Promise.all(calls);
  assert.deepEqual(
    answers.map(({ status }) => status),
    [200, 200, 204, 400, 404, 400, 401],
  );
  for (const { headers } of answers) {
    const time = Number(headers.get('x-server-time'));
    assert.ok(time >= since && time <= Date.now());
    assert.equal(headers.get('cache-control'), 'no-store');
  }
});
