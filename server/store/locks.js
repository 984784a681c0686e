/** Locks on things that have no row of their own. */
import { sql } from '../db/sql.js';

/** Makes other transactions that lock `key`, on any server, wait for this one. */
export const lockKey = (tx, key) =>
  tx.run(sql`SELECT pg_advisory_xact_lock(hashtextextended(${key}, 0))`);
