/** Runs the app's services in Node against a server from `startSharingServer`. */
import { randomUUID } from 'node:crypto';
import { WebSocket } from 'ws';

export const nodeTransport = {
  fetch: (url, init) => fetch(url, init),
  // Unlike a device's WebSocket, `ws` throws an error event that has no listener.
  openSocket: (url) => new WebSocket(url).on('error', () => {}),
};

/** Signs `app` in to a new account with the display name `name`. */
export async function signInNewUser(app, server, name) {
  const email = `${randomUUID()}@example.com`;
  await app.account.requestCode(email);
  await app.account.signIn({ email, code: await server.codeFor(email), name });
}
