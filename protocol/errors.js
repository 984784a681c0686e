/** Every refusal of the API, with its HTTP status. */
export const ERROR_STATUS = {
  invalid: 400,
  signed_out: 401,
  code_rejected: 401,
  owner_only: 403,
  not_found: 404,
  timetable_not_found: 404,
  invite_unknown: 404,
  id_taken: 409,
  too_many_timetables: 409,
  too_many_slots: 409,
  timetable_full: 409,
  invite_used: 409,
  owner_cannot_leave: 409,
  invite_expired: 410,
  too_large: 413,
  slow_down: 429,
  internal: 500,
  mail_unavailable: 503,
  unavailable: 503,
};

/** Why the server closed a live socket. */
export const CLOSE_CODES = { signedOut: 4401, timetableNotFound: 4404 };
