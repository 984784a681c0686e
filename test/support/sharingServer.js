/** Runs the real sharing server for a test. Jest loads this too, so it has no `import.meta`. */
import { fork } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createTestDatabase } from './database.js';

/**
 * Starts a server on a database of its own, which `stop` drops.
 *
 * @param {object} [options]
 * @param {boolean} [options.unlimited] Raises every rate limit out of reach.
 * @param {boolean} [options.brokenPush] Hands in a push service that always fails.
 * @param {object} [options.socketTimes] Replaces some of the server's `SOCKET_TIMES`.
 * @param {string} [options.logLevel] Only errors are logged without it.
 * @param {boolean} [options.quiet] Hides the server's log.
 */
export async function startSharingServer(options) {
  const database = await createTestDatabase();
  try {
    const server = await startServerOn(database, options);
    return { ...server, stop: () => server.stop().then(database.drop) };
  } catch (error) {
    await database.drop();
    throw error;
  }
}

/** Starts one more server process on a test database. `stop` kills it without warning. */
export async function startServerOn(database, options = {}) {
  const child = fork('test/support/sharingServerEntry.js', [JSON.stringify(options)], {
    env: { ...process.env, DATABASE_URL: database.url },
    execArgv: [],
    stdio: ['ignore', options.quiet ? 'ignore' : 2, 'inherit', 'ipc'],
  });
  const exited = once(child, 'exit');
  const [url] = await Promise.race([once(child, 'message'), exited.then(() => [])]);
  if (!url) throw new Error('The sharing server ended before it listened.');

  async function post(path, body) {
    const response = await fetch(url + path, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`POST ${path} gave ${response.status}: ${text}`);
    return text && JSON.parse(text);
  }

  /** The latest code mailed to `email`. If there is none yet, it waits for the first. */
  async function codeFor(email) {
    const { code } = await post('/test/latest-code', { email: email.trim().toLowerCase() });
    return code;
  }

  /** The `{token, user}` of a fresh account. */
  async function signUp(name) {
    const email = `${randomUUID()}@example.com`;
    await post('/auth/code', { email });
    return post('/auth/signin', { email, code: await codeFor(email), name });
  }

  async function stop() {
    child.kill('SIGKILL');
    await exited;
  }

  return { url, database, query: database.query, codeFor, signUp, stop };
}
