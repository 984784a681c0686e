/** Sends one replica's requests and stores each response. The caller holds the request lock. */
import { getReplica } from '../../rules/account';
import {
  applyEditRejection,
  applyEditResponse,
  applyPullResponse,
  applyUploadResponse,
} from '../../rules/replicas';
import { buildDetachChange, buildRemoveTimetableChange } from '../../rules/timetableTransitions';
import { ApiError } from './apiError';

const MAX_SERVER_ERRORS = 5;

export function createReplicator({ client, records, newId, isSessionOpen }, timetableId) {
  let serverErrorCount = 0;
  let detachReason = 'timetable_not_found';

  /** Returns undefined once the session is closed, so that late responses are discarded. */
  const findReplica = (household = records.getState()) =>
    isSessionOpen() ? getReplica(household, timetableId) : undefined;

  /** Returns the replica, or throws an `ApiError` with the reason that it is gone. */
  function requireReplica() {
    const replica = findReplica();
    if (!replica) throw new ApiError(isSessionOpen() ? detachReason : 'signed_out');
    return replica;
  }

  const updateReplica = (transformReplica) =>
    records.change((household) => {
      const replica = findReplica(household);
      if (!replica) return null;
      const updated = transformReplica(replica);
      return updated === replica ? null : { put: { replicas: [updated] } };
    });

  const patchSnapshot = (fields) =>
    updateReplica((replica) => ({ ...replica, snapshot: { ...replica.snapshot, ...fields } }));

  const removeReplica = () =>
    records.change((household) =>
      client.isCurrentSession(household)
        ? buildRemoveTimetableChange(household, timetableId)
        : null,
    );

  function detachReplica(reason) {
    detachReason = reason;
    return records.change((household) => {
      const replica = findReplica(household);
      return replica ? buildDetachChange(household, replica, reason, newId) : null;
    });
  }

  async function pullSnapshot() {
    const replica = findReplica();
    if (!replica || replica.uploadPending) return;
    const { revision } = replica.snapshot;
    try {
      const response = await client.fetchTimetable(timetableId, revision);
      if (!response) return;
      // `response.changes` is relative to `revision`, so it applies to that snapshot only.
      await updateReplica((latest) =>
        latest.snapshot.revision === revision ? applyPullResponse(latest, response) : latest,
      );
    } catch (error) {
      if (error.reason !== 'timetable_not_found') throw error;
      await detachReplica(error.reason);
    }
  }

  /**
   * Resolves to the reason for dropping the failed request, or rethrows `error` if it is retryable.
   * A 500 counts towards MAX_SERVER_ERRORS only if the read request `probeServer` succeeds.
   */
  async function getRejectionReason(error, probeServer) {
    if (!(error instanceof ApiError) || error.reason === 'signed_out') throw error;
    if (!error.temporary) return error.reason;
    if (error.status !== 500) throw error;
    try {
      await probeServer();
    } catch (probeError) {
      serverErrorCount = 0;
      throw probeError;
    }
    serverErrorCount += 1;
    if (serverErrorCount < MAX_SERVER_ERRORS) throw error;
    return 'internal';
  }

  async function sendUpload(snapshot) {
    try {
      const response = await client.uploadTimetable(snapshot);
      await updateReplica((replica) => applyUploadResponse(replica, response, newId));
    } catch (error) {
      await detachReplica(await getRejectionReason(error, client.listTimetables));
    }
  }

  async function sendEdit(edit) {
    try {
      const response = await client.putSlot(edit);
      await updateReplica((replica) => applyEditResponse(replica, edit, response));
    } catch (error) {
      const reason = await getRejectionReason(error, pullSnapshot);
      if (reason === 'timetable_not_found') await detachReplica(reason);
      else await updateReplica((replica) => applyEditRejection(replica, edit, reason));
    }
  }

  /** Sends the pending upload or the first queued edit. On a retryable error it stays queued. */
  async function sendNextRequest() {
    const { uploadPending, snapshot, queue } = requireReplica();
    if (uploadPending) await sendUpload(snapshot);
    else await sendEdit(queue[0]);
    serverErrorCount = 0;
  }

  return {
    findReplica,
    requireReplica,
    patchSnapshot,
    removeReplica,
    pullSnapshot,
    sendNextRequest,
  };
}
