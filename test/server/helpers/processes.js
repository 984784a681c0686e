/** Runs an entry point the way a person would, and watches what it prints. */
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

/** The first truthy result of `check`, which is tried for up to half a minute. */
export async function eventually(check) {
  const signal = AbortSignal.timeout(30_000);
  let result;
  while (!(result = await check())) await sleep(20, null, { signal });
  return result;
}

/** Starts `file` with only `env`, on a free loopback port, until the test `t` ends. */
export function runEntry(t, file, env) {
  const child = spawn(process.execPath, [file], { env: { HOST: '127.0.0.1', PORT: '0', ...env } });
  t.after(() => child.kill('SIGKILL'));
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));
  const exitCode = once(child, 'close').then(([code]) => code);

  return {
    exitCode,
    lines: () => output.trim().split('\n'),
    signal: (name) => child.kill(name),
    /** The first group of `pattern`, once it is printed. */
    printed: (pattern) =>
      eventually(() => {
        const found = output.match(pattern)?.[1];
        if (!found && child.exitCode !== null) throw new Error(`${file} ended early:\n${output}`);
        return found;
      }),
  };
}

/** The `host:port` of a listener that hangs up on every caller, until the test `t` ends. */
export async function deadAddress(t) {
  const server = createServer((socket) => socket.destroy()).listen(0, '127.0.0.1');
  t.after(() => server.close());
  await once(server, 'listening');
  return `127.0.0.1:${server.address().port}`;
}
