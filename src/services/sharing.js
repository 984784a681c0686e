/**
 * Invites, members, change history and sync notices. Operations that call the server throw a
 * `Refusal` when signed out or offline.
 */
import { getServerTime } from '../rules/account';
import { getActiveInvite, inviteFormSchema } from '../rules/invites';
import { hasChangedFields } from '../rules/replicas';
import { buildDismissChange, getSyncNotices } from '../rules/syncNotices';
import { buildShareChange } from '../rules/timetableTransitions';
import { getTimetable } from '../rules/timetables';
import { attachErrorToField, ignoreNotFound } from './sync/apiError';
import { parseInput } from './sync/parseInput';

const NO_INVITE = { inviteCode: null, inviteExpires: null };

export function createSharing({ apiUrl, engine, records, timetables, clock }) {
  const createInvite = (id) =>
    engine.runCommand(id, async ({ client, patchSnapshot }) => {
      const { code, expiresAt } = await client.createInvite(id);
      await patchSnapshot({ inviteCode: code, inviteExpires: expiresAt });
      return { code, expiresAt };
    });

  async function shareTimetable(id) {
    engine.assertSignedIn();
    await records.change((household) => buildShareChange(household, id));
    // The pull detects a stored invite that has since been used or revoked.
    await engine.runCommand(id, ({ pullSnapshot }) => pullSnapshot());
    const household = records.getState();
    const timetable = getTimetable(household, id);
    const serverTime = getServerTime(household, clock.now());
    return (timetable && getActiveInvite(timetable, serverTime)) ?? createInvite(id);
  }

  return {
    /** False in a build without `apiUrl`. The string `sync.noServer` explains it to the user. */
    isAvailable: Boolean(apiUrl),

    /**
     * Uploads the timetable if it is local, then resolves to its active or a new invite,
     * `{code, expiresAt}`. When offline it throws and the upload stays queued.
     */
    shareTimetable,

    /** Replaces the invite and resolves to the new `{code, expiresAt}`. */
    createInvite,

    revokeInvite: (id) =>
      engine.runCommand(id, async ({ client, patchSnapshot }) => {
        await client.revokeInvite(id);
        await patchSnapshot(NO_INVITE);
      }),

    /**
     * `text` is a code, a link or a whole invite message. Resolves to the timetable's id. A
     * rejected code is an error on the field `code`.
     */
    async acceptInvite(text) {
      const { code } = parseInput(inviteFormSchema, { code: text });
      return engine.acceptInvite(code).catch(attachErrorToField('code'));
    },

    /** Owner only. The server also revokes the active invite. */
    removeMember: (id, uid) =>
      engine.runCommand(id, async ({ client, snapshot, patchSnapshot }) => {
        await client.removeMember(id, uid);
        const members = snapshot.members.filter((member) => member.uid !== uid);
        await patchSnapshot({ ...NO_INVITE, members });
      }),

    /** Sends the queued edits, then removes the current user from the timetable. */
    leaveTimetable: (id) =>
      engine
        .runCommand(id, async ({ client, removeReplica }) => {
          await client.removeMember(id, client.uid).catch(ignoreNotFound);
          await removeReplica();
        })
        .catch(ignoreNotFound),

    /** Resolves to the latest changes, newest first. */
    async fetchRecentChanges(id) {
      const changes = await engine.runCommand(id, ({ client }) => client.listChanges(id));
      return changes.filter(hasChangedFields).sort((a, b) => b.revision - a.revision);
    },

    /** `notices` is an array of items from `getSyncNotices`. */
    dismissNotices: (notices) =>
      records.change((household) => buildDismissChange(household, notices)),

    /** Runs the notice's action, "Use mine" or "Try again". No-op if it is already dismissed. */
    async retryNotice({ id }) {
      const notice = getSyncNotices(records.getState()).find((candidate) => candidate.id === id);
      if (notice?.type === 'uploadRejected') await shareTimetable(notice.timetableId);
      else await timetables.reapplyEdits(id);
    },
  };
}
