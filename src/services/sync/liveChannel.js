/** Detects remote changes to a timetable through its WebSocket, and polls while that is down. */
import { CLOSE_CODES, HEARTBEAT_MS } from '@hearthday/protocol';
import * as v from 'valibot';
import { REQUEST_TIMEOUT_MS, safeParseJson } from './http';
import { computeBackoffMs } from './retry';
import { buildSocketUrl, closeSocket } from './socket';

export const POLL_INTERVAL_MS = 5000;

// Two missed heartbeats, plus 1 s for network latency.
export const HEARTBEAT_TIMEOUT_MS = 2 * HEARTBEAT_MS + 1000;

const messageSchema = v.object({ type: v.string(), revision: v.number() });

/**
 * Calls `onReady()` when a socket is authenticated, `onRevision(revision)` for each message, and
 * `onPullRequired()` on each poll and after a disconnect. Returns `{close}`.
 */
export function openLiveChannel(context, timetableId, { onReady, onRevision, onPullRequired }) {
  const { apiUrl, client, transport, clock, random } = context;
  let socket = null;
  let failureCount = 0;
  let cancelPollTimer = null;
  let cancelSocketTimer = null;

  /** One timer serves as connect timeout, heartbeat timeout and reconnect delay. */
  function setSocketTimer(delayMs, callback) {
    cancelSocketTimer?.();
    cancelSocketTimer = clock.after(delayMs, callback);
  }

  function startPolling() {
    cancelPollTimer ??= clock.after(POLL_INTERVAL_MS, () => {
      cancelPollTimer = null;
      startPolling();
      onPullRequired();
    });
  }

  function stopPolling() {
    cancelPollTimer?.();
    cancelPollTimer = null;
  }

  function disconnectSocket() {
    closeSocket(socket);
    socket = null;
  }

  function scheduleReconnect() {
    disconnectSocket();
    startPolling();
    failureCount += 1;
    setSocketTimer(computeBackoffMs(failureCount, random), connectSocket);
  }

  function handleMessage({ data }) {
    const { success, output: message } = safeParseJson(messageSchema, data);
    if (!success) return;
    failureCount = 0;
    stopPolling();
    setSocketTimer(HEARTBEAT_TIMEOUT_MS, handleDisconnect);
    if (message.type === 'ready') onReady();
    onRevision(message.revision);
  }

  /** Close codes 4401 and 4404 only trigger a pull, whose 401 or 404 is then handled as usual. */
  function handleDisconnect({ code } = {}) {
    const wasPolling = cancelPollTimer !== null;
    scheduleReconnect();
    if (!wasPolling || Object.values(CLOSE_CODES).includes(code)) onPullRequired();
  }

  async function authenticateSocket() {
    const openedSocket = socket;
    try {
      const token = await client.readToken();
      if (socket === openedSocket) socket.send(JSON.stringify({ type: 'auth', token }));
    } catch {
      if (socket === openedSocket) handleDisconnect({ code: CLOSE_CODES.signedOut });
    }
  }

  function connectSocket() {
    setSocketTimer(REQUEST_TIMEOUT_MS, handleDisconnect);
    try {
      socket = transport.openSocket(buildSocketUrl(apiUrl, `/timetables/${timetableId}/live`));
    } catch {
      // The WebSocket constructor throws if a security policy blocks the URL.
      scheduleReconnect();
      return;
    }
    // No `onerror` handler is needed: a close event follows every error event.
    socket.onopen = authenticateSocket;
    socket.onmessage = handleMessage;
    socket.onclose = handleDisconnect;
  }

  startPolling();
  connectSocket();

  return {
    close() {
      disconnectSocket();
      stopPolling();
      cancelSocketTimer();
    },
  };
}
