/** What the database forgets, and when. */
import { HISTORY_DAYS } from '../limits.js';

const BATCH = 5_000;

// An invite outlasts its expiry, so that a late guest hears "expired" and not "unknown".
const KEPT = [
  { table: 'sign_in_codes', days: 0, after: 'expires_at' },
  { table: 'sessions', days: 0, after: 'expires_at' },
  { table: 'quota_uses', days: 0, after: 'expires_at' },
  { table: 'invites', days: HISTORY_DAYS, after: 'expires_at' },
  { table: 'changes', days: HISTORY_DAYS, after: 'at' },
  { table: 'verdicts', days: HISTORY_DAYS, after: 'at' },
];

/** Deletes what has expired, in short statements that wait for no request and no other server. */
export async function deleteExpired(db) {
  for (const { table, days, after } of KEPT) {
    const text = `
      DELETE FROM ${table} WHERE ctid = ANY (ARRAY(
        SELECT ctid FROM ${table} WHERE ${after} < now() - make_interval(days => $1)
        LIMIT $2 FOR UPDATE SKIP LOCKED))`;
    let deleted;
    do deleted = await db.run({ text, values: [days, BATCH] });
    while (deleted.rowCount === BATCH);
  }
}
