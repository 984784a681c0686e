/** Live sync: socket events, heartbeats, polling, the background, and push. */
import { CLOSE_CODES, HEARTBEAT_MS } from '@hearthday/protocol';
import { HEARTBEAT_TIMEOUT_MS, POLL_INTERVAL_MS } from '../../../src/services/sync/liveChannel';
import { MAX_BACKOFF_MS } from '../../../src/services/sync/retry';
import { INVITE_CODE } from '../../support/memoryApi';
import { settle } from '../../support/testDevice';
import { PULL_ROUTE, startAsMember } from './fixture';

let fixture;

const countPulls = () => fixture.getRequests(PULL_ROUTE).length;

async function sendHeartbeat(revision = fixture.getServerTimetable().revision) {
  fixture.api.broadcastEvent(fixture.timetableId, { type: 'heartbeat', revision });
  await settle();
}

async function closeSockets(code) {
  fixture.api.closeSockets(code);
  await settle();
}

async function blockSockets() {
  fixture.api.areSocketsBlocked = true;
  await closeSockets();
  fixture.api.requests = [];
}

beforeEach(async () => {
  fixture = await startAsMember();
});

describe('with a socket', () => {
  test('a slot-changed event updates the timetable', async () => {
    await fixture.updateSlotAsOtherUser({ place: 'Hall' });

    expect(fixture.getSlot().place).toBe('Hall');
  });

  test('each shared timetable has its own socket', async () => {
    fixture.api.createOtherUsersTimetable({ name: 'Noah' });
    await fixture.app.sharing.acceptInvite(INVITE_CODE);
    await settle();

    expect(fixture.api.sockets.size).toBe(2);
  });

  test('heartbeats with the current revision trigger no pull', async () => {
    for (let index = 0; index < 5; index += 1) {
      await fixture.advanceTime(HEARTBEAT_MS);
      await sendHeartbeat();
    }

    expect(countPulls()).toBe(0);
  });

  test.each([1, -1])('a heartbeat whose revision differs by %i triggers a pull', async (delta) => {
    await sendHeartbeat(fixture.getServerTimetable().revision + delta);

    expect(countPulls()).toBe(1);
  });

  test('one missed heartbeat leaves the socket open', async () => {
    const [socket] = fixture.api.sockets;
    await fixture.advanceTime(2 * HEARTBEAT_MS - 1);

    expect(fixture.api.sockets.has(socket)).toBe(true);
  });

  test('two missed heartbeats close the socket', async () => {
    const [socket] = fixture.api.sockets;
    await fixture.advanceTime(HEARTBEAT_TIMEOUT_MS);

    expect(fixture.api.sockets.has(socket)).toBe(false);
  });

  test('a malformed message is ignored', async () => {
    const [socket] = fixture.api.sockets;
    socket.onmessage({ data: '<html>' });
    await settle();

    expect(fixture.api.requests).toEqual([]);
  });

  test('close code 4404 removes a deleted timetable immediately', async () => {
    fixture.api.timetables.clear();
    await closeSockets(CLOSE_CODES.timetableNotFound);

    expect(fixture.getTimetables()).toEqual([]);
  });

  test('close code 4401 sets signInRequired immediately', async () => {
    fixture.api.failRoute(PULL_ROUTE, 'signed_out');
    await closeSockets(CLOSE_CODES.signedOut);

    expect(fixture.getStatus().signInRequired).toBe(true);
  });
});

describe('without a socket', () => {
  beforeEach(blockSockets);

  test('polls every POLL_INTERVAL_MS', async () => {
    await fixture.advanceTime(6 * POLL_INTERVAL_MS);

    expect(countPulls()).toBe(6);
  });

  test('receives a remote change on the next poll', async () => {
    await fixture.updateSlotAsOtherUser({ place: 'Hall' });
    await fixture.advanceTime(POLL_INTERVAL_MS);

    expect(fixture.getSlot().place).toBe('Hall');
  });

  test('is not offline while polls succeed', async () => {
    await fixture.advanceTime(POLL_INTERVAL_MS);

    expect(fixture.getStatus().offline).toBe(false);
  });

  test('stops polling once a socket reconnects', async () => {
    fixture.api.areSocketsBlocked = false;
    await fixture.advanceTime(3 * POLL_INTERVAL_MS);

    expect(countPulls()).toBe(0);
  });
});

describe('in the background', () => {
  test('closes the socket', async () => {
    await fixture.setForeground(false);
    await fixture.advanceTime(MAX_BACKOFF_MS);

    expect(fixture.api.sockets.size).toBe(0);
  });

  test('stops polling', async () => {
    await blockSockets();
    await fixture.setForeground(false);
    await fixture.advanceTime(MAX_BACKOFF_MS);

    expect(fixture.api.requests).toEqual([]);
  });

  test('stops retrying a failed pull', async () => {
    await fixture.setOnline(false);
    await fixture.setForeground(false);
    fixture.api.requests = [];
    await fixture.advanceTime(MAX_BACKOFF_MS);

    expect(fixture.api.requests).toEqual([]);
  });

  test('pulls on return to the foreground', async () => {
    await blockSockets();
    await fixture.setForeground(false);
    await fixture.updateSlotAsOtherUser({ place: 'Hall' });
    await fixture.setForeground(true);

    expect(fixture.getSlot().place).toBe('Hall');
  });

  test('discovers a timetable joined on another device on return to the foreground', async () => {
    await fixture.setForeground(false);
    const timetable = fixture.api.createOtherUsersTimetable({ name: 'Noah' });
    timetable.users = fixture.getServerTimetable().users;
    await fixture.setForeground(true);

    expect(fixture.getTimetables().map(({ name }) => name)).toEqual(['Mia', 'Noah']);
  });
});

describe('push', () => {
  const EXPECTED_NOTICE = {
    title: 'Mia’s timetable',
    message: 'Sam changed Piano on Tuesday: pickup 16:00 → 16:30',
  };

  function createPushService() {
    const handlers = new Set();
    return {
      handlers,
      register: jest.fn().mockResolvedValue(),
      onMessage(handler) {
        handlers.add(handler);
        return () => handlers.delete(handler);
      },
    };
  }

  afterEach(() => jest.restoreAllMocks());

  test('a change creates an in-app notice without a push service', async () => {
    await fixture.updateSlotAsOtherUser({ pickupTime: '16:30' });

    expect(fixture.getNotices()).toMatchObject([EXPECTED_NOTICE]);
  });

  test('a change creates an in-app notice when registration is rejected', async () => {
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    const push = createPushService();
    push.register.mockRejectedValue(new Error('Permission denied'));
    fixture = await startAsMember({ push });

    await fixture.updateSlotAsOtherUser({ pickupTime: '16:30' });

    expect(fixture.getNotices()).toMatchObject([EXPECTED_NOTICE]);
  });

  test('signing in registers the device', async () => {
    const push = createPushService();
    await startAsMember({ push });

    expect(push.register).toHaveBeenCalledTimes(1);
  });

  test('a push message triggers a pull', async () => {
    const push = createPushService();
    fixture = await startAsMember({ push });

    push.handlers.forEach((handler) => handler({ timetableId: fixture.timetableId }));
    await settle();

    expect(countPulls()).toBe(1);
  });

  test('signing out unsubscribes the handler', async () => {
    const push = createPushService();
    fixture = await startAsMember({ push });

    await fixture.app.account.signOut();

    expect(push.handlers.size).toBe(0);
  });
});
