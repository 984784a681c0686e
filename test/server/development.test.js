import assert from 'node:assert/strict';
import { test } from 'node:test';
import { administer } from '../../dev/server/postgres.js';
import { createTestDatabase } from '../support/database.js';
import { assertOutcome, clientOf, ok } from './helpers/api.js';
import { deadAddress, runEntry } from './helpers/processes.js';
import { assertNext, openAs } from './helpers/sockets.js';

test('the development entry makes its database, prints codes and ends on Ctrl-C', async (t) => {
  const missing = await createTestDatabase();
  await missing.drop();
  t.after(missing.drop);
  const server = runEntry(t, 'dev/server/main.js', { DATABASE_URL: missing.url });
  const guest = clientOf({ url: `http://127.0.0.1:${await server.printed(/localhost:(\d+)/)}` });

  const email = 'ana@example.com';
  await ok(guest.post('/auth/code', { email }));
  const code = await server.printed(/Sign-in code for ana@example.com: (\d{8})/);
  const ana = clientOf(guest, await ok(guest.post('/auth/signin', { email, code, name: 'Ana' })));
  await assertNext(await openAs(ana, '/dev/push'), { type: 'ready' });

  server.signal('SIGINT');
  assert.equal(await server.exitCode, 0);
});

test('without PostgreSQL it prints one line that names DATABASE_URL', async (t) => {
  const DATABASE_URL = `postgres://postgres@${await deadAddress(t)}/hearthday`;
  const server = runEntry(t, 'dev/server/main.js', { DATABASE_URL });
  await server.printed(/(without sharing)/);
  assert.equal(server.lines().length, 1);
  assert.match(server.lines()[0], /PostgreSQL.*DATABASE_URL/);
});

test('it keeps running without PostgreSQL and listens once PostgreSQL is reachable', async (t) => {
  const database = await createTestDatabase();
  t.after(database.drop);
  await administer(`ALTER DATABASE ${database.name} ALLOW_CONNECTIONS false`);
  const server = runEntry(t, 'dev/server/main.js', { DATABASE_URL: database.url });
  await server.printed(/(without sharing)/);

  await administer(`ALTER DATABASE ${database.name} ALLOW_CONNECTIONS true`);

  const port = await server.printed(/Sharing server on http:\/\/localhost:(\d+)/);
  await assertOutcome(clientOf({ url: `http://127.0.0.1:${port}` }).get('/health'), '200');
});
