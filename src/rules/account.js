/** Selectors for the signed-in account and the records stored under its uid. */

const CLOCK_TOLERANCE_MS = 250;

/** Returns the signed-in account's `{uid, email, name}`, or null. */
export const getAccount = (household) => household.accounts[0] ?? null;

/** Returns the signed-in account's replicas. Other accounts' replicas are never shown or sent. */
export const getReplicas = (household) =>
  household.replicas.filter(({ uid }) => uid === getAccount(household)?.uid);

export const getReplica = (household, timetableId) =>
  getReplicas(household).find(({ snapshot }) => snapshot.id === timetableId);

/** Converts the device time `now` to server time, both in epoch milliseconds. */
export const getServerTime = (household, now) => now + (getAccount(household)?.clockOffsetMs ?? 0);

/**
 * Estimates server time minus device time. A measurement is only accurate to half the round trip,
 * so `previousOffsetMs` is kept when it is within that margin.
 */
export function estimateClockOffset({ serverTime, sentAt, receivedAt }, previousOffsetMs = null) {
  const measuredOffsetMs = Math.round(serverTime - (sentAt + receivedAt) / 2);
  if (previousOffsetMs === null) return measuredOffsetMs;
  const marginMs = (receivedAt - sentAt) / 2 + CLOCK_TOLERANCE_MS;
  const isWithinMargin = Math.abs(previousOffsetMs - measuredOffsetMs) <= marginMs;
  return isWithinMargin ? previousOffsetMs : measuredOffsetMs;
}
