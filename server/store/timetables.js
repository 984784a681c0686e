/** Writes to timetables. Whatever changes one, its slots or its invites holds its lock. */
import { sql } from '../db/sql.js';
import { announceTimetable } from './events.js';

export const lockTimetable = (tx, id) =>
  tx.row(sql`
    SELECT id, name, owner_id AS "ownerId", member_ids AS "memberIds", revision
    FROM timetables WHERE id = ${id} FOR UPDATE`);

/** Locks all that a user is in, in an order that every transaction shares. */
export const lockTimetablesOf = (tx, userId) =>
  tx.rows(sql`
    SELECT id, name, owner_id AS "ownerId", member_ids AS "memberIds", revision
    FROM timetables WHERE member_ids @> ARRAY[${userId}::uuid] ORDER BY id FOR UPDATE`);

/** Adds a timetable, and tells whether its id was free. */
export async function insertTimetable(tx, { id, name, ownerId }) {
  const { rowCount } = await tx.run(sql`
    INSERT INTO timetables (id, name, owner_id, member_ids)
    VALUES (${id}, ${name}, ${ownerId}, ${[ownerId]})
    ON CONFLICT (id) DO NOTHING`);
  return rowCount > 0;
}

export async function countOwnedTimetables(tx, ownerId) {
  const { count } = await tx.row(sql`SELECT count(*) FROM timetables WHERE owner_id = ${ownerId}`);
  return count;
}

/** Saves a locked timetable's name and members as its next revision, and tells its sockets. */
export async function reviseTimetable(tx, { id, name, memberIds }) {
  const { revision } = await tx.row(sql`
    UPDATE timetables
    SET name = ${name}, member_ids = ${memberIds}, revision = revision + 1, updated_at = now()
    WHERE id = ${id} RETURNING revision`);
  await announceTimetable(tx, { id, revision, memberIds });
}

/** Takes a member out of a locked timetable, which closes their sockets on it. */
export const dropMember = (tx, timetable, userId) =>
  reviseTimetable(tx, {
    ...timetable,
    memberIds: timetable.memberIds.filter((id) => id !== userId),
  });

/** Deletes a locked timetable with all that it holds, and closes its sockets. */
export async function dropTimetable(tx, { id, revision }) {
  await tx.run(sql`DELETE FROM timetables WHERE id = ${id}`);
  await announceTimetable(tx, { id, revision: revision + 1, memberIds: [] });
}
