/** The app's services on a manual clock, connected to the in-memory API. */
import { setFormatLocale } from '../../../src/i18n/format';
import { formatSyncNotice } from '../../../src/i18n/syncNotices';
import { getAccount } from '../../../src/rules/account';
import { getSyncNotices } from '../../../src/rules/syncNotices';
import { getTimetables } from '../../../src/rules/timetables';
import { createManualClock } from '../../support/manualClock';
import { FIXED_SIGN_IN, INVITE_CODE, createMemoryApi } from '../../support/memoryApi';
import { settle, startTestApp } from '../../support/testDevice';

const TICK_MS = 250;

export const DAY_MS = 24 * 3600 * 1000;
export const PUT_ROUTE = 'PUT /timetables/:id/slots/:id';
export const PULL_ROUTE = 'GET /timetables/:id';
export const UPLOAD_ROUTE = 'POST /timetables';

export const PIANO = {
  subject: 'Piano',
  kind: 'lesson',
  weekday: 2,
  start: '15:00',
  end: '16:00',
  place: 'Room 4',
  pickupTime: '16:00',
};

/** Starts a signed-out app. `clockSkewMs` is device time minus server time. */
export async function startSignedOut({ clockSkewMs = 0, ...deviceOverrides } = {}) {
  setFormatLocale({ tag: 'en-GB', uses24HourClock: true });
  const serverClock = createManualClock();
  const api = createMemoryApi({ clock: serverClock });
  const fixture = {
    api,
    serverClock,
    clockSkewMs,

    getTimetables: () => getTimetables(fixture.app.household()),
    getTimetable: () => fixture.getTimetables()[0],
    getSlot: () => fixture.getTimetable().slots[0],
    getServerTimetable: () => api.timetables.get(fixture.timetableId),
    getServerSlot: () => fixture.getServerTimetable().slots[0],
    getAccount: () => getAccount(fixture.app.household()),
    getStoredText: () => [...fixture.app.device.storage.texts.values()].join('\n'),
    getStatus: () => fixture.app.sync.getState(),
    getRequests: (route) => api.requests.filter((request) => request.route === route),
    /** Returns each notice merged with its formatted text. */
    getNotices: () =>
      getSyncNotices(fixture.app.household()).map((notice) => ({
        ...notice,
        ...formatSyncNotice(notice),
      })),

    /** Adds the local timetable "Mia" with the slot PIANO. */
    async addLocalTimetable() {
      const { timetables } = fixture.app;
      fixture.timetableId = await timetables.addTimetable('Mia');
      await timetables.addSlots(fixture.timetableId, { ...PIANO, weekdays: [PIANO.weekday] });
    },

    async updateSlot(values) {
      await fixture.app.timetables.updateSlot(fixture.getSlot(), values);
      await settle();
    },

    /** Advances the clock first, so that this edit is newer than any before it. */
    async updateSlotAsOtherUser(values) {
      await fixture.advanceTime(TICK_MS);
      api.editAsOtherUser(fixture.timetableId, { id: fixture.getServerSlot().id, ...values });
      await settle();
    },

    /** Queues `localValues` offline, has the other user save `serverValues`, and reconnects. */
    async createConflict(localValues, serverValues) {
      await fixture.setOnline(false);
      await fixture.updateSlot(localValues);
      await fixture.updateSlotAsOtherUser(serverValues);
      await fixture.setOnline(true);
    },

    async retryFirstNotice() {
      await fixture.app.sharing.retryNotice(fixture.getNotices()[0]);
      await settle();
    },

    async advanceTime(durationMs) {
      for (let remainingMs = durationMs; remainingMs > 0; remainingMs -= TICK_MS) {
        serverClock.advance(Math.min(TICK_MS, remainingMs));
        await settle();
      }
    },

    async setOnline(isOnline) {
      api.isOffline = !isOnline;
      fixture.app.device.network.set(isOnline);
      await settle();
    },

    async setForeground(isActive) {
      fixture.app.device.appState.set(isActive);
      await settle();
    },

    async signIn(values = FIXED_SIGN_IN) {
      await fixture.app.account.signIn(values);
      await settle();
    },

    async restartApp() {
      fixture.app.stop();
      fixture.app = await startTestApp(fixture.app.device);
    },
  };

  fixture.app = await startTestApp({
    apiUrl: api.apiUrl,
    transport: api.transport,
    clock: { ...serverClock, now: () => serverClock.now() + fixture.clockSkewMs },
    // Disables jitter: every backoff takes its maximum delay.
    random: () => 1,
    ...deviceOverrides,
  });
  return fixture;
}

/** Starts a signed-in app with a local timetable. */
export async function startWithLocalTimetable(options) {
  const fixture = await startSignedOut(options);
  await fixture.signIn();
  await fixture.addLocalTimetable();
  return fixture;
}

/** Starts an app that owns a shared timetable. The request log starts empty. */
export async function startAsOwner(options) {
  const fixture = await startWithLocalTimetable(options);
  await fixture.app.sharing.shareTimetable(fixture.timetableId);
  await settle();
  fixture.api.requests = [];
  return fixture;
}

/** Starts an app that has joined OTHER_USER's timetable. The request log starts empty. */
export async function startAsMember(options) {
  const fixture = await startSignedOut(options);
  await fixture.signIn();
  fixture.timetableId = fixture.api.createOtherUsersTimetable({ name: 'Mia', slots: [PIANO] }).id;
  await fixture.app.sharing.acceptInvite(INVITE_CODE);
  await settle();
  fixture.api.requests = [];
  return fixture;
}
