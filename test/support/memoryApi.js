/**
 * An in-memory stand-in for the sharing API. Pass its `apiUrl` and `transport` to the services, and
 * sign in with `FIXED_SIGN_IN` or `OTHER_SIGN_IN`.
 */
import { ERROR_STATUS } from '@hearthday/protocol';
import { FIXED_CODE, FIXED_USER } from '../../dev/standIns/fixedUser';
import { createRouter } from './memoryApiRoutes';
import { createTimetableStore } from './memoryTimetables';

const API_URL = 'http://api.invalid';
const UUID_PATTERN = /[\da-f-]{36}/g;

export const OTHER_USER = {
  id: '00000000-0000-4000-8000-0000000005a0',
  email: 'sam@example.com',
  name: 'Sam',
};
export const FIXED_SIGN_IN = { email: FIXED_USER.email, code: FIXED_CODE, name: FIXED_USER.name };
export const OTHER_SIGN_IN = { email: OTHER_USER.email, code: FIXED_CODE, name: OTHER_USER.name };
export const INVITE_CODE = 'ABCDEFGH';

/** Creates the subset of `Response` that the app reads. */
export const createResponse = (status, text, headers = {}) => ({
  status,
  headers: new Map(Object.entries(headers)),
  text: async () => text,
});

export const rejectWithNetworkError = () => Promise.reject(new Error('Network request failed'));

function parseRequest(url, { method, headers, body }) {
  const [path, query] = url.slice(API_URL.length).split('?');
  return {
    route: `${method} ${path.replace(UUID_PATTERN, ':id')}`,
    pathIds: path.match(UUID_PATTERN) ?? [],
    query: new URLSearchParams(query),
    body: body && JSON.parse(body),
    token: headers.Authorization?.replace('Bearer ', ''),
  };
}

export function createMemoryApi({ clock = Date } = {}) {
  const fixedUser = { ...FIXED_USER };
  const otherUser = { ...OTHER_USER };
  const sockets = new Set();
  const overridesByRoute = new Map();
  const store = createTimetableStore({ clock, onChange: broadcastEvent });
  const handleRequest = createRouter({ store, clock, fixedUser, otherUser });

  function broadcastEvent(timetableId, event) {
    if (api.isOffline) return;
    for (const socket of sockets) {
      if (socket.timetableId === timetableId) socket.onmessage({ data: JSON.stringify(event) });
    }
  }

  const createJsonResponse = (status, body, headers) =>
    createResponse(status, JSON.stringify(body) ?? '', {
      'X-Server-Time': String(clock.now()),
      ...headers,
    });

  const createErrorResponse = (error, headers) =>
    createJsonResponse(ERROR_STATUS[error], { error, message: error }, headers);

  function routeRequest(request) {
    const body = handleRequest(request);
    return body?.error
      ? createErrorResponse(body.error)
      : createJsonResponse(body ? 200 : 204, body);
  }

  function fetch(url, init) {
    const request = parseRequest(url, init);
    api.requests.push(request);
    if (api.isOffline) return rejectWithNetworkError();
    const forwardRequest = () => routeRequest(request);
    const override = overridesByRoute.get(request.route);
    return new Promise((resolve, reject) => {
      init.signal.addEventListener('abort', () => reject(new Error('Request aborted')));
      Promise.resolve(override ? override(forwardRequest, request) : forwardRequest()).then(
        resolve,
        reject,
      );
    });
  }

  function openSocket(url) {
    const [timetableId] = url.match(UUID_PATTERN);
    const socket = {
      timetableId,
      send() {
        sockets.add(socket);
        const revision = store.timetables.get(timetableId)?.revision;
        socket.onmessage({ data: JSON.stringify({ type: 'ready', revision }) });
      },
      close: () => sockets.delete(socket),
    };
    Promise.resolve().then(() => {
      if (api.isOffline || api.areSocketsBlocked) socket.onclose?.({});
      else socket.onopen?.();
    });
    return socket;
  }

  const api = {
    apiUrl: API_URL,
    transport: { fetch, openSocket },
    /** While true, every request and socket fails and no event is delivered. */
    isOffline: false,
    areSocketsBlocked: false,
    /** Every request as `{route, body, token}`. Example route: "PUT /timetables/:id/slots/:id". */
    requests: [],
    /** The authenticated sockets. */
    sockets,
    /** The timetables by id, including their deleted slots. */
    timetables: store.timetables,
    broadcastEvent,
    createJsonResponse,
    createErrorResponse,

    /** `handler(forwardRequest, request)` returns the response for `route`, or a promise of it. */
    overrideRoute: (route, handler) => overridesByRoute.set(route, handler),
    failRoute: (route, error, headers) =>
      overridesByRoute.set(route, () => createErrorResponse(error, headers)),
    restoreRoutes: () => overridesByRoute.clear(),

    /** Creates a timetable `{name, slots}` that OTHER_USER owns and INVITE_CODE joins. */
    createOtherUsersTimetable: (fields) =>
      Object.assign(store.createTimetable(otherUser, fields), { inviteCode: INVITE_CODE }),

    /** Adds OTHER_USER as a member, which uses up the invite. */
    joinAsOtherUser(timetableId) {
      const timetable = store.timetables.get(timetableId);
      const users = [...timetable.users, otherUser];
      store.updateTimetable(timetable, { users, inviteCode: null, inviteExpires: null });
    },

    /** Updates the slot `fields.id`, or adds a slot, as OTHER_USER and broadcasts the event. */
    editAsOtherUser: (timetableId, fields) =>
      store.overwriteSlot(store.timetables.get(timetableId), otherUser, fields),

    closeSockets(code) {
      const closedSockets = [...sockets];
      sockets.clear();
      closedSockets.forEach((socket) => socket.onclose({ code }));
    },
  };
  return api;
}
