/** Calls to the server over real HTTP, and checks on its answers. */
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';

/** A client whose calls resolve to `{status, headers, body}`. `from` is its network address. */
export function clientOf({ url }, { token, user, from } = {}) {
  async function send(method, path, bytes, headers) {
    const response = await fetch(url + path, {
      method,
      body: bytes,
      headers: {
        'Content-Type': 'application/json',
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(from && { 'X-Forwarded-For': from }),
        ...headers,
      },
    });
    const text = await response.text();
    return { status: response.status, headers: response.headers, body: text && JSON.parse(text) };
  }
  const call = (method) => (path, body) => send(method, path, JSON.stringify(body));
  return {
    url,
    token,
    user,
    send,
    get: call('GET'),
    post: call('POST'),
    put: call('PUT'),
    patch: call('PATCH'),
    delete: call('DELETE'),
  };
}

/** The body of a call that must succeed. */
export async function ok(call) {
  const { status, body } = await call;
  assert.ok(status < 300, `${status} ${JSON.stringify(body)}`);
  return body;
}

/** An answer in short: "204", or "409 invite_used". */
export const outcomeOf = ({ status, body }) => [status, body.error].filter(Boolean).join(' ');

export async function assertOutcome(call, expected, message) {
  assert.equal(outcomeOf(await call), expected, message);
}

/** How many of the calls ended each way. */
export async function tally(calls) {
  const counts = {};
  for (const outcome of (await Promise.all(calls)).map(outcomeOf)) {
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}

export const times = (length, make) => Array.from({ length }, (_, index) => make(index));

export const newEmail = () => `${randomUUID()}@example.com`;

/** A client for a fresh account. */
export const newPerson = async (server, name = 'Sam') =>
  clientOf(server, await server.signUp(name));

/** A client for the same account with a token of its own. */
export async function secondDevice(server, { user: { email, name } }) {
  await ok(clientOf(server).post('/auth/code', { email }));
  const code = await server.codeFor(email);
  return clientOf(server, await ok(clientOf(server).post('/auth/signin', { email, code, name })));
}

/** The same client, as the proxy would report it from the network address numbered `index`. */
export const fromNetwork = (client, index) =>
  clientOf(client, { ...client, from: `192.0.2.${index}` });
