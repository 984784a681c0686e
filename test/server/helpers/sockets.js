/** Real WebSockets whose messages can be awaited one at a time. */
import assert from 'node:assert/strict';
import { once } from 'node:events';
import WebSocket from 'ws';

// Shorter than a heartbeat, so that one can't cover for a lost event.
const PATIENCE_MS = 15_000;

/** Opens a socket. `next` gives each message in turn, and in the end `{closed: code}`. */
export async function openSocket({ url }, path, options) {
  const socket = new WebSocket(url + path, options);
  const inbox = [];
  const receive = (message) => inbox.push(message) && socket.emit('received');
  socket.on('message', (data) => receive(JSON.parse(data)));
  socket.on('close', (closed) => receive({ closed }));
  await once(socket, 'open');

  async function next() {
    const signal = AbortSignal.timeout(PATIENCE_MS);
    if (inbox.length === 0) await once(socket, 'received', { signal });
    return inbox.shift();
  }
  return { socket, next };
}

/** Opens a socket and sends the client's token. */
export async function openAs(client, path, options) {
  const live = await openSocket(client, path, options);
  live.socket.send(JSON.stringify({ type: 'auth', token: client.token }));
  return live;
}

/** A timetable's live socket, past its "ready". */
export async function listen(client, timetablePath) {
  const live = await openAs(client, `${timetablePath}/live`);
  assert.equal((await live.next()).type, 'ready');
  return live;
}

export async function assertNext(live, expected) {
  assert.deepEqual(await live.next(), expected);
}
