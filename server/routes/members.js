/** The calls about who is in a timetable. */
import { acceptInvite } from '../actions/acceptInvite.js';
import { createInvite, leaveTimetable, removeMember, revokeInvite } from '../actions/members.js';
import { callerOf, networkOf } from '../http/guards.js';
import * as schemas from './schemas.js';

export async function memberRoutes(app) {
  app.post('/timetables/:id/invite', { schema: schemas.timetable }, async (request, reply) => {
    const invite = await createInvite(app, callerOf(request));
    reply.code(201);
    return invite;
  });

  app.delete('/timetables/:id/invite', { schema: schemas.timetable }, async (request, reply) => {
    await revokeInvite(app, callerOf(request));
    reply.code(204);
  });

  app.post('/invites/accept', { schema: schemas.inviteCode }, (request) =>
    acceptInvite(app, {
      userId: request.session.userId,
      network: networkOf(request),
      code: request.body.code,
    }),
  );

  app.delete('/timetables/:id/members/:uid', { schema: schemas.member }, async (request, reply) => {
    const caller = callerOf(request);
    const { uid } = request.params;
    await (uid === caller.userId ? leaveTimetable(app, caller) : removeMember(app, caller, uid));
    reply.code(204);
  });
}
