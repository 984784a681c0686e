/** The free limit and who is past it. */
import { getTimetables } from './timetables';

export const FREE_LIMIT = 30;

/** The kinds of an owner's own items. */
export const ITEM_KINDS = ['countdowns', 'reminders', 'vehicles', 'gifts', 'routines', 'notes'];

export const countsTowardsLimit = (kind) => kind === 'timetables' || ITEM_KINDS.includes(kind);

/** A timetable counts for its owner only. */
export const itemCount = (household) =>
  ITEM_KINDS.reduce((sum, kind) => sum + household[kind].length, 0) +
  getTimetables(household).filter(({ owned }) => owned).length;

export function hasPlus({ entitlements: [entitlement] }, now) {
  if (entitlement?.plan !== 'plus') return false;
  return entitlement.expiresAt === null || Date.parse(entitlement.expiresAt) > now;
}

export const hasRoom = (household, now) =>
  hasPlus(household, now) || itemCount(household) < FREE_LIMIT;
