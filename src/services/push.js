/**
 * The client interface to a push provider. It is optional: live sync creates the same notices.
 *
 * @typedef {object} PushService
 * @property {() => Promise<unknown>} register Registers this device for the signed-in account.
 *   Called whenever a sync session opens. May reject.
 * @property {(handler: (message: PushMessage) => void) => () => void} onMessage Subscribes
 *   `handler` and returns an unsubscribe function. The service displays the notification itself.
 *
 * @typedef {{timetableId: string, timetableName: string, change: object}} PushMessage
 */

/** Subscribes `handler` and registers with `push`, if defined. Returns an unsubscribe function. */
export function subscribeToPush(push, handler) {
  if (!push) return () => {};
  const unsubscribe = push.onMessage(handler);
  push.register().catch((error) => console.warn('PushService.register() rejected.', error));
  return unsubscribe;
}
