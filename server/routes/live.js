/** The live channel. Its token comes in the first message, which keeps it out of the URL. */
import { admitSocket } from '../live/sockets.js';
import { Refusal } from '../refusal.js';
import * as schemas from './schemas.js';

export async function liveRoutes(app) {
  app.get('/timetables/:id/live', {
    schema: schemas.timetable,
    async wsHandler(socket, request) {
      await admitSocket(socket, request);
      await app.hub.subscribe(socket, { ...request.session, timetableId: request.params.id });
    },
    handler() {
      throw new Refusal('invalid', { message: 'This address takes a WebSocket.' });
    },
  });
}
