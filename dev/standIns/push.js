/** A PushService stand-in: shows the dev server's WebSocket messages as local notifications. */
import { CLOSE_CODES } from '@hearthday/protocol';
import { formatChangeTitle, formatSlotChange } from '../../src/i18n/slotChanges';
import { LINKS } from '../../src/rules/links';
import { hasChangedFields } from '../../src/rules/replicas';
import { readCredentials } from '../../src/services/sync/credentials';
import { buildSocketUrl, closeSocket } from '../../src/services/sync/socket';

const RECONNECT_DELAY_MS = 2000;

/** @returns {import('../../src/services/push').PushService} */
export function createPushStandIn({ apiUrl, tokenStore, notifier, transport }) {
  const handlers = new Set();
  let socket = null;
  let reconnectTimer;

  function disconnectSocket() {
    clearTimeout(reconnectTimer);
    closeSocket(socket);
    socket = null;
  }

  async function handleMessage({ type, ...message }) {
    if (type !== 'notice' || !hasChangedFields(message.change)) return;
    handlers.forEach((handler) => handler(message));
    if ((await notifier.permission()) !== 'granted') return;
    await notifier.showNow({
      title: formatChangeTitle(message.timetableName),
      body: formatSlotChange(message.change),
      url: LINKS.timetable(message.timetableId),
    });
  }

  async function connectSocket() {
    const credentials = await readCredentials(tokenStore);
    disconnectSocket();
    if (!credentials || handlers.size === 0) return;
    socket = transport.openSocket(buildSocketUrl(apiUrl, '/dev/push'));
    socket.onopen = () => socket.send(JSON.stringify({ type: 'auth', token: credentials.token }));
    socket.onmessage = ({ data }) => handleMessage(JSON.parse(data));
    socket.onclose = ({ code }) => {
      if (code === CLOSE_CODES.signedOut) return;
      reconnectTimer = setTimeout(connectSocket, RECONNECT_DELAY_MS);
    };
  }

  return {
    register: connectSocket,
    onMessage(handler) {
      handlers.add(handler);
      return () => {
        handlers.delete(handler);
        if (handlers.size === 0) disconnectSocket();
      };
    },
  };
}
