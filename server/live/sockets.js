/** How a WebSocket is let in, and how it is closed. */
import { once } from 'node:events';
import websocket from '@fastify/websocket';
import { CLOSE_CODES } from '@hearthday/protocol';
import * as v from 'valibot';
import { reportRefusal } from '../http/errors.js';
import { MAX_SOCKET_MESSAGE_BYTES } from '../limits.js';
import { Refusal } from '../refusal.js';

const GOING_AWAY = 1001;
const POLICY_VIOLATION = 1008;
const TRY_AGAIN_LATER = 1013;

const CLOSE_CODE_FOR = {
  signed_out: CLOSE_CODES.signedOut,
  timetable_not_found: CLOSE_CODES.timetableNotFound,
  invalid: POLICY_VIOLATION,
};

const authMessageSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ type: v.literal('auth'), token: v.string() }),
);

/** Closes a socket with the close code that stands for one of the API's error codes. */
export const refuseSocket = (socket, code) =>
  socket.close(CLOSE_CODE_FOR[code] ?? TRY_AGAIN_LATER, code);

/** Waits for the socket's first message, and sets `request.session` from the token in it. */
export async function admitSocket(socket, request) {
  const signal = AbortSignal.timeout(request.server.socketTimes.authMs);
  // A message that is only late must not read as a sign-out.
  const [data] = await once(socket, 'message', { signal }).catch((cause) => {
    throw new Refusal('invalid', { cause });
  });
  const { success, output } = v.safeParse(authMessageSchema, data.toString());
  if (!success) throw new Refusal('signed_out');
  await request.server.admit(request, output.token);
}

export const addSockets = (app) =>
  app.register(websocket, {
    options: { maxPayload: MAX_SOCKET_MESSAGE_BYTES, closeTimeout: 2_000 },
    errorHandler(error, socket, request) {
      // After a bad frame, `ws` is already closing the socket with the fitting code.
      if (error.code?.startsWith('WS_ERR_')) request.log.info({ err: error }, 'bad frame');
      else refuseSocket(socket, reportRefusal(error, request.log).code);
    },
    async preClose() {
      for (const socket of app.websocketServer.clients) socket.close(GOING_AWAY);
      app.websocketServer.close();
    },
  });
