/** How the queue handles each kind of error response to a slot edit. */
import { REQUEST_TIMEOUT_MS } from '../../../src/services/sync/http';
import { MAX_BACKOFF_MS } from '../../../src/services/sync/retry';
import { INVITE_CODE, createResponse, rejectWithNetworkError } from '../../support/memoryApi';
import { PULL_ROUTE, PUT_ROUTE, startAsMember, startAsOwner } from './fixture';

let fixture;
let api;

beforeEach(async () => {
  fixture = await startAsMember();
  api = fixture.api;
});

describe.each([
  ['a network error', rejectWithNetworkError],
  ['a timeout', () => new Promise(() => {})],
  ['429', () => api.createErrorResponse('slow_down')],
  ['503', () => api.createErrorResponse('unavailable')],
  ['a captive portal page', () => createResponse(200, '<html>Hotel login</html>')],
  ['a JSON 404 from a proxy', () => createResponse(404, '{"error":"not_found"}')],
  ['a 401 from a proxy', () => createResponse(401, 'Unauthorized')],
  ['a body that fails validation', () => api.createJsonResponse(200, { applied: true })],
])('%s', (_name, handler) => {
  beforeEach(async () => {
    api.overrideRoute(PUT_ROUTE, handler);
    await fixture.updateSlot({ place: 'Hall' });
    await fixture.advanceTime(10 * REQUEST_TIMEOUT_MS);
  });

  test('keeps the edit queued', () => {
    expect(fixture.getSlot()).toMatchObject({ place: 'Hall', pending: true });
  });

  test('sets offline', () => {
    expect(fixture.getStatus().offline).toBe(true);
  });

  test('is retried until it succeeds', async () => {
    api.restoreRoutes();
    await fixture.advanceTime(REQUEST_TIMEOUT_MS + MAX_BACKOFF_MS);

    expect(fixture.getServerSlot().place).toBe('Hall');
  });
});

describe('401', () => {
  beforeEach(async () => {
    api.failRoute(PUT_ROUTE, 'signed_out');
    await fixture.updateSlot({ place: 'Hall' });
  });

  test('keeps the edit queued', () => {
    expect(fixture.getSlot()).toMatchObject({ place: 'Hall', pending: true });
  });

  test('sets signInRequired and not offline', () => {
    expect(fixture.getStatus()).toMatchObject({ signInRequired: true, offline: false });
  });

  test('stops further requests', async () => {
    await fixture.advanceTime(2 * MAX_BACKOFF_MS);

    expect(api.requests).toHaveLength(1);
  });

  test('sends the edit after the next sign-in', async () => {
    api.restoreRoutes();
    await fixture.signIn();

    expect(fixture.getServerSlot().place).toBe('Hall');
  });
});

describe('timetable_not_found for a member', () => {
  beforeEach(async () => {
    fixture.getServerTimetable().users.pop();
    await fixture.updateSlot({ place: 'Hall' });
  });

  test('removes the timetable', () => {
    expect(fixture.getTimetables()).toEqual([]);
  });

  test('lists the unsent edit in the notice', () => {
    expect(fixture.getNotices()).toMatchObject([
      { type: 'removed', message: expect.stringContaining('Piano on Tuesday: place Hall') },
    ]);
  });

  test('lets the edit be retried after rejoining', async () => {
    fixture.getServerTimetable().inviteCode = INVITE_CODE;
    await fixture.app.sharing.acceptInvite(INVITE_CODE);

    await fixture.retryFirstNotice();

    expect(fixture.getServerSlot().place).toBe('Hall');
  });
});

describe('timetable_not_found for the owner', () => {
  beforeEach(async () => {
    fixture = await startAsOwner();
  });

  test('makes the timetable local, including the queued edit', async () => {
    fixture.api.timetables.clear();
    await fixture.updateSlot({ place: 'Hall' });

    expect(fixture.getTimetable()).toMatchObject({ shared: false, slots: [{ place: 'Hall' }] });
  });

  test('keeps an unresolved conflict available for retry', async () => {
    await fixture.createConflict({ pickupTime: '16:15' }, { pickupTime: '16:30' });
    fixture.api.timetables.clear();
    await fixture.updateSlot({ place: 'Hall' });

    await fixture.retryFirstNotice();

    expect(fixture.getSlot().pickupTime).toBe('16:15');
  });
});

describe.each([
  ['409', 'too_many_slots', 1],
  ['500 while pulls succeed', 'internal', 5],
])('%s', (_name, reason, expectedAttempts) => {
  const isFailingEdit = ({ body }) => body.changed.includes('place');

  beforeEach(async () => {
    api.overrideRoute(PUT_ROUTE, (forwardRequest, request) =>
      isFailingEdit(request) ? api.createErrorResponse(reason) : forwardRequest(),
    );
    await fixture.updateSlot({ place: 'Hall' });
    await fixture.updateSlot({ pickupBy: 'Gran' });
    await fixture.advanceTime(2 * MAX_BACKOFF_MS);
  });

  test(`drops the edit after attempt ${expectedAttempts}`, () => {
    expect(fixture.getRequests(PUT_ROUTE).filter(isFailingEdit)).toHaveLength(expectedAttempts);
  });

  test('reports the reason', () => {
    expect(fixture.getNotices()).toMatchObject([{ reason, actionLabel: 'Try again' }]);
  });

  test('sends the next edit without the dropped value', () => {
    expect(fixture.getServerSlot()).toMatchObject({ pickupBy: 'Gran', place: 'Room 4' });
  });

  test('"Try again" sends the edit again', async () => {
    api.restoreRoutes();
    await fixture.retryFirstNotice();

    expect(fixture.getServerSlot().place).toBe('Hall');
  });
});

test('500 while pulls also fail keeps the edit queued', async () => {
  api.failRoute(PUT_ROUTE, 'internal');
  api.failRoute(PULL_ROUTE, 'internal');

  await fixture.updateSlot({ place: 'Hall' });
  await fixture.advanceTime(10 * MAX_BACKOFF_MS);

  expect(fixture.getTimetable().pendingCount).toBe(1);
});
