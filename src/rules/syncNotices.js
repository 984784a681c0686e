/**
 * Sync notices, which persist until dismissed. Each has `id`, `timetableId`, `timetableName` and
 * one of these values of `type`:
 * - `changed`: another member made `change`.
 * - `conflict`: `edit` was older than `serverSlot`, last edited by the member `editor` (or null).
 * - `rejected`: the server rejected `edit` with `reason`.
 * - `removed`: the user is no longer a member, and `edits` were not applied.
 * - `unshared`: an owned timetable is missing on the server and is local again.
 * - `uploadRejected`: the server rejected the initial upload with `reason`.
 */
import { memoizeLast } from '../utils/memoize';
import { getAccount, getReplicas } from './account';
import { getTimetables } from './timetables';

const buildNoticeView = (notice, { id, name, members }) => ({
  ...notice,
  timetableId: id,
  timetableName: name,
  editor: members.find(({ uid }) => uid === notice.serverSlot?.editedBy) ?? null,
});

const buildNoticeViews = memoizeLast((timetables, replicas, detachNotices, uid) => {
  const findTimetable = (id) => timetables.find((timetable) => timetable.id === id);
  const detachViews = detachNotices
    .filter((notice) => notice.uid === uid)
    .map((notice) => ({ ...notice, timetableExists: Boolean(findTimetable(notice.timetableId)) }));
  const replicaViews = replicas
    .filter((replica) => replica.uid === uid)
    .flatMap(({ snapshot, notices }) =>
      notices.map((notice) => buildNoticeView(notice, findTimetable(snapshot.id))),
    );
  return [
    ...detachViews,
    ...replicaViews.filter(({ type }) => type !== 'changed'),
    ...replicaViews.filter(({ type }) => type === 'changed').reverse(),
  ];
});

/** Returns the account's notices. `changed` notices come last, newest first. */
export const getSyncNotices = (household) =>
  buildNoticeViews(
    getTimetables(household),
    household.replicas,
    household.detachNotices,
    getAccount(household)?.uid,
  );

/** Builds the record change that dismisses `notices`. */
export function buildDismissChange(household, notices) {
  const noticeIds = notices.map(({ id }) => id);
  const isDismissed = ({ id }) => noticeIds.includes(id);
  const replicas = getReplicas(household)
    .filter((replica) => replica.notices.some(isDismissed))
    .map((replica) => ({
      ...replica,
      notices: replica.notices.filter((notice) => !isDismissed(notice)),
    }));
  return { put: { replicas }, remove: { detachNotices: noticeIds } };
}
