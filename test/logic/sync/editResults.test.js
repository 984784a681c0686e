/** How the queue handles a successful response to a slot edit. */
import { PULL_ROUTE, startAsMember } from './fixture';

let fixture;

beforeEach(async () => {
  fixture = await startAsMember();
});

describe('applied: true', () => {
  test('replaces the pending slot with the server slot', async () => {
    await fixture.updateSlot({ place: 'Hall' });

    expect(fixture.getSlot()).toEqual({ ...fixture.getServerSlot(), place: 'Hall' });
  });

  test('is followed by a pull from the revision before the edit', async () => {
    const { revision } = fixture.getServerTimetable();

    await fixture.updateSlot({ place: 'Hall' });

    expect(fixture.getRequests(PULL_ROUTE)[0].query.get('revision')).toBe(String(revision));
  });

  test('creates no notice', async () => {
    await fixture.updateSlot({ place: 'Hall' });

    expect(fixture.getNotices()).toEqual([]);
  });
});

describe('applied: false', () => {
  test('replaces the pending slot with the server slot', async () => {
    await fixture.createConflict({ pickupTime: '16:15' }, { pickupTime: '16:30' });

    expect(fixture.getSlot()).toEqual({ ...fixture.getServerSlot(), pickupTime: '16:30' });
  });

  test('reports the other editor and both values', async () => {
    await fixture.createConflict({ pickupTime: '16:15' }, { pickupTime: '16:30' });

    expect(fixture.getNotices()[0]).toMatchObject({
      title: 'Your change to Piano on Tuesday wasn’t kept',
      message: 'Sam changed it since.\nNow: pickup 16:30\nYours: pickup 16:15',
      actionLabel: 'Use mine',
    });
  });

  test('reports who deleted the slot', async () => {
    await fixture.createConflict({ pickupTime: '16:15' }, { deleted: true });

    expect(fixture.getNotices()[0].message).toBe('Sam deleted it.\nYours: pickup 16:15');
  });

  test('offers no action when both saved the same value', async () => {
    await fixture.createConflict({ pickupTime: '16:15' }, { pickupTime: '16:15' });

    expect(fixture.getNotices()[0]).toMatchObject({ type: 'conflict', actionLabel: null });
  });

  test('keeps the notice across a restart', async () => {
    await fixture.createConflict({ pickupTime: '16:15' }, { pickupTime: '16:30' });

    await fixture.restartApp();

    expect(fixture.getNotices()[0].type).toBe('conflict');
  });

  test('"Use mine" writes only the fields of the original edit', async () => {
    await fixture.createConflict({ pickupTime: '16:15' }, { pickupTime: '16:30', place: 'Hall' });

    await fixture.retryFirstNotice();

    expect(fixture.getServerSlot()).toMatchObject({ pickupTime: '16:15', place: 'Hall' });
  });

  test('"Use mine" restores a deleted slot', async () => {
    await fixture.createConflict({ pickupTime: '16:15' }, { deleted: true });

    await fixture.retryFirstNotice();

    expect(fixture.getServerSlot()).toMatchObject({ pickupTime: '16:15', deleted: false });
  });

  test('"Use mine" called twice queues one edit', async () => {
    await fixture.createConflict({ pickupTime: '16:15' }, { pickupTime: '16:30' });
    await fixture.setOnline(false);

    await Promise.all([fixture.retryFirstNotice(), fixture.retryFirstNotice()]);

    expect(fixture.getTimetable().pendingCount).toBe(1);
  });
});
