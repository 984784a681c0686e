/** What servers tell each other. An event is sent when, and only if, its transaction commits. */
import { sql } from '../db/sql.js';

export const EVENT_CHANNEL = 'hearthday_events';

const announce = (db, event) =>
  db.run(sql`SELECT pg_notify(${EVENT_CHANNEL}, ${JSON.stringify(event)})`);

/** Whoever isn't in `memberIds` loses their sockets on the timetable. */
export const announceTimetable = (db, { id, revision, memberIds }) =>
  announce(db, { type: 'timetable-changed', timetableId: id, revision, memberIds });

/** Without a `sessionId`, it is every session of the user. */
export const announceSignOut = (db, { userId, sessionId }) =>
  announce(db, { type: 'signed-out', userId, sessionId });
