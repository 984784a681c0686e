/** Stands in for a push provider: notices go to the devices that hold a socket on `/dev/push`. */
import { sql } from '../../server/db/sql.js';
import { admitSocket } from '../../server/live/sockets.js';

/** A PushService whose `routes` must be registered on the server that it is handed to. */
export function createPushStandIn() {
  const sessionIdBySocket = new Map();
  let db;

  return {
    async routes(app) {
      db = app.db;
      app.get('/dev/push', { websocket: true }, async (socket, request) => {
        await admitSocket(socket, request);
        if (socket.readyState !== socket.OPEN) return;
        sessionIdBySocket.set(socket, request.session.sessionId);
        socket.on('close', () => sessionIdBySocket.delete(socket));
        socket.send(JSON.stringify({ type: 'ready' }));
      });
    },

    async notifyMembers(timetableId, _slotId, change) {
      if (sessionIdBySocket.size === 0) return;
      const recipients = await db.rows(sql`
        SELECT s.id AS "sessionId", t.name AS "timetableName"
        FROM timetables t JOIN sessions s ON s.user_id = ANY (t.member_ids)
        WHERE t.id = ${timetableId} AND s.user_id <> ${change.editedBy} AND s.expires_at > now()`);
      for (const { sessionId, timetableName } of recipients) {
        const notice = JSON.stringify({ type: 'notice', timetableId, timetableName, change });
        for (const [socket, id] of sessionIdBySocket) if (id === sessionId) socket.send(notice);
      }
    },
  };
}
