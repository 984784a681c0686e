/** Runs the app's services in Node against a server from `startSharingServer`. */
import { WebSocket } from 'ws';

export const nodeTransport = {
  fetch: (url, init) => fetch(url, init),
  // Unlike a device's WebSocket, `ws` throws an error event that has no listener.
  openSocket: (url) => new WebSocket(url).on('error', () => {}),
};

/** Signs `app` in with the code that `server` sends to `email`. */
export async function signInWithEmailCode(app, server, { email, name }) {
  await app.account.requestCode(email);
  await app.account.signIn({ email, code: await server.codeFor(email), name });
}
