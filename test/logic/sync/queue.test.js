/** The offline queue: ordering, persistence, backoff and timestamps. */
import { MAX_UNAPPLIED_EDITS } from '../../../src/rules/slotEdits';
import { countPendingEdits } from '../../../src/rules/timetables';
import { MAX_BACKOFF_MS, computeBackoffMs } from '../../../src/services/sync/retry';
import { rejectWithNetworkError } from '../../support/memoryApi';
import { settle } from '../../support/testDevice';
import { DAY_MS, PIANO, PUT_ROUTE, startAsMember } from './fixture';

let fixture;

const getSentEdits = () => fixture.getRequests(PUT_ROUTE).map(({ body }) => body);
const getAppliedPlaces = () => fixture.getServerTimetable().changes.map(({ after }) => after.place);

beforeEach(async () => {
  fixture = await startAsMember();
});

describe('while offline', () => {
  beforeEach(() => fixture.setOnline(false));

  test('countPendingEdits counts each queued edit', async () => {
    await fixture.updateSlot({ place: 'Hall' });
    await fixture.app.timetables.addSlots(fixture.timetableId, { ...PIANO, weekdays: [4, 5] });

    expect(countPendingEdits(fixture.app.household())).toBe(3);
  });

  test('a queued deletion hides the slot', async () => {
    await fixture.app.timetables.deleteSlot(fixture.getSlot());

    expect(fixture.getTimetable().slots).toEqual([]);
  });

  test('a queued edit is visible after a restart', async () => {
    await fixture.updateSlot({ place: 'Hall' });
    await fixture.restartApp();

    expect(fixture.getSlot()).toMatchObject({ place: 'Hall', pending: true });
  });

  test('edits from before a restart are sent in order', async () => {
    await fixture.updateSlot({ place: 'Hall' });
    await fixture.updateSlot({ place: 'Gym' });
    await fixture.restartApp();
    await fixture.setOnline(true);

    expect(getAppliedPlaces()).toEqual(['Hall', 'Gym']);
  });

  test('reconnecting clears the offline status', async () => {
    await fixture.updateSlot({ place: 'Hall' });
    await fixture.setOnline(true);

    expect(fixture.getStatus().offline).toBe(false);
  });

  test('the offline status clears before the whole queue is sent', async () => {
    await fixture.updateSlot({ place: 'Hall' });
    await fixture.updateSlot({ place: 'Gym' });
    fixture.api.overrideRoute(PUT_ROUTE, (forwardRequest, { body }) =>
      body.place === 'Hall' ? forwardRequest() : new Promise(() => {}),
    );
    await fixture.setOnline(true);

    expect(countPendingEdits(fixture.app.household())).toBe(1);
    expect(fixture.getStatus().offline).toBe(false);
  });

  test('returning to the foreground skips the backoff', async () => {
    await fixture.updateSlot({ place: 'Hall' });
    await fixture.setForeground(false);
    fixture.api.isOffline = false;
    await fixture.setForeground(true);

    expect(getAppliedPlaces()).toEqual(['Hall']);
  });

  test('an edit beyond MAX_UNAPPLIED_EDITS is rejected', async () => {
    for (let index = 0; index < MAX_UNAPPLIED_EDITS; index += 1) {
      await fixture.updateSlot({ place: `Hall ${index}` });
    }

    await expect(fixture.updateSlot({ place: 'Gym' })).rejects.toThrow('sync.queueFull');
  }, 30_000);
});

describe('requests', () => {
  test('no other request starts while a PUT is in flight', async () => {
    fixture.api.overrideRoute(PUT_ROUTE, () => new Promise(() => {}));

    await fixture.updateSlot({ place: 'Hall' });
    await fixture.updateSlot({ place: 'Gym' });
    await fixture.updateSlotAsOtherUser({ pickupBy: 'Gran' });

    expect(fixture.api.requests).toHaveLength(1);
  });

  test('an edit whose response is lost is retried with the same editId', async () => {
    fixture.api.overrideRoute(PUT_ROUTE, (forwardRequest) => {
      forwardRequest();
      return rejectWithNetworkError();
    });
    await fixture.updateSlot({ place: 'Hall' });
    fixture.api.restoreRoutes();
    await fixture.restartApp();

    const [firstAttempt, secondAttempt] = getSentEdits();
    expect(secondAttempt.editId).toBe(firstAttempt.editId);
  });

  test('a retry waits for Retry-After', async () => {
    fixture.api.failRoute(PUT_ROUTE, 'slow_down', { 'Retry-After': '60' });

    await fixture.updateSlot({ place: 'Hall' });
    await fixture.advanceTime(119_000);

    expect(getSentEdits()).toHaveLength(2);
  });

  test('an edit saved as the app enters the background is sent', async () => {
    await fixture.setForeground(false);
    await fixture.updateSlot({ place: 'Hall' });

    expect(getAppliedPlaces()).toEqual(['Hall']);
  });

  test('saving unchanged values sends nothing', async () => {
    await fixture.updateSlot(PIANO);

    expect(fixture.api.requests).toEqual([]);
  });

  test('a remote change made while the editor is open is preserved', async () => {
    const originalSlot = fixture.getSlot();
    await fixture.updateSlotAsOtherUser({ pickupTime: '16:30' });

    await fixture.app.timetables.updateSlot(originalSlot, { ...PIANO, place: 'Hall' });
    await settle();

    expect(fixture.getServerSlot()).toMatchObject({ place: 'Hall', pickupTime: '16:30' });
  });
});

describe('storage failures', () => {
  test('an edit that cannot be stored is rejected', async () => {
    fixture.app.device.storage.failing.writes = true;

    await expect(fixture.updateSlot({ place: 'Hall' })).rejects.toThrow('storage.writeFailed');
  });

  test('a conflict that cannot be stored is reported once storage recovers', async () => {
    const { failing } = fixture.app.device.storage;
    await fixture.setOnline(false);
    await fixture.updateSlot({ place: 'Hall' });
    await fixture.updateSlotAsOtherUser({ place: 'Gym' });

    failing.writes = true;
    await fixture.setOnline(true);
    failing.writes = false;
    await fixture.advanceTime(MAX_BACKOFF_MS);

    expect(fixture.getNotices()[0].type).toBe('conflict');
  });
});

describe('timestamps', () => {
  const getLastTimestamp = () => Date.parse(getSentEdits().at(-1).updatedAt);

  test.each([DAY_MS, -DAY_MS])('a clock skew of %i ms is corrected', async (clockSkewMs) => {
    fixture = await startAsMember({ clockSkewMs });
    await fixture.advanceTime(1000);

    await fixture.updateSlot({ place: 'Hall' });

    expect(getLastTimestamp()).toBe(fixture.serverClock.now());
  });

  test('the clock offset survives an offline restart', async () => {
    fixture = await startAsMember({ clockSkewMs: DAY_MS });
    await fixture.setOnline(false);
    await fixture.restartApp();
    await fixture.advanceTime(1000);

    await fixture.updateSlot({ place: 'Hall' });

    expect(Date.parse(fixture.getSlot().updatedAt)).toBe(fixture.serverClock.now());
  });

  test('the clock offset is updated by the next response after a clock change', async () => {
    fixture.clockSkewMs = DAY_MS;
    await fixture.updateSlotAsOtherUser({ place: 'Gym' });
    await fixture.advanceTime(1000);

    await fixture.updateSlot({ place: 'Hall' });

    expect(getLastTimestamp()).toBe(fixture.serverClock.now());
  });

  test('an edit is 1 ms newer than the visible slot if the clock jumped back', async () => {
    const visibleTimestamp = Date.parse(fixture.getSlot().updatedAt);
    fixture.clockSkewMs = -DAY_MS;

    await fixture.updateSlot({ place: 'Hall' });

    expect(getLastTimestamp()).toBe(visibleTimestamp + 1);
  });
});

describe('computeBackoffMs', () => {
  test('doubles up to MAX_BACKOFF_MS', () => {
    const delays = [1, 2, 3, 6, 2000].map((failureCount) =>
      computeBackoffMs(failureCount, () => 1),
    );

    expect(delays).toEqual([1000, 2000, 4000, MAX_BACKOFF_MS, MAX_BACKOFF_MS]);
  });

  test('jitter shortens the delay by at most half', () => {
    expect(computeBackoffMs(3, () => 0)).toBe(2000);
  });
});
