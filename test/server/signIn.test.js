import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertOutcome, clientOf, newEmail, newPerson, ok, tally, times } from './helpers/api.js';
import { age, twoServersForFile } from './helpers/server.js';

const servers = await twoServersForFile();
const [server] = servers;
const guest = clientOf(server);

const REJECTED = '401 code_rejected';

async function requestCode(email) {
  await assertOutcome(guest.post('/auth/code', { email }), '204');
  return server.codeFor(email);
}

const signIn = (email, code, through = guest) =>
  through.post('/auth/signin', { email, code, name: 'Ana' });

const wrongCode = (code, index) => String((Number(code) + 1 + index) % 1e8).padStart(8, '0');

const guess = (email, code, count) =>
  tally(times(count, (at) => signIn(email, wrongCode(code, at), clientOf(servers[at % 2]))));

test('a code of eight digits gives a token once, even when sent twice at the same instant', async () => {
  const email = newEmail();
  const code = await requestCode(email);
  assert.match(code, /^\d{8}$/);
  const calls = servers.map((each) => signIn(email, code, clientOf(each)));
  assert.deepEqual(await tally(calls), { 200: 1, [REJECTED]: 1 });
});

test('an address is the same account in any case, and a code may hold spaces', async () => {
  const { user } = await server.signUp('Ana');
  const typed = `  ${user.email.toUpperCase()} `;
  const code = await requestCode(typed);
  const again = await ok(signIn(typed, `${code.slice(0, 4)} ${code.slice(4)}`));
  assert.deepEqual(again.user, { id: user.id, email: user.email, name: 'Ana' });
});

test('a code works only for the address that it was sent to', async () => {
  await assertOutcome(signIn(newEmail(), await requestCode(newEmail())), REJECTED);
});

test('a code lasts ten minutes', async () => {
  const email = newEmail();
  const [first, second] = [await requestCode(email), await requestCode(email)];
  await age(server, 'sign_in_codes', { email }, '9 minutes');
  await assertOutcome(signIn(email, first), '200');
  await age(server, 'sign_in_codes', { email }, '1 minute');
  await assertOutcome(signIn(email, second), REJECTED);
});

test('a resend leaves earlier codes valid, and so do four wrong tries', async () => {
  const email = newEmail();
  const [first, second] = [await requestCode(email), await requestCode(email)];
  await guess(email, first, 4);
  await assertOutcome(signIn(email, first), '200');
  await assertOutcome(signIn(email, second), '200');
});

test("five wrong tries end every code, and a resend doesn't reset the count", async () => {
  const email = newEmail();
  const first = await requestCode(email);
  await guess(email, first, 4);
  const second = await requestCode(email);
  await guess(email, first, 1);
  await assertOutcome(signIn(email, second), REJECTED);
  await assertOutcome(signIn(email, first), REJECTED);
  await assertOutcome(signIn(email, await requestCode(email)), '200');
});

test('50 parallel guesses through two servers get 5 tries', async () => {
  const email = newEmail();
  const code = await requestCode(email);
  // A guess that meets a live code updates its row, and no answer shows that.
  await server.query(`
    CREATE TABLE tries (email text);
    CREATE FUNCTION log_try() RETURNS trigger LANGUAGE plpgsql
      AS 'BEGIN INSERT INTO tries VALUES (NEW.email); RETURN NEW; END';
    CREATE TRIGGER log_try AFTER UPDATE ON sign_in_codes FOR EACH ROW EXECUTE FUNCTION log_try()`);

  assert.deepEqual(await guess(email, code, 50), { [REJECTED]: 50 });

  assert.equal((await server.query('SELECT FROM tries WHERE email = $1', [email])).rowCount, 5);
  await assertOutcome(signIn(email, code), REJECTED);
});

test('a token has 256 bits, and neither it nor a code is stored', async () => {
  const { token, user } = await server.signUp('Ana');
  const code = await requestCode(user.email);
  assert.equal(Buffer.from(token, 'base64url').length, 32);
  const { rows } = await server.query(
    'SELECT s::text, c::text FROM sessions s, sign_in_codes c WHERE user_id = $1 AND email = $2',
    [user.id, user.email],
  );
  assert.equal(rows.length, 1);
  assert.doesNotMatch(JSON.stringify(rows), new RegExp(`${token}|${code}`));
});

test('a token expires after 180 days without use, and each use starts them again', async () => {
  const person = await newPerson(server);
  const useAfter = async (idle) => {
    await age(server, 'sessions', { user_id: person.user.id }, idle);
    return person.get('/timetables');
  };
  await assertOutcome(useAfter('179 days'), '200');
  await assertOutcome(useAfter('179 days'), '200');
  await assertOutcome(useAfter('180 days 2 hours'), '401 signed_out');
});
