/** The error type of a failed API request, and `catch` handlers for it. */
import { ERROR_STATUS } from '@hearthday/protocol';
import { MINUTE_MS } from '../../utils/days';
import { Refusal } from '../../utils/refusal';

/** `reason` is the server's error code, "unknown" for an unrecognized code, or "unreachable". */
export class ApiError extends Refusal {
  constructor(reason, { status = ERROR_STATUS[reason], retryAfterMs = 0, ...details } = {}) {
    const retryAfterMinutes = Math.max(1, Math.ceil(retryAfterMs / MINUTE_MS));
    super(`sync.refusals.${reason}`, { count: retryAfterMinutes, ...details });
    this.reason = reason;
    this.status = status;
    this.retryAfterMs = retryAfterMs;
    /** True if a retry of the same request can succeed. */
    this.temporary = reason === 'unreachable' || status === 429 || status >= 500;
  }
}

/** Treats `timetable_not_found` as success, which makes deleting and leaving idempotent. */
export function ignoreNotFound(error) {
  if (error.reason !== 'timetable_not_found') throw error;
}

/** Returns a handler that rethrows a rejection of the user's input as an error on `field`. */
export const attachErrorToField = (field) => (error) => {
  const isInputError =
    error instanceof ApiError && !error.temporary && error.reason !== 'signed_out';
  throw isInputError ? new ApiError(error.reason, { field }) : error;
};
