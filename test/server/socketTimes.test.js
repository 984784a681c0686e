import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import { startSharingServer } from '../support/sharingServer.js';
import { ok } from './helpers/api.js';
import { newFamily, putSlot } from './helpers/family.js';
import { assertNext, listen, openAs, openSocket } from './helpers/sockets.js';

async function startWith(t, socketTimes) {
  const server = await startSharingServer({ socketTimes });
  t.after(server.stop);
  return { server, ...(await newFamily(server)) };
}

/** The next message that isn't a heartbeat with `revision`. */
async function nextNews(live, revision) {
  const message = await live.next();
  const isOld = message.type === 'heartbeat' && message.revision === revision;
  return isOld ? nextNews(live, revision) : message;
}

test('a socket that never sends its token hears nothing and is closed', async (t) => {
  const { server, owner, path, slot } = await startWith(t, { authMs: 300 });
  const live = await openSocket(server, `${path}/live`);
  await ok(putSlot(owner, path, slot));
  await assertNext(live, { closed: 1008 });
});

test(
  'heartbeats tell what the database holds, announced or not',
  { timeout: 60_000 },
  async (t) => {
    const { server, owner, path, revision } = await startWith(t, { heartbeatMs: 50 });
    const live = await listen(owner, path);
    await assertNext(live, { type: 'heartbeat', revision });

    await server.query('UPDATE timetables SET revision = revision + 7');
    assert.deepEqual(await nextNews(live, revision), { type: 'heartbeat', revision: revision + 7 });

    const closed = once(live.socket, 'close');
    await server.query('UPDATE sessions SET expires_at = now()');
    assert.equal((await closed)[0], 4401);
  },
);

test('a device that stops answering pings is dropped', { timeout: 60_000 }, async (t) => {
  const { owner, path, revision } = await startWith(t, { heartbeatMs: 50, silenceMs: 200 });
  const live = await openAs(owner, `${path}/live`, { autoPong: false });
  await assertNext(live, { type: 'ready', revision });
  assert.deepEqual(await nextNews(live, revision), { closed: 1006 });
});
