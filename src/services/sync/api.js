/** The HTTP API client: one function per endpoint, each with its response schema. */
import { idSchema, instantSchema, slotSchema } from '@hearthday/protocol';
import * as v from 'valibot';
import { estimateClockOffset, getAccount } from '../../rules/account';
import { changeSchema, snapshotSchema } from '../../rules/schemas/timetables';
import { ApiError } from './apiError';
import { readCredentials } from './credentials';
import { createRequestSender, parseResponse } from './http';

const userSchema = v.object({ id: v.string(), email: v.string(), name: v.string() });
const signInSchema = v.object({ token: v.string(), user: userSchema });
const timetableListSchema = v.object({ timetables: v.array(v.object({ id: idSchema })) });
const editResultSchema = v.object({ applied: v.boolean(), slot: slotSchema });
const changeListSchema = v.object({ changes: v.array(changeSchema) });
const inviteSchema = v.object({ code: v.string(), expiresAt: instantSchema });
const pullSchema = v.nullable(
  v.object({ ...snapshotSchema.entries, changes: v.optional(v.array(changeSchema), []) }),
);

const createEndpoints = (callApi) => ({
  signOut: (body) => callApi('POST', '/auth/signout', { body }),
  updateAccount: (body) => callApi('PATCH', '/account', { body, schema: userSchema }),
  deleteAccount: () => callApi('DELETE', '/account'),

  async listTimetables() {
    const { timetables } = await callApi('GET', '/timetables', { schema: timetableListSchema });
    return timetables;
  },
  uploadTimetable: ({ id, name, slots }) =>
    callApi('POST', '/timetables', { body: { id, name, slots }, schema: snapshotSchema }),
  /** Resolves to the timetable and its `changes` since `revision`, or null if that is current. */
  fetchTimetable(id, revision = null) {
    const query = revision === null ? '' : `?revision=${revision}`;
    return callApi('GET', `/timetables/${id}${query}`, { schema: pullSchema });
  },
  updateTimetable: (id, body) =>
    callApi('PATCH', `/timetables/${id}`, { body, schema: snapshotSchema }),
  deleteTimetable: (id) => callApi('DELETE', `/timetables/${id}`),
  deleteOwnedTimetables: () => callApi('DELETE', '/timetables?owned=me'),

  putSlot({ editId, changed, slot }) {
    const { id, timetableId, editedBy, ...fields } = slot;
    return callApi('PUT', `/timetables/${timetableId}/slots/${id}`, {
      body: { ...fields, editId, changed },
      schema: editResultSchema,
    });
  },
  async listChanges(id) {
    const { changes } = await callApi('GET', `/timetables/${id}/changes`, {
      schema: changeListSchema,
    });
    return changes;
  },

  createInvite: (id) => callApi('POST', `/timetables/${id}/invite`, { schema: inviteSchema }),
  revokeInvite: (id) => callApi('DELETE', `/timetables/${id}/invite`),
  acceptInvite: (code) =>
    callApi('POST', '/invites/accept', { body: { code }, schema: snapshotSchema }),
  removeMember: (id, uid) => callApi('DELETE', `/timetables/${id}/members/${uid}`),
});

export function createApi({ apiUrl, transport, clock, records, tokenStore, status }) {
  const sendRequest = createRequestSender({ apiUrl, transport, clock });

  /** Creates a client bound to the current account. It never sends another account's token. */
  function createClient() {
    const account = getAccount(records.getState());
    if (!account) throw new ApiError('signed_out');
    const isCurrentSession = (household) => getAccount(household)?.sessionId === account.sessionId;

    async function readToken() {
      const credentials = await readCredentials(tokenStore);
      if (credentials?.uid !== account.uid) throw new ApiError('signed_out');
      return credentials.token;
    }

    const updateClockOffset = (response) =>
      records.change((household) => {
        if (response.serverTime === null || !isCurrentSession(household)) return null;
        const storedAccount = getAccount(household);
        const clockOffsetMs = estimateClockOffset(response, storedAccount.clockOffsetMs);
        if (clockOffsetMs === storedAccount.clockOffsetMs) return null;
        return { put: { accounts: [{ ...storedAccount, clockOffsetMs }] } };
      });

    async function callApi(method, path, { body, schema } = {}) {
      try {
        const response = await sendRequest({ method, path, body, token: await readToken() });
        await updateClockOffset(response);
        return parseResponse(response, schema);
      } catch (error) {
        if (error.reason === 'signed_out' && isCurrentSession(records.getState())) {
          status.setState({ signInRequired: true });
        }
        throw error;
      }
    }

    return { ...createEndpoints(callApi), uid: account.uid, isCurrentSession, readToken };
  }

  return {
    createClient,

    async requestCode(body) {
      parseResponse(await sendRequest({ method: 'POST', path: '/auth/code', body }));
    },

    async signIn(body) {
      const response = await sendRequest({ method: 'POST', path: '/auth/signin', body });
      const { token, user } = parseResponse(response, signInSchema);
      return { token, user, clockOffsetMs: estimateClockOffset(response) };
    },
  };
}
