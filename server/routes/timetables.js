/** The calls about timetables and their slots. */
import { editSlot } from '../actions/editSlot.js';
import { pullTimetable, recentChanges } from '../actions/pull.js';
import {
  deleteOwnedTimetables,
  deleteTimetable,
  renameTimetable,
  uploadTimetable,
} from '../actions/timetables.js';
import { callerOf } from '../http/guards.js';
import { listTimetables } from '../store/timetableViews.js';
import * as schemas from './schemas.js';

export async function timetableRoutes(app) {
  app.get('/timetables', async ({ session }) => ({
    timetables: await listTimetables(app.db, session.userId),
  }));

  app.post('/timetables', { schema: schemas.upload }, async ({ session, body }, reply) => {
    const { created, timetable } = await uploadTimetable(app, session.userId, body);
    reply.code(created ? 201 : 200);
    return timetable;
  });

  app.delete('/timetables', { schema: schemas.ownedByMe }, async ({ session }, reply) => {
    await deleteOwnedTimetables(app, session.userId);
    reply.code(204);
  });

  app.get('/timetables/:id', { schema: schemas.pull }, async (request, reply) => {
    const timetable = await pullTimetable(app, callerOf(request), request.query.revision);
    return timetable ?? reply.code(204).send();
  });

  app.patch('/timetables/:id', { schema: schemas.timetableName }, (request) =>
    renameTimetable(app, callerOf(request), request.body.name),
  );

  app.delete('/timetables/:id', { schema: schemas.timetable }, async (request, reply) => {
    await deleteTimetable(app, callerOf(request));
    reply.code(204);
  });

  app.put('/timetables/:id/slots/:slotId', { schema: schemas.slotEdit }, (request) =>
    editSlot(app, callerOf(request), { id: request.params.slotId, ...request.body }),
  );

  app.get('/timetables/:id/changes', { schema: schemas.timetable }, async (request) => ({
    changes: await recentChanges(app, callerOf(request)),
  }));
}
