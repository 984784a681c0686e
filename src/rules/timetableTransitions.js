/**
 * Record changes that convert a timetable between local records and a replica. Storage applies
 * `put` before `remove`, so a crash between the two leaves a duplicate and never loses data.
 */
import { getAccount, getReplica, getReplicas } from './account';
import {
  createReplica,
  diffSlots,
  getFailedEdits,
  getUnappliedEdits,
  getVisibleSlots,
  isOwnedReplica,
  stripServerData,
} from './replicas';
import { ONLY_ID } from './schemas/device';
import { getTimetable } from './timetables';

const REMOVE_ACCOUNT = { remove: { accounts: [ONLY_ID] } };

function mergeChanges(...changes) {
  const merged = { put: {}, remove: {} };
  for (const [operation, kinds] of changes.flatMap((change) => Object.entries(change))) {
    for (const [kind, entries] of Object.entries(kinds)) {
      merged[operation][kind] = [...(merged[operation][kind] ?? []), ...entries];
    }
  }
  return merged;
}

const getIds = (records) => records.map(({ id }) => id);

const buildPutLocalChange = ({ slots, ...timetable }) => ({
  put: { timetables: [timetable], slots },
});

const buildRemoveLocalChange = (household, timetableId) => ({
  remove: {
    timetables: [timetableId],
    slots: getIds(household.slots.filter((slot) => slot.timetableId === timetableId)),
  },
});

const flattenReplica = (replica) => ({ ...replica.snapshot, slots: getVisibleSlots(replica) });

function cloneWithNewIds(timetable, newId) {
  const id = newId();
  const slots = timetable.slots.map((slot) => ({ ...slot, id: newId(), timetableId: id }));
  return { ...timetable, id, slots };
}

/** Removes a timetable's replica and local records. */
export function buildRemoveTimetableChange(household, timetableId) {
  const replica = getReplica(household, timetableId);
  return mergeChanges(buildRemoveLocalChange(household, timetableId), {
    remove: { replicas: replica ? [replica.id] : [] },
  });
}

/** Converts a local timetable into a replica with a pending upload. No-op if already shared. */
export function buildShareChange(household, timetableId) {
  const timetable = getTimetable(household, timetableId);
  if (!timetable || timetable.shared) return null;
  const { uid, name } = getAccount(household);
  const snapshot = { ...timetable, ownerUid: uid, members: [{ uid, name }] };
  const obsoleteNotices = household.detachNotices.filter(
    (notice) => notice.timetableId === timetableId && notice.edits.length === 0,
  );
  return mergeChanges(buildRemoveLocalChange(household, timetableId), {
    put: { replicas: [{ ...createReplica(uid, snapshot), uploadPending: true }] },
    remove: { detachNotices: getIds(obsoleteNotices) },
  });
}

const isNewerLocalEdit = ({ slot, serverSlot }) =>
  slot.editedBy === null && slot.updatedAt >= serverSlot.updatedAt;

/**
 * Creates a replica from a server `snapshot`. A local timetable with the same id, for example from
 * a backup, is replaced; if it has newer edits, it is also kept under a new id.
 */
export function buildAttachChange(household, snapshot, newId) {
  const existing = getTimetable(household, snapshot.id);
  if (existing?.shared) return null;
  const hasNewerEdits =
    existing && diffSlots(existing.slots, snapshot.slots).some(isNewerLocalEdit);
  return mergeChanges(
    hasNewerEdits ? buildPutLocalChange(cloneWithNewIds(existing, newId)) : {},
    { put: { replicas: [createReplica(getAccount(household).uid, snapshot)] } },
    buildRemoveLocalChange(household, snapshot.id),
  );
}

function getDetachType(replica) {
  if (!isOwnedReplica(replica)) return 'removed';
  return replica.uploadPending ? 'uploadRejected' : 'unshared';
}

/** Replaces a replica that the server rejected with a notice. An owned timetable becomes local. */
export function buildDetachChange(household, replica, reason, newId) {
  const isOwned = isOwnedReplica(replica);
  const flattened = flattenReplica(replica);
  // An id that belongs to another account would fail every later upload too.
  const timetable = reason === 'id_taken' ? cloneWithNewIds(flattened, newId) : flattened;
  const notice = {
    id: newId(),
    uid: replica.uid,
    type: getDetachType(replica),
    timetableId: timetable.id,
    timetableName: timetable.name,
    reason,
    // An owner's queued edits are already part of the local timetable.
    edits: isOwned ? getFailedEdits(replica) : getUnappliedEdits(replica),
  };
  return mergeChanges(
    isOwned ? buildPutLocalChange(timetable) : {},
    { put: { detachNotices: [notice] } },
    buildRemoveTimetableChange(household, replica.snapshot.id),
  );
}

/** Removes the account and its server data. Unapplied edits stay stored under its uid. */
export function buildSignOutChange(household) {
  const replicaChanges = getReplicas(household).map((replica) => {
    const stripped = stripServerData(replica);
    return stripped ? { put: { replicas: [stripped] } } : { remove: { replicas: [replica.id] } };
  });
  return mergeChanges(...replicaChanges, REMOVE_ACCOUNT);
}

/** Removes every record of a deleted account. Its owned timetables become local. */
export function buildDeleteAccountChange(household) {
  const replicas = getReplicas(household);
  const notices = household.detachNotices.filter(({ uid }) => uid === getAccount(household)?.uid);
  return mergeChanges(
    ...replicas.filter(isOwnedReplica).map(flattenReplica).map(buildPutLocalChange),
    ...replicas.map(({ snapshot }) => buildRemoveTimetableChange(household, snapshot.id)),
    { remove: { detachNotices: getIds(notices) } },
    REMOVE_ACCOUNT,
  );
}
