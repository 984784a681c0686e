/** The one way in which the server says no. */
import { ERROR_STATUS, MAX_MEMBERS, MAX_OWNED_TIMETABLES, MAX_SLOTS } from '@hearthday/protocol';

const MESSAGES = {
  invalid: 'The request is malformed.',
  signed_out: 'Sign in first.',
  code_rejected: 'That sign-in code is wrong, used or expired.',
  owner_only: 'Only the owner of the timetable can do that.',
  not_found: 'There is no such call.',
  timetable_not_found: 'That timetable does not exist, or you are not in it.',
  invite_unknown: 'There is no invite with that code.',
  id_taken: 'Another timetable has that id.',
  too_many_timetables: `An account can own ${MAX_OWNED_TIMETABLES} timetables.`,
  too_many_slots: `A timetable holds ${MAX_SLOTS} slots.`,
  timetable_full: `The timetable already has ${MAX_MEMBERS} members.`,
  invite_used: 'That invite has been used.',
  owner_cannot_leave: 'The owner can delete the timetable but not leave it.',
  invite_expired: 'That invite has expired.',
  too_large: 'The request is too large.',
  slow_down: 'Too many tries. Wait, then try again.',
  internal: 'Something went wrong on the server.',
  mail_unavailable: 'The mail could not be sent. Try again soon.',
  unavailable: 'The database is not answering. Try again soon.',
};

/** An answer from the protocol's error table. `retryAfter` is in seconds. */
export class Refusal extends Error {
  constructor(code, { message = MESSAGES[code], retryAfter, cause } = {}) {
    super(message, { cause });
    this.name = 'Refusal';
    this.code = code;
    this.status = ERROR_STATUS[code];
    this.retryAfter = retryAfter;
  }
}
