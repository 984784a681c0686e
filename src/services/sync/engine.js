/** Keeps a sync session open while the records are loaded and contain a valid sign-in. */
import { getAccount } from '../../rules/account';
import { Refusal } from '../../utils/refusal';
import { ApiError } from './apiError';
import { openSession } from './session';

export function createEngine(dependencies) {
  const { apiUrl, records, status, tokenStore, notices } = dependencies;
  let isStarted = false;
  let isFirstLoad = true;
  let suspendCount = 0;
  let sessionId = null;
  let session = null;

  function closeSession() {
    const previousSession = session;
    session = null;
    previousSession?.close();
  }

  function reconcileSession() {
    const household = records.getState();
    if (!isStarted || household.status !== 'ready') {
      closeSession();
      return;
    }

    const storedSessionId = getAccount(household)?.sessionId ?? null;
    // The iOS keychain survives an uninstall, so a token without an account record is stale.
    if (isFirstLoad && !storedSessionId) tokenStore.clear().catch(notices.report);
    isFirstLoad = false;

    if (storedSessionId !== sessionId) {
      sessionId = storedSessionId;
      closeSession();
      status.setState({ signInRequired: false });
    }
    const shouldSync = sessionId && suspendCount === 0 && !status.getState().signInRequired;
    if (shouldSync) session ??= openSession(dependencies);
    else closeSession();
  }

  function assertSignedIn() {
    if (!apiUrl) throw new Refusal('sync.noServer');
    if (!session) throw new ApiError('signed_out');
  }

  return {
    /** Returns a function that stops the engine. */
    start() {
      isStarted = Boolean(apiUrl);
      const unsubscribeRecords = records.subscribe(reconcileSession);
      const unsubscribeStatus = status.subscribe(({ signInRequired }) => {
        if (signInRequired) closeSession();
      });
      reconcileSession();
      return () => {
        unsubscribeRecords();
        unsubscribeStatus();
        isStarted = false;
        closeSession();
      };
    },

    /** Throws a `Refusal` unless `apiUrl` is set and a session is open. */
    assertSignedIn,

    /** Sends the timetable's queue, then runs `command` under its request lock: see worker.js. */
    async runCommand(timetableId, command) {
      assertSignedIn();
      return session.runCommand(timetableId, command);
    },

    /** Resolves to the id of the joined timetable. */
    async acceptInvite(code) {
      assertSignedIn();
      return session.acceptInvite(code);
    },

    /** Runs `action` with the session closed, so the 401s and 404s it causes create no notices. */
    async runSuspended(action) {
      suspendCount += 1;
      reconcileSession();
      try {
        return await action();
      } finally {
        suspendCount -= 1;
        reconcileSession();
      }
    },
  };
}
