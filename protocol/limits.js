/** Limits that the server enforces and the app explains. */
export const MAX_MEMBERS = 4;
export const MAX_SLOTS = 500;
export const MAX_OWNED_TIMETABLES = 50;
export const INVITE_DAYS = 7;
export const SIGN_IN_CODE_MINUTES = 10;
export const HEARTBEAT_MS = 20_000;
