/** One device's transport to the real server, with fault injection. */
import { createResponse, rejectWithNetworkError } from '../../../support/memoryApi';
import { nodeTransport } from '../../../support/sharingApp';
import { REQUEST_TIMEOUT_MS } from '../../../../src/services/sync/http';

const REQUEST_FAULT_WEIGHTS = {
  none: 22,
  delay: 8,
  droppedRequest: 2,
  lostResponse: 3,
  duplicate: 3,
  timeout: 1,
  captivePortal: 1,
};
const SOCKET_FAULT_WEIGHTS = { none: 3, blocked: 1, halfOpen: 1 };

/** An edit that writes a `place` with this prefix is made invalid, so the server rejects it. */
export const REJECTED_PLACE_PREFIX = 'Rejected';

function invalidateMarkedEdit({ method, body }) {
  if (method !== 'PUT') return body;
  const edit = JSON.parse(body);
  const isMarked = edit.changed?.includes('place') && edit.place?.startsWith(REJECTED_PLACE_PREFIX);
  return isMarked ? JSON.stringify({ ...edit, subject: '' }) : body;
}

/** Omits the abort signal: a request still reaches the server after the client has timed out. */
async function fetchFromServer(url, { signal, ...init }) {
  const response = await nodeTransport.fetch(url, { ...init, body: invalidateMarkedEdit(init) });
  const headers = { 'X-Server-Time': response.headers.get('X-Server-Time') };
  return createResponse(response.status, await response.text(), headers);
}

export function createFaultyNetwork({ scheduler, random, countEvent }) {
  const network = {
    transport: { fetch, openSocket },
    hasFaults: false,
    isOffline: false,
    /** The number of upcoming uploads whose response is lost. */
    lostUploadResponseCount: 0,
  };

  const faultHandlers = {
    none: (sendRequest) => sendRequest(),
    droppedRequest: rejectWithNetworkError,
    lostResponse: (sendRequest) => sendRequest().then(rejectWithNetworkError),
    captivePortal: async () => createResponse(200, '<html>Hotel login</html>'),
    timeout: (sendRequest) =>
      scheduler.sleep(REQUEST_TIMEOUT_MS + 1000 + random.nextInt(20_000)).then(sendRequest),
    async delay(sendRequest) {
      await scheduler.sleep(random.nextInt(3000));
      const response = await sendRequest();
      await scheduler.sleep(random.nextInt(3000));
      return response;
    },
    duplicate(sendRequest) {
      scheduler.sleep(random.nextInt(15_000)).then(sendRequest);
      return sendRequest();
    },
  };

  function pickRequestFault(url, { method }) {
    if (network.isOffline) return 'droppedRequest';
    if (method === 'POST' && url.endsWith('/timetables') && network.lostUploadResponseCount > 0) {
      network.lostUploadResponseCount -= 1;
      return 'lostResponse';
    }
    return network.hasFaults ? random.pickWeighted(REQUEST_FAULT_WEIGHTS) : 'none';
  }

  function fetch(url, init) {
    const fault = pickRequestFault(url, init);
    const sendRequest = () => scheduler.trackIo(fetchFromServer(url, init));
    countEvent(`request fault: ${fault}`);
    return new Promise((resolve, reject) => {
      init.signal.addEventListener('abort', () => reject(new Error('Request aborted')));
      faultHandlers[fault](sendRequest).then(resolve, reject);
    });
  }

  function openSocket(url) {
    const fault = network.hasFaults ? random.pickWeighted(SOCKET_FAULT_WEIGHTS) : 'none';
    if (network.isOffline || fault === 'blocked') return { close() {} };

    const realSocket = nodeTransport.openSocket(url);
    const socket = { send: (text) => realSocket.send(text), close: () => realSocket.terminate() };
    let remainingMessageCount = fault === 'halfOpen' ? 1 + random.nextInt(4) : Infinity;
    realSocket.onopen = () => socket.onopen?.();
    realSocket.onclose = (event) => socket.onclose?.(event);
    realSocket.onmessage = (event) => {
      if (network.isOffline) remainingMessageCount = 0;
      if (remainingMessageCount === 0) return;
      remainingMessageCount -= 1;
      socket.onmessage?.(event);
    };
    scheduler.trackIo(
      new Promise((resolve) => realSocket.once('message', resolve).once('close', resolve)),
    );
    return socket;
  }

  return network;
}
