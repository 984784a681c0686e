/** Sign-in, sign-out and account management. `getAccount(household)` selects the account. */
import { displayNameSchema, emailSchema, signInCodeSchema } from '@hearthday/protocol';
import * as v from 'valibot';
import { getAccount } from '../rules/account';
import { displayNameFormSchema } from '../rules/schemas/account';
import { buildDeleteAccountChange, buildSignOutChange } from '../rules/timetableTransitions';
import { Refusal } from '../utils/refusal';
import { attachErrorToField, ignoreNotFound } from './sync/apiError';
import { writeCredentials } from './sync/credentials';
import { parseInput } from './sync/parseInput';

const codeRequestSchema = v.object({ email: emailSchema });
const signInSchema = v.object({
  email: emailSchema,
  code: signInCodeSchema,
  name: displayNameSchema,
});

export function createAccount({ api, engine, records, status, tokenStore, newId }) {
  async function trackSignInFailure(request) {
    try {
      const result = await request;
      status.setState({ signInFailure: null });
      return result;
    } catch (error) {
      const isRefused = error.reason === 'slow_down' || error.temporary === false;
      status.setState({ signInFailure: isRefused ? 'refused' : 'unreachable' });
      throw error;
    }
  }

  const removePreviousAccount = (user) =>
    records.change((household) => {
      const previous = getAccount(household);
      if (!previous || previous.uid === user.id) return null;
      // The same email with a new uid means that the previous account was deleted on the server.
      const wasDeleted = previous.email === user.email;
      return wasDeleted ? buildDeleteAccountChange(household) : buildSignOutChange(household);
    });

  /** Runs `callServer(client)`, then stores `buildChange(household)` and deletes the token. */
  const endSession = (buildChange, callServer) =>
    engine.runSuspended(async () => {
      if (getAccount(records.getState())) {
        await callServer?.(api.createClient());
        await records.change(buildChange);
      }
      await tokenStore.clear();
    });

  return {
    /** Emails a sign-in code. Call it again to resend. */
    async requestCode(email) {
      await trackSignInFailure(api.requestCode(parseInput(codeRequestSchema, { email })));
    },

    /** `values` is `{email, code, name}`. A rejected code is an error on the field `code`. */
    async signIn(values) {
      const request = api
        .signIn(parseInput(signInSchema, values))
        .catch(attachErrorToField('code'));
      const { token, user, clockOffsetMs } = await trackSignInFailure(request);
      const { id: uid, email, name } = user;
      await removePreviousAccount(user);
      await writeCredentials(tokenStore, { uid, token });
      const account = { uid, email, name, clockOffsetMs, sessionId: newId() };
      await records.change(() => ({ put: { accounts: [account] } }));
    },

    /** Updates the display name. Requires a connection. */
    async updateName(name) {
      const client = api.createClient();
      const user = await client.updateAccount(parseInput(displayNameFormSchema, { name }));
      await records.change((household) => {
        if (!client.isCurrentSession(household)) return null;
        return { put: { accounts: [{ ...getAccount(household), name: user.name }] } };
      });
    },

    /** Only `everywhere` requires a connection: this device's token is deleted in either case. */
    signOut: ({ everywhere = false } = {}) =>
      endSession(buildSignOutChange, async (client) => {
        try {
          await client.signOut({ everywhere });
        } catch (error) {
          if (everywhere || !(error instanceof Refusal)) throw error;
        }
      }),

    /** Deletes the account on the server. Its owned timetables become local. */
    deleteAccount: () => endSession(buildDeleteAccountChange, (client) => client.deleteAccount()),

    /** Deletes owned timetables, leaves joined ones and signs out. No requests if signed out. */
    eraseCloudData: () =>
      endSession(buildSignOutChange, async (client) => {
        await client.deleteOwnedTimetables();
        for (const { id } of await client.listTimetables()) {
          await client.removeMember(id, client.uid).catch(ignoreNotFound);
        }
        await client.signOut({ everywhere: false });
      }),

    /** Signs out without a request to the server. */
    signOutLocally: () => endSession(buildSignOutChange),
  };
}
