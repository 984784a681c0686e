/** The routes of the in-memory API. A handler returns the body, `{error}`, or nothing for 204. */
import { INVITE_DAYS } from '@hearthday/protocol';
import { FIXED_CODE, FIXED_TOKEN } from '../../dev/standIns/fixedUser';
import { newInviteCode } from '../../server/secrets';
import { serializeTimetable } from './memoryTimetables';

const INVITE_TTL_MS = INVITE_DAYS * 24 * 3600 * 1000;
const NO_INVITE = { inviteCode: null, inviteExpires: null };
const PUBLIC_ROUTES = ['POST /auth/code', 'POST /auth/signin'];

const requireOwner = (handler) => (request) =>
  request.timetable.ownerUid === request.user.id ? handler(request) : { error: 'owner_only' };

/** Returns `handleRequest({route, pathIds, query, body, token})`. */
export function createRouter({ store, clock, fixedUser, otherUser }) {
  const { timetables, createTimetable, updateTimetable, putSlot } = store;
  const otherToken = 'other-user-token';
  const usersByToken = { [FIXED_TOKEN]: fixedUser, [otherToken]: otherUser };

  const listTimetables = (user) =>
    [...timetables.values()].filter(({ users }) => users.includes(user));

  function deleteOwnedTimetables({ user }) {
    for (const { id, ownerUid } of listTimetables(user)) {
      if (ownerUid === user.id) timetables.delete(id);
    }
  }

  const handlers = {
    'POST /auth/code'() {},
    'POST /auth/signin'({ body }) {
      if (body.code !== FIXED_CODE) return { error: 'code_rejected' };
      const token = body.email === otherUser.email ? otherToken : FIXED_TOKEN;
      return { token, user: Object.assign(usersByToken[token], { name: body.name }) };
    },
    'POST /auth/signout'() {},
    'PATCH /account': ({ user, body }) => Object.assign(user, { name: body.name }),
    'DELETE /account': deleteOwnedTimetables,

    'GET /timetables': ({ user }) => ({
      timetables: listTimetables(user).map((timetable) => serializeTimetable(timetable, user)),
    }),
    'POST /timetables'({ user, body }) {
      const timetable = timetables.get(body.id) ?? createTimetable(user, body);
      if (timetable.ownerUid !== user.id) return { error: 'id_taken' };
      return serializeTimetable(timetable, user);
    },
    'DELETE /timetables': deleteOwnedTimetables,
    'GET /timetables/:id'({ user, timetable, query }) {
      if (!query.has('revision')) return serializeTimetable(timetable, user);
      const clientRevision = Number(query.get('revision'));
      if (clientRevision === timetable.revision) return undefined;
      const changes = timetable.changes.filter(({ revision }) => revision > clientRevision);
      return { ...serializeTimetable(timetable, user), changes };
    },
    'PATCH /timetables/:id'({ user, timetable, body }) {
      updateTimetable(timetable, { name: body.name });
      return serializeTimetable(timetable, user);
    },
    'DELETE /timetables/:id': requireOwner(({ timetable }) => {
      timetables.delete(timetable.id);
    }),
    'PUT /timetables/:id/slots/:id': ({ user, timetable, pathIds: [, slotId], body }) =>
      putSlot(timetable, user, { ...body, id: slotId }),
    'GET /timetables/:id/changes': ({ timetable }) => ({ changes: timetable.changes.toReversed() }),

    'POST /timetables/:id/invite': requireOwner(({ timetable }) => {
      const code = newInviteCode();
      const expiresAt = new Date(clock.now() + INVITE_TTL_MS).toISOString();
      updateTimetable(timetable, { inviteCode: code, inviteExpires: expiresAt });
      return { code, expiresAt };
    }),
    'DELETE /timetables/:id/invite': requireOwner(({ timetable }) =>
      updateTimetable(timetable, NO_INVITE),
    ),
    'POST /invites/accept'({ user, body }) {
      const timetable = [...timetables.values()].find(({ inviteCode }) => inviteCode === body.code);
      if (!timetable) return { error: 'invite_unknown' };
      if (!timetable.users.includes(user)) {
        updateTimetable(timetable, { ...NO_INVITE, users: [...timetable.users, user] });
      }
      return serializeTimetable(timetable, user);
    },
    'DELETE /timetables/:id/members/:id'({ user, timetable, pathIds: [, uid] }) {
      if (uid !== user.id && timetable.ownerUid !== user.id) return { error: 'owner_only' };
      if (uid === timetable.ownerUid) return { error: 'owner_cannot_leave' };
      const users = timetable.users.filter(({ id }) => id !== uid);
      return updateTimetable(timetable, { ...NO_INVITE, users });
    },
  };

  return function handleRequest(request) {
    const user = usersByToken[request.token];
    if (!user && !PUBLIC_ROUTES.includes(request.route)) return { error: 'signed_out' };
    const [timetableId] = request.pathIds;
    const timetable = listTimetables(user).find(({ id }) => id === timetableId);
    if (timetableId && !timetable) return { error: 'timetable_not_found' };
    return handlers[request.route]({ ...request, user, timetable });
  };
}
