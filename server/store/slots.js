/** Slots, and the verdict on each edit. Every call here needs the timetable's lock. */
import { sql } from '../db/sql.js';
import { EVENT_CHANNEL } from './events.js';

export const insertSlots = (tx, timetableId, slots) =>
  tx.run(sql`
    INSERT INTO slots (timetable_id, id, slot)
    SELECT ${timetableId}, (slot ->> 'id')::uuid, slot
    FROM jsonb_array_elements(${JSON.stringify(slots)}) AS slot`);

/** How many slots a timetable holds, not counting deleted ones. */
export async function countSlots(tx, timetableId) {
  const { count } = await tx.row(
    sql`SELECT count(*) FROM slots WHERE timetable_id = ${timetableId} AND NOT deleted`,
  );
  return count;
}

/** The `stored` slot and the edit's earlier `verdict`, each null if there is none. */
export const findSlotAndVerdict = (tx, { timetableId, id, editId }) =>
  tx.row(sql`
    SELECT
      (SELECT slot FROM slots WHERE timetable_id = ${timetableId} AND id = ${id}) AS stored,
      (SELECT applied FROM verdicts
        WHERE timetable_id = ${timetableId} AND edit_id = ${editId}) AS verdict`);

export const saveLosingEdit = (tx, { timetableId, editId }) =>
  tx.run(sql`
    INSERT INTO verdicts (timetable_id, edit_id, applied)
    VALUES (${timetableId}, ${editId}, false)`);

/** Writes, logs and announces an edit in one round trip, and returns its Change. */
export async function saveWinningEdit(tx, { editId, before, after }) {
  const { timetableId, id, editedBy } = after;
  const { revision, at, editorName } = await tx.row(sql`
    WITH timetable AS (
      UPDATE timetables SET revision = revision + 1, updated_at = now()
      WHERE id = ${timetableId} RETURNING id, revision
    ), verdict AS (
      INSERT INTO verdicts (timetable_id, edit_id, applied)
      SELECT id, ${editId}, true FROM timetable
    ), saved AS (
      INSERT INTO slots (timetable_id, id, slot) SELECT id, ${id}, ${after} FROM timetable
      ON CONFLICT (timetable_id, id) DO UPDATE SET slot = excluded.slot
      RETURNING id, slot
    ), change AS (
      INSERT INTO changes (timetable_id, revision, edited_by, before, after)
      SELECT timetable.id, revision, ${editedBy}, ${before}, slot FROM timetable, saved
      RETURNING timetable_id, revision, at, edited_by
    )
    SELECT revision, at, (SELECT name FROM users WHERE id = edited_by) AS "editorName",
      pg_notify(${EVENT_CHANNEL}, json_build_object('type', 'slot-changed',
        'timetableId', timetable_id, 'revision', revision, 'slotId', saved.id)::text)
    FROM change, saved`);
  return { revision, at, editedBy, editorName, before, after };
}
