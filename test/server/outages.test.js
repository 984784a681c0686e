import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { test } from 'node:test';
import pg from 'pg';
import { administer } from '../../dev/server/postgres.js';
import { createTestDatabase } from '../support/database.js';
import { startServerOn } from '../support/sharingServer.js';
import { assertOutcome, clientOf, newEmail, newPerson, ok, tally, times } from './helpers/api.js';
import { newFamily, newSlot, putSlot, share } from './helpers/family.js';
import { eventually } from './helpers/processes.js';
import { assertNext, listen, openAs } from './helpers/sockets.js';

/** A database, and a way to start servers on it that last as long as the test `t`. */
async function newSite(t) {
  const database = await createTestDatabase();
  const servers = [];
  t.after(() => Promise.all(servers.map(({ stop }) => stop())).then(database.drop));
  async function start() {
    const server = await startServerOn(database, { unlimited: true, quiet: true });
    servers.push(server);
    return server;
  }
  return { database, start };
}

const dropConnections = ({ name }) =>
  administer(
    `SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity
     WHERE datname = $1 AND application_name = 'hearthday'`,
    [name],
  );

const allowConnections = ({ name }, allowed) =>
  administer(`ALTER DATABASE ${name} ALLOW_CONNECTIONS ${allowed}`);

/** Sends 80 new slots at once and calls `interrupt` at the twentieth answer. */
async function editThrough({ owner, path }, interrupt) {
  const edits = times(80, () => newSlot({ editId: randomUUID() }));
  const send = (server, edit) => putSlot(clientOf(server, owner), path, edit, edit);
  const answers = [];
  await Promise.allSettled(
    edits.map(async (edit) => {
      if (answers.push(await send(owner, edit)) === 20) await interrupt();
    }),
  );
  const resend = (server) => Promise.all(edits.map((edit) => ok(send(server, edit))));
  return { answers, resend };
}

/** Every acknowledged edit is there, and sending them all again applies each exactly once. */
async function assertNothingLost(server, { owner, path, revision }, { answers, resend }) {
  const read = () => ok(clientOf(server, owner).get(path));
  const stored = (await read()).slots.map(({ id }) => id);
  const acknowledged = answers.filter(({ status }) => status === 200);
  assert.ok(acknowledged.length >= 20);
  assert.deepEqual(
    acknowledged.filter(({ body }) => !stored.includes(body.slot.id)),
    [],
  );
  await resend(server);
  const after = await read();
  assert.deepEqual([after.slots.length, after.revision], [81, revision + 80]);
}

test('servers that start together on an empty database migrate it once', async (t) => {
  const { database, start } = await newSite(t);
  const servers = await Promise.all(times(3, start));
  const checks = servers.map((server) => clientOf(server).get('/health'));
  assert.deepEqual(await tally(checks), { 200: 3 });
  const { rowCount } = await database.query('SELECT FROM migrations');
  assert.equal(rowCount, (await readdir('server/db/migrations')).length);
});

test('killing the server mid-write loses no acknowledged edit', async (t) => {
  const { start } = await newSite(t);
  const server = await start();
  const family = await newFamily(server);
  const sent = await editThrough(family, server.stop);
  await assertNothingLost(await start(), family, sent);
});

test('dropping its connections mid-write gives 503s, never a 500, and ends nothing', async (t) => {
  const { database, start } = await newSite(t);
  const server = await start();
  const family = await newFamily(server);
  const sent = await editThrough(family, () => dropConnections(database));
  const outcomes = await tally(sent.answers);
  assert.equal(outcomes[200] + (outcomes['503 unavailable'] ?? 0), 80);
  await assertNothingLost(server, family, sent);
});

test('sockets catch up on what happened while the database was out of reach', async (t) => {
  const { database, start } = await newSite(t);
  const server = await start();
  const { owner, member, path, revision } = await newFamily(server);
  const leaver = await newPerson(server);
  const sockets = {
    owner: await listen(owner, path),
    member: await listen(member, path),
    leaver: await listen(leaver, (await share(leaver)).path),
  };
  // Plays another server, which keeps its connection through the outage.
  const elsewhere = new pg.Client(database.url);
  await elsewhere.connect();

  await allowConnections(database, false);
  await dropConnections(database);
  await elsewhere.query(
    'UPDATE timetables SET member_ids = ARRAY[owner_id], revision = revision + 1',
  );
  await elsewhere.query('DELETE FROM sessions WHERE user_id = $1', [leaver.user.id]);
  await elsewhere.end();
  await assertOutcome(owner.get('/health'), '503 unavailable');
  await assertOutcome(owner.get(path), '503 unavailable');
  await assertNext(await openAs(owner, `${path}/live`), { closed: 1013 });
  await allowConnections(database, true);

  await assertNext(sockets.owner, { type: 'timetable-changed', revision: revision + 1 });
  await assertNext(sockets.member, { closed: 4404 });
  await assertNext(sockets.leaver, { closed: 4401 });
  await ok(owner.patch(path, { name: 'Leo' }));
  await assertNext(sockets.owner, { type: 'timetable-changed', revision: revision + 2 });
});

test('a server clears out what has expired, and nothing else', async (t) => {
  const { database, start } = await newSite(t);
  const server = await start();
  const DATED = {
    sign_in_codes: 'expires_at',
    sessions: 'expires_at',
    quota_uses: 'expires_at',
    invites: 'expires_at',
    changes: 'at',
    verdicts: 'at',
  };
  const counts = Object.keys(DATED).map((table) => `(SELECT count(*) FROM ${table}) AS ${table}`);
  const countRows = async () => (await database.query(`SELECT ${counts}`)).rows[0];
  async function leaveTraces() {
    const { owner, path, slot } = await newFamily(server);
    await ok(putSlot(owner, path, slot));
    await ok(owner.post('/auth/code', { email: newEmail() }));
  }

  await leaveTraces();
  const ofOneFamily = await countRows();
  for (const [table, date] of Object.entries(DATED)) {
    await database.query(`UPDATE ${table} SET ${date} = ${date} - interval '373 days'`);
  }
  await leaveTraces();
  await start();

  await eventually(async () => (await countRows()).verdicts === ofOneFamily.verdicts);
  assert.deepEqual(await countRows(), ofOneFamily);
  assert.equal((await database.query('SELECT FROM slots')).rowCount, 2);
});
