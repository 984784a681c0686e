/** Limits that guard a secret. A quota is `{key, max, seconds}` and holds across servers. */
import { sql } from '../db/sql.js';
import { Refusal } from '../refusal.js';
import { hashOf } from '../secrets.js';
import { lockKey } from './locks.js';

/** Refuses if a quota is used up, and otherwise holds them all until the transaction ends. */
export async function lockQuotas(tx, quotas) {
  const waits = [];
  for (const { key, max } of quotas) {
    await lockKey(tx, key);
    const blocking = await tx.row(sql`
      SELECT ceil(extract(epoch FROM expires_at - statement_timestamp()))::integer AS wait
      FROM quota_uses WHERE key = ${hashOf(key)} AND expires_at > statement_timestamp()
      ORDER BY expires_at DESC OFFSET ${max - 1} LIMIT 1`);
    if (blocking) waits.push(blocking.wait);
  }
  if (waits.length > 0) throw new Refusal('slow_down', { retryAfter: Math.max(...waits) });
}

/** Counts one use of each quota, and returns a receipt for `refundQuotas`. */
export async function spendQuotas(tx, quotas) {
  const keys = quotas.map(({ key }) => hashOf(key));
  const windows = quotas.map(({ seconds }) => seconds);
  const uses = await tx.rows(sql`
    INSERT INTO quota_uses (key, expires_at)
    SELECT key, now() + make_interval(secs => seconds)
    FROM unnest(${keys}::text[], ${windows}::integer[]) AS quota (key, seconds)
    RETURNING id`);
  return uses.map(({ id }) => id);
}

export const refundQuotas = (db, receipt) =>
  db.run(sql`DELETE FROM quota_uses WHERE id = ANY (${receipt})`);
