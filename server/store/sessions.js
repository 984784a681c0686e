/** Signed-in devices, known by the hash of their token. */
import { sql } from '../db/sql.js';
import { SESSION_DAYS } from '../limits.js';
import { hashOf } from '../secrets.js';
import { announceSignOut } from './events.js';

export const insertSession = (tx, userId, token) =>
  tx.run(sql`
    INSERT INTO sessions (token_hash, user_id, expires_at)
    VALUES (${hashOf(token)}, ${userId}, now() + make_interval(days => ${SESSION_DAYS}))`);

/** A token's unexpired session. Renewal is due hourly, so that reads rarely cost a write. */
export const findSession = (db, token) =>
  db.row(sql`
    SELECT id AS "sessionId", user_id AS "userId",
      expires_at < now() + make_interval(days => ${SESSION_DAYS}, hours => -1) AS "isRenewalDue"
    FROM sessions WHERE token_hash = ${hashOf(token)} AND expires_at > now()`);

export const renewSession = (db, sessionId) =>
  db.run(sql`
    UPDATE sessions SET expires_at = now() + make_interval(days => ${SESSION_DAYS})
    WHERE id = ${sessionId}`);

/** Nothing if the session is over; else the timetable's `revision`, which is null for an outsider. */
export const findSessionAccess = (db, sessionId, timetableId) =>
  db.row(sql`
    SELECT t.revision FROM sessions s
    LEFT JOIN timetables t ON t.id = ${timetableId} AND s.user_id = ANY (t.member_ids)
    WHERE s.id = ${sessionId} AND s.expires_at > now()`);

/** Ends one session and its sockets or, without a `sessionId`, all of the user's. */
export async function endSessions(tx, { userId, sessionId }) {
  await tx.run(
    sql`DELETE FROM sessions WHERE user_id = ${userId} AND id = coalesce(${sessionId}, id)`,
  );
  await announceSignOut(tx, { userId, sessionId });
}
