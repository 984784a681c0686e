/** Brings the schema up to date. */
import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';
import { reasonOf } from '../logging.js';

/** Applies the missing migrations. Servers that start together take turns. */
export const migrate = (databaseUrl, log) =>
  runner({
    databaseUrl: { connectionString: databaseUrl, connectionTimeoutMillis: 10_000 },
    dir: fileURLToPath(new URL('migrations', import.meta.url)),
    direction: 'up',
    migrationsTable: 'migrations',
    singleTransaction: true,
    advisoryLockMode: 'wait',
    logger: log,
  }).catch((cause) => {
    throw new Error(`the database could not be prepared (${reasonOf(cause)})`, { cause });
  });
