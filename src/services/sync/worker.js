/** Schedules one shared timetable's requests: one at a time, queued edits before pulls. */
import { countPendingRequests } from '../../rules/replicas';
import { POLL_INTERVAL_MS, openLiveChannel } from './liveChannel';
import { createReplicator } from './replicator';
import { MAX_BACKOFF_MS, createRetryJob } from './retry';

export function createWorker(context, timetableId) {
  const { client, appState, connectivity } = context;
  const runExclusive = context.getRequestLock(timetableId);
  const replicator = createReplicator(context, timetableId);
  let isPullRequired = false;
  let channel = null;

  function hasPendingRequests() {
    const replica = replicator.findReplica();
    return Boolean(replica) && countPendingRequests(replica) > 0;
  }

  async function flushQueue() {
    while (hasPendingRequests()) {
      await replicator.sendNextRequest();
      // Clears `status.offline` at the first response, not at the end of a long queue.
      connectivity.recordSuccess(job);
      isPullRequired = true;
    }
  }

  async function syncReplica() {
    await flushQueue();
    if (!isPullRequired || !appState.isActive()) return;
    // Reset before the request, so that an event received during it triggers another pull.
    isPullRequired = false;
    try {
      await replicator.pullSnapshot();
    } catch (error) {
      isPullRequired = true;
      throw error;
    }
  }

  const job = createRetryJob(context, {
    runTask: () => runExclusive(syncReplica),
    getMaxBackoffMs: () => (hasPendingRequests() ? MAX_BACKOFF_MS : POLL_INTERVAL_MS),
  });

  function requestPull() {
    isPullRequired = true;
    job.requestRun();
  }

  function syncImmediately() {
    isPullRequired = true;
    job.runImmediately();
  }

  function handleRevision(revision) {
    if (revision !== replicator.findReplica()?.snapshot.revision) requestPull();
  }

  /** Skipped until the upload completes, because the server would close the socket with 4404. */
  function ensureChannelOpen() {
    const replica = replicator.findReplica();
    if (!replica || replica.uploadPending || !appState.isActive()) return;
    channel ??= openLiveChannel(context, timetableId, {
      onReady: connectivity.retryUnreachableJobs,
      onRevision: handleRevision,
      onPullRequired: requestPull,
    });
  }

  function closeChannel() {
    channel?.close();
    channel = null;
  }

  return {
    requestPull,
    closeChannel,

    /** Replaces the socket, which may be dead after a network change, and skips any backoff. */
    restartSync() {
      closeChannel();
      ensureChannelOpen();
      syncImmediately();
    },

    handleRecordsChange() {
      ensureChannelOpen();
      if (hasPendingRequests()) job.requestRun();
    },

    /** Sends the queue, then runs `command` under the request lock. A pull follows either way. */
    async runCommand(command) {
      const { requireReplica, patchSnapshot, pullSnapshot, removeReplica } = replicator;
      try {
        return await runExclusive(async () => {
          await flushQueue();
          const { snapshot } = requireReplica();
          return command({ client, snapshot, patchSnapshot, pullSnapshot, removeReplica });
        });
      } finally {
        syncImmediately();
      }
    },

    stop() {
      closeChannel();
      job.stop();
    },
  };
}
