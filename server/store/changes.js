/** A timetable's history. Names are joined in, so a deleted account leaves none behind. */
import { sql } from '../db/sql.js';

/** At most `limit` changes after revision `since` and up to revision `upTo`, newest first. */
export const listChanges = (db, { timetableId, since = 0, upTo, limit }) =>
  db.rows(sql`
    SELECT c.revision, c.at, c.edited_by AS "editedBy", u.name AS "editorName", c.before, c.after
    FROM changes c LEFT JOIN users u ON u.id = c.edited_by
    WHERE c.timetable_id = ${timetableId} AND c.revision > ${since} AND c.revision <= ${upTo}
    ORDER BY c.revision DESC LIMIT ${limit}`);
