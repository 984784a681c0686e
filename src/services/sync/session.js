/** The sync session of one sign-in: discovers the account's timetables and runs a worker for each. */
import { getReplica, getReplicas } from '../../rules/account';
import { buildAttachChange } from '../../rules/timetableTransitions';
import { createTurns } from '../../utils/inTurn';
import { subscribeToPush } from '../push';
import { ApiError, ignoreNotFound } from './apiError';
import { createConnectivityMonitor } from './connectivity';
import { POLL_INTERVAL_MS } from './liveChannel';
import { createRetryJob } from './retry';
import { createWorker } from './worker';

export function openSession(dependencies) {
  const { api, records, appState, network, push, newId } = dependencies;
  const client = api.createClient();
  const workers = new Map();
  const requestLocks = new Map();
  let isOpen = true;

  /** Returns a function that serializes async tasks for `timetableId`. It outlives the worker. */
  function getRequestLock(timetableId) {
    if (!requestLocks.has(timetableId)) requestLocks.set(timetableId, createTurns());
    return requestLocks.get(timetableId);
  }

  const context = {
    ...dependencies,
    client,
    connectivity: createConnectivityMonitor(dependencies),
    getRequestLock,
    isSessionOpen: () => isOpen,
  };

  const attachTimetable = (snapshot) =>
    records.change((household) => (isOpen ? buildAttachChange(household, snapshot, newId) : null));

  async function downloadIfMissing(timetableId) {
    if (!isOpen || getReplica(records.getState(), timetableId)) return;
    await attachTimetable(await client.fetchTimetable(timetableId));
  }

  async function discoverTimetables() {
    if (!appState.isActive()) return;
    for (const { id } of await client.listTimetables()) {
      if (workers.has(id)) continue;
      const runExclusive = getRequestLock(id);
      await runExclusive(() => downloadIfMissing(id)).catch(ignoreNotFound);
    }
  }

  const discoveryJob = createRetryJob(context, {
    runTask: discoverTimetables,
    getMaxBackoffMs: () => POLL_INTERVAL_MS,
  });

  function startWorker(timetableId) {
    const worker = createWorker(context, timetableId);
    workers.set(timetableId, worker);
    worker.restartSync();
  }

  function reconcileWorkers() {
    const timetableIds = getReplicas(records.getState()).map(({ snapshot }) => snapshot.id);
    for (const [timetableId, worker] of workers) {
      if (timetableIds.includes(timetableId)) {
        worker.handleRecordsChange();
      } else {
        workers.delete(timetableId);
        worker.stop();
      }
    }
    timetableIds.filter((id) => !workers.has(id)).forEach(startWorker);
  }

  function restartSync() {
    workers.forEach((worker) => worker.restartSync());
    discoveryJob.runImmediately();
  }

  function handleAppStateChange(isActive) {
    if (isActive) restartSync();
    else workers.forEach((worker) => worker.closeChannel());
  }

  const subscriptions = [
    records.subscribe(reconcileWorkers),
    appState.watch(handleAppStateChange),
    // A network event is only a hint. The requests that it triggers determine `status.offline`.
    network.watch(restartSync),
    subscribeToPush(push, ({ timetableId }) => workers.get(timetableId)?.requestPull()),
  ];
  reconcileWorkers();
  discoveryJob.runImmediately();

  return {
    async runCommand(timetableId, command) {
      if (!workers.has(timetableId)) throw new ApiError('timetable_not_found');
      return workers.get(timetableId).runCommand(command);
    },

    async acceptInvite(code) {
      const snapshot = await client.acceptInvite(code);
      // Under the lock, so that an in-flight 404 from before rejoining cannot detach the replica.
      const runExclusive = getRequestLock(snapshot.id);
      await runExclusive(() => attachTimetable(snapshot));
      workers.get(snapshot.id)?.requestPull();
      return snapshot.id;
    },

    close() {
      isOpen = false;
      subscriptions.forEach((unsubscribe) => unsubscribe());
      discoveryJob.stop();
      workers.forEach((worker) => worker.stop());
    },
  };
}
