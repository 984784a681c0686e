/** Limits that only the server knows. Those that the app explains are in the protocol. */
import { HEARTBEAT_MS } from '@hearthday/protocol';

const MINUTE = 60;
const HOUR = 60 * MINUTE;
const DAY = 24 * HOUR;

export const MAX_BODY_BYTES = 512 * 1024;
export const MAX_SOCKET_MESSAGE_BYTES = 4 * 1024;
export const MAX_SOCKETS_PER_ACCOUNT = 250;
export const MAX_WRONG_TRIES = 5;
export const MAX_RECENT_CHANGES = 100;
export const MAX_PULLED_CHANGES = 1_000;
export const SESSION_DAYS = 180;
export const HISTORY_DAYS = 365;

/** How often something may happen: `max` times in `seconds`. */
export const RATES = {
  requestsByAccount: { max: 1_200, seconds: MINUTE },
  signInCallsByNetwork: { max: 300, seconds: MINUTE },
  codesByEmailAndNetwork: { max: 5, seconds: HOUR },
  codesByEmail: { max: 30, seconds: DAY },
  failedInvitesByAccount: { max: 10, seconds: HOUR },
  failedInvitesByNetwork: { max: 100, seconds: HOUR },
};

/** When a socket's first message is due, how often it gets a heartbeat, and when it counts as dead. */
export const SOCKET_TIMES = { authMs: 5_000, heartbeatMs: HEARTBEAT_MS, silenceMs: 60_000 };
