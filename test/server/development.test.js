import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTestDatabase } from '../support/database.js';
import { clientOf, ok } from './helpers/api.js';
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

test('without PostgreSQL it says what to set in one line, and lets the app run on', async (t) => {
  const DATABASE_URL = `postgres://postgres@${await deadAddress(t)}/hearthday`;
  const server = runEntry(t, 'dev/server/main.js', { DATABASE_URL });
  assert.equal(await server.exitCode, 0);
  assert.equal(server.lines().length, 1);
  assert.match(server.lines()[0], /PostgreSQL.*DATABASE_URL/);
});
