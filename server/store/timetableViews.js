/** Timetables as the API shows them to a member. An outsider finds nothing. */
import { sql } from '../db/sql.js';

export const listTimetables = (db, userId) =>
  db.rows(sql`
    SELECT id, name, owner_id AS "ownerUid", revision
    FROM timetables WHERE member_ids @> ARRAY[${userId}::uuid] ORDER BY name, id`);

export async function findRevision(db, { timetableId, userId }) {
  const timetable = await db.row(sql`
    SELECT revision FROM timetables WHERE id = ${timetableId} AND ${userId} = ANY (member_ids)`);
  return timetable?.revision;
}

/** The whole timetable. One statement reads it, so the slots are those of its revision. */
export async function findTimetable(db, { timetableId, userId }) {
  const found = await db.row(sql`
    SELECT t.id, t.name, t.owner_id AS "ownerUid", t.member_ids AS "memberUids",
      (SELECT json_agg(json_build_object('uid', u.id, 'name', u.name)
          ORDER BY array_position(t.member_ids, u.id))
        FROM users u WHERE u.id = ANY (t.member_ids)) AS members,
      t.revision, t.updated_at AS "updatedAt",
      (SELECT coalesce(json_agg(s.slot ORDER BY s.id), '[]')
        FROM slots s WHERE s.timetable_id = t.id AND NOT s.deleted) AS slots,
      i.code AS "inviteCode", i.expires_at AS "inviteExpires"
    FROM timetables t
    LEFT JOIN invites i ON i.timetable_id = t.id AND NOT i.used AND i.expires_at > now()
    WHERE t.id = ${timetableId} AND ${userId} = ANY (t.member_ids)`);
  if (!found || found.ownerUid === userId) return found;
  const { inviteCode, inviteExpires, ...forMembers } = found;
  return forMembers;
}
