/** Runs the Expo CLI on the production project, offline. */
import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { promisify } from 'node:util';

export const PROJECT_ROOT = join(import.meta.dirname, '../..');

const CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');
const OFFLINE_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

/** Resolves to the command's stdout. Rejects if its exit code is not 0. */
export async function runExpo(args) {
  const options = { cwd: PROJECT_ROOT, env: { ...process.env, ...OFFLINE_ENV } };
  const { stdout } = await promisify(execFile)(process.execPath, [CLI_PATH, ...args], options);
  return stdout;
}
