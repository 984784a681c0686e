/**
 * The server's half of push notices. The entry point hands a service in, if it has one.
 *
 * @typedef {object} PushService
 * @property {(timetableId: string, slotId: string, change: object) => Promise<void>} notifyMembers
 *   Tells every member but `change.editedBy` of an applied edit. `change` is the API's Change.
 */

/** Hands a change to the service, whose failure never fails the edit. */
export async function notifySafely(push, change, log) {
  try {
    await push.notifyMembers(change.after.timetableId, change.after.id, change);
  } catch (err) {
    log.error({ err }, 'could not send a push notice');
  }
}
