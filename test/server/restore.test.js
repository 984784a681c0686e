import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { administer } from '../../dev/server/postgres.js';
import { createTestDatabase } from '../support/database.js';
import { startServerOn } from '../support/sharingServer.js';
import { assertOutcome, clientOf, newPerson, ok, secondDevice } from './helpers/api.js';
import { accept, inviteTo, newFamily } from './helpers/family.js';

const AFTER_RESTORE_SQL = await readFile('server/db/afterRestore.sql', 'utf8');

/** Returns a `database` with no server on it, which holds a family and two unused codes. */
async function createBackup(t) {
  const database = await createTestDatabase();
  t.after(database.drop);
  const server = await startServerOn(database);
  try {
    const family = await newFamily(server);
    const { owner, path } = family;
    const inviteCode = await inviteTo(owner, path);
    await ok(owner.post('/auth/code', { email: owner.user.email }));
    return { ...family, database, inviteCode, signInCode: await server.codeFor(owner.user.email) };
  } finally {
    await server.stop();
  }
}

/** Copies the backup's database, runs afterRestore.sql on the copy and starts a server on it. */
async function restoreBackup(t, backup) {
  const database = await createTestDatabase();
  await database.drop();
  await administer(`CREATE DATABASE ${database.name} TEMPLATE ${backup.database.name}`);
  await database.query(AFTER_RESTORE_SQL);
  const server = await startServerOn(database);
  t.after(() => server.stop().then(database.drop));
  return server;
}

test('a restore keeps the members and slots', async (t) => {
  const backup = await createBackup(t);
  const member = await secondDevice(await restoreBackup(t, backup), backup.member);
  assert.deepEqual((await ok(member.get(backup.path))).slots, [backup.slot]);
});

// Restoring one backup twice would repeat a revision if afterRestore.sql added a constant.
test('a restore raises the revision above any revision issued since the backup', async (t) => {
  const backup = await createBackup(t);
  const firstClient = await secondDevice(await restoreBackup(t, backup), backup.owner);
  const renamed = await ok(firstClient.patch(backup.path, { name: 'Leo' }));

  const secondClient = await secondDevice(await restoreBackup(t, backup), backup.owner);

  const restored = await ok(secondClient.get(`${backup.path}?revision=${renamed.revision}`));
  assert.equal(restored.name, 'Mia');
  assert.ok(restored.revision > renamed.revision);
});

test('a restore invalidates tokens', async (t) => {
  const backup = await createBackup(t);
  const owner = clientOf(await restoreBackup(t, backup), backup.owner);
  await assertOutcome(owner.get(backup.path), '401 signed_out');
});

test('a restore invalidates sign-in codes', async (t) => {
  const backup = await createBackup(t);
  const client = clientOf(await restoreBackup(t, backup));
  const body = { ...backup.owner.user, code: backup.signInCode };
  await assertOutcome(client.post('/auth/signin', body), '401 code_rejected');
});

test('a restore invalidates unused invite codes', async (t) => {
  const backup = await createBackup(t);
  const guest = await newPerson(await restoreBackup(t, backup));
  await assertOutcome(accept(guest, backup.inviteCode), '404 invite_unknown');
});
