export const buildSocketUrl = (apiUrl, path) => apiUrl.replace(/^http/, 'ws') + path;

/** Removes the event handlers of `socket`, which may be null, and closes it. */
export function closeSocket(socket) {
  if (!socket) return;
  socket.onopen = null;
  socket.onmessage = null;
  socket.onclose = null;
  socket.close();
}
