import { createStore } from 'zustand/vanilla';
import { createAccount } from '../account';
import { createSharing } from '../sharing';
import { createTimetables } from '../timetables';
import { createApi } from './api';
import { createEngine } from './engine';

/**
 * Creates the services that share one sync engine. `sync` is a read-only store of transient state:
 * - `offline`: requests are failing and being retried.
 * - `signInRequired`: the token was rejected. Timetables stay visible and edits stay queued.
 * - `signInFailure`: "unreachable" or "refused" if the last sign-in request failed, else null.
 */
export function createSyncServices(options) {
  const status = createStore(() => ({
    offline: false,
    signInRequired: false,
    signInFailure: null,
  }));
  const dependencies = { ...options, status, apiUrl: options.apiUrl?.replace(/\/+$/, '') };
  const api = createApi(dependencies);
  const engine = createEngine({ ...dependencies, api });
  const timetables = createTimetables({ ...dependencies, engine });
  const { setState, ...readOnlyStatus } = status;

  return {
    account: createAccount({ ...dependencies, api, engine }),
    timetables,
    sharing: createSharing({ ...dependencies, engine, timetables }),
    sync: { ...readOnlyStatus, start: engine.start },
  };
}
