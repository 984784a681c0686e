import assert from 'node:assert/strict';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { after, test } from 'node:test';
import { SMTPServer } from 'smtp-server';
import { createTestDatabase } from '../support/database.js';
import { assertOutcome, clientOf, fromNetwork, newEmail, ok, tally, times } from './helpers/api.js';
import { inviteTo, newSlot, putSlot, share } from './helpers/family.js';
import { deadAddress, runEntry } from './helpers/processes.js';
import { assertNext, listen } from './helpers/sockets.js';

const database = await createTestDatabase();
after(database.drop);

/** A real SMTP listener on loopback. It accepts a mail once `beforeAccepting` has resolved. */
async function startMailbox(t, beforeAccepting = async () => {}) {
  const mails = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, { envelope }, done) {
      const to = envelope.rcptTo.map(({ address }) => address);
      mails.push({ from: envelope.mailFrom.address, to, source: await text(stream) });
      beforeAccepting().then(() => done(), done);
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  t.after(() => smtp.close());
  return { mails, SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}` };
}

const run = async (t, env) =>
  runEntry(t, 'server/main.js', {
    DATABASE_URL: database.url,
    SMTP_URL: `smtp://${await deadAddress(t)}`,
    MAIL_FROM: 'Hearthday <hello@example.com>',
    ...env,
  });

async function start(t, env) {
  const server = await run(t, env);
  const url = await server.printed(/listening at ([^"]+)/);
  return { ...server, url, guest: clientOf({ url }) };
}

test('a code arrives over SMTP and signs in, and the JSON log holds no secret', async (t) => {
  const { mails, SMTP_URL } = await startMailbox(t);
  const server = await start(t, { SMTP_URL });
  const email = newEmail();

  await assertOutcome(server.guest.post('/auth/code', { email }), '204');
  const [{ from, to, source }] = mails;
  assert.deepEqual([from, to], ['hello@example.com', [email]]);
  const [, code] = source.match(/code is (\d{8})\./);
  const signedIn = await ok(server.guest.post('/auth/signin', { email, code, name: 'Ana' }));
  const owner = clientOf(server, signedIn);
  const { path } = await share(owner);
  const invite = await inviteTo(owner, path);
  await ok(putSlot(owner, path, newSlot()));
  await assertOutcome(owner.get(`/dev/push?token=${owner.token}`), '404 not_found');
  const live = await listen(owner, path);

  server.signal('SIGTERM');
  await assertNext(live, { closed: 1001 });
  assert.equal(await server.exitCode, 0);
  const log = server.lines().map((line) => JSON.parse(line));
  assert.ok(log.some(({ req }) => req?.route === '/auth/signin'));
  assert.deepEqual(
    log.filter(({ level }) => level > 30),
    [],
  );
  const secrets = new RegExp([`\\b${code}\\b`, owner.token, invite, email, 'Piano'].join('|'));
  assert.doesNotMatch(JSON.stringify(log), secrets);
});

test('a request that is under way at shutdown gets its answer', async (t) => {
  const { SMTP_URL } = await startMailbox(t, async () => {
    server.signal('SIGTERM');
    await server.printed(/(shutting down)/);
  });
  const server = await start(t, { SMTP_URL });
  await assertOutcome(server.guest.post('/auth/code', { email: newEmail() }), '204');
  assert.equal(await server.exitCode, 0);
});

test("mail that can't be sent leaves no code and uses up none of the address's five", async (t) => {
  let isDown = true;
  const { mails, SMTP_URL } = await startMailbox(t, async () => assert.ok(!isDown));
  const { guest } = await start(t, { SMTP_URL });
  const email = newEmail();
  // No proxy is trusted by default, so the claimed addresses all count as one.
  const ask = () => tally(times(3, (at) => fromNetwork(guest, at).post('/auth/code', { email })));

  assert.deepEqual(await ask(), { '503 mail_unavailable': 3 });
  const [, code] = mails[0].source.match(/code is (\d{8})/);
  await assertOutcome(
    guest.post('/auth/signin', { email, code, name: 'Ana' }),
    '401 code_rejected',
  );

  isDown = false;
  assert.deepEqual(await ask(), { 204: 3 });
  assert.deepEqual(await ask(), { 204: 2, '429 slow_down': 1 });
});

test('only the allowed origins may call from a browser', async (t) => {
  const APP = 'https://app.example.com';
  const { guest } = await start(t, { ALLOWED_ORIGINS: `${APP}/, https://beta.example.com` });
  const preflight = async (Origin) => {
    const headers = { Origin, 'Access-Control-Request-Method': 'PUT' };
    return (await guest.send('OPTIONS', '/timetables', undefined, headers)).headers;
  };
  const allowed = await preflight(APP);
  assert.equal(allowed.get('access-control-allow-origin'), APP);
  assert.match(allowed.get('access-control-allow-methods'), /PUT, PATCH, DELETE/);
  assert.equal((await preflight('https://example.org')).get('access-control-allow-origin'), null);
  const { headers } = await guest.send('GET', '/timetables', undefined, { Origin: APP });
  assert.equal(headers.get('access-control-expose-headers'), 'X-Server-Time, Retry-After');
});

test('a start that fails says why in one line', async (t) => {
  const dead = await deadAddress(t);
  const cases = [
    [{ SMTP_URL: undefined, MAIL_FROM: ' ' }, /SMTP_URL is not set; MAIL_FROM is not set/],
    [{ PORT: 'eighty' }, /PORT must be/],
    [{ TRUSTED_PROXY: 'yes' }, /TRUSTED_PROXY must/],
    [{ PORT: dead.split(':')[1] }, /address already in use/],
    [{ DATABASE_URL: `postgres://me:hunter2@${dead}/hearthday` }, /database/],
  ];
  for (const [env, reason] of cases) {
    const server = await run(t, env);
    assert.equal(await server.exitCode, 1);
    const said = server.lines().filter((line) => !line.startsWith('{'));
    assert.equal(said.length, 1);
    assert.match(said[0], reason);
    assert.doesNotMatch(server.lines().join(), /hunter2/);
  }
});
