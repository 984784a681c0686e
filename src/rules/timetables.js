/**
 * Selectors for the local timetables and the signed-in account's shared timetables.
 *
 * @typedef {object} Timetable
 * @property {string} id Unchanged when the timetable is shared or becomes local again.
 * @property {string} name
 * @property {string} updatedAt
 * @property {boolean} shared
 * @property {boolean} owned
 * @property {object[]} slots Sorted by weekday and start. `pending` is true for an unsent edit.
 * @property {{uid: string, name: string, isOwner: boolean, isCurrentUser: boolean}[]} members
 * @property {{code: string, expiresAt: string} | null} invite May be expired: see `getActiveInvite`.
 * @property {number} pendingCount The number of unsent edits. The initial upload counts as one.
 */
import { memoizeLast, memoizePerRecord } from '../utils/memoize';
import { ascending } from '../utils/order';
import { compareText } from '../utils/text';
import { getAccount } from './account';
import { countPendingRequests, getVisibleSlots, isOwnedReplica } from './replicas';

const compareSlots = (a, b) =>
  a.weekday - b.weekday ||
  ascending(a.start, b.start) ||
  ascending(a.end, b.end) ||
  ascending(a.id, b.id);

const compareTimetables = (a, b) => compareText(a.name, b.name) || ascending(a.id, b.id);

const buildLocalView = memoizePerRecord(({ id, name, updatedAt }, slots) => ({
  id,
  name,
  updatedAt,
  shared: false,
  owned: true,
  slots: slots.filter((slot) => slot.timetableId === id && !slot.deleted).sort(compareSlots),
  members: [],
  invite: null,
  pendingCount: 0,
}));

const buildSharedView = memoizePerRecord((replica) => {
  const { id, name, updatedAt, ownerUid, members, inviteCode, inviteExpires } = replica.snapshot;
  return {
    id,
    name,
    updatedAt,
    shared: true,
    owned: isOwnedReplica(replica),
    slots: getVisibleSlots(replica).sort(compareSlots),
    members: members.map((member) => ({
      ...member,
      isOwner: member.uid === ownerUid,
      isCurrentUser: member.uid === replica.uid,
    })),
    invite: inviteCode ? { code: inviteCode, expiresAt: inviteExpires } : null,
    pendingCount: countPendingRequests(replica),
  };
});

const buildViews = memoizeLast((timetables, slots, replicas, uid) => {
  const sharedViews = replicas
    .filter((replica) => replica.uid === uid)
    .map((replica) => buildSharedView(replica));
  // A crash during a transition can leave both forms of one timetable. The replica is complete.
  const localViews = timetables
    .filter(({ id }) => !sharedViews.some((view) => view.id === id))
    .map((timetable) => buildLocalView(timetable, slots));
  return [...sharedViews, ...localViews].sort(compareTimetables);
});

/** @returns {Timetable[]} Sorted by name. */
export const getTimetables = (household) =>
  buildViews(household.timetables, household.slots, household.replicas, getAccount(household)?.uid);

/** @returns {Timetable | undefined} */
export const getTimetable = (household, id) =>
  getTimetables(household).find((timetable) => timetable.id === id);

export const countPendingEdits = (household) =>
  getTimetables(household).reduce((sum, { pendingCount }) => sum + pendingCount, 0);

const listAffectedMembers = memoizeLast((timetables) =>
  timetables
    .filter(({ owned, members }) => owned && members.length > 1)
    .map(({ name, members }) => ({
      timetableName: name,
      memberNames: members.filter((member) => !member.isCurrentUser).map((member) => member.name),
    })),
);

/** Returns `{timetableName, memberNames}` for each timetable that account deletion would unshare. */
export const getAffectedMembers = (household) => listAffectedMembers(getTimetables(household));
