/** Invites. A timetable has at most one that is unused. */
import { INVITE_DAYS } from '@hearthday/protocol';
import { sql } from '../db/sql.js';

/** Adds an invite and returns it, or nothing if its code is taken. */
export const insertInvite = (tx, timetableId, code) =>
  tx.row(sql`
    INSERT INTO invites (code, timetable_id, expires_at)
    VALUES (${code}, ${timetableId}, now() + make_interval(hours => ${INVITE_DAYS * 24}))
    ON CONFLICT (code) DO NOTHING
    RETURNING code, expires_at AS "expiresAt"`);

export const findInvite = (tx, code) =>
  tx.row(sql`
    SELECT timetable_id AS "timetableId", used, expires_at <= now() AS expired
    FROM invites WHERE code = ${code}`);

export const markInviteUsed = (tx, code) =>
  tx.run(sql`UPDATE invites SET used = true WHERE code = ${code}`);

/** Withdraws a timetable's unused invite, and tells whether it had one. */
export async function deleteOpenInvite(tx, timetableId) {
  const { rowCount } = await tx.run(
    sql`DELETE FROM invites WHERE timetable_id = ${timetableId} AND NOT used`,
  );
  return rowCount > 0;
}
