/** Every part of a device in memory, and the app's services started on one. */
import { randomUUID } from 'node:crypto';
import { createServices } from '../../src/services';
import { createManualClock } from './manualClock';
import { createMemoryStorage } from './memoryStorage';

/** A value that can be watched, and that a test changes with `set`. */
function createSignal(initial) {
  const listeners = new Set();
  let value = initial;
  return {
    get: () => value,
    set(next) {
      value = next;
      listeners.forEach((listener) => listener(next));
    },
    watch(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

function createTokenStore() {
  const token = createSignal(null);
  return {
    read: async () => token.get(),
    write: async (text) => token.set(text),
    clear: async () => token.set(null),
  };
}

/** Notifications move from `pending` to `shown` as the clock passes them, `delay` ms late. */
function createNotifier(clock) {
  const taps = createSignal();
  const notifier = {
    pending: new Map(),
    shown: [],
    status: 'granted',
    answer: 'granted',
    delay: 0,
    tap: taps.set,
    permission: async () => notifier.status,
    async requestPermission() {
      if (notifier.status === 'undetermined') notifier.status = notifier.answer;
      return notifier.status;
    },
    pendingIds: async () => [...notifier.pending.keys()],
    async schedule(notification) {
      const { id, at } = notification;
      notifier.pending.set(id, notification);
      clock.after(at - clock.now() + notifier.delay, () => {
        if (notifier.pending.delete(id)) notifier.shown.push(notification);
      });
    },
    cancel: async (id) => notifier.pending.delete(id),
    showNow: async (notification) => notifier.shown.push(notification),
    watchTaps: taps.watch,
    needsExactAlarms: false,
    openExactAlarmSettings: async () => {},
    openSettings: null,
  };
  return notifier;
}

/** A kept photo's content is the uri that it was picked from. */
function createPhotos() {
  const stored = new Map();
  return {
    stored,
    async keep(pickedUri) {
      const name = `${randomUUID()}.jpg`;
      stored.set(name, btoa(pickedUri));
      return name;
    },
    uriOf: async (name) => `memory:${name}`,
    readBase64: async (name) => stored.get(name) ?? null,
    writeBase64: async (name, base64) => stored.set(name, base64),
    remove: async (name) => stored.delete(name),
    clear: async () => stored.clear(),
  };
}

/** `shared` lists what was shared, and `toPick` is the content of the file that the user picks. */
function createFiles() {
  const files = {
    shared: [],
    toPick: null,
    share: async (fileName, text) => files.shared.push({ fileName, text }),
    pick: async () => (files.toPick === null ? null : new Blob([files.toPick])),
    clear: async () => {},
  };
  return files;
}

function unreachable() {
  throw new Error('This device has no transport');
}

/** A device whose clock stands `at` an ISO instant in `zone`. Other options replace its parts. */
export function createTestDevice({ at, zone, clock = createManualClock(at, zone), ...parts } = {}) {
  const appState = createSignal(true);
  return {
    storage: createMemoryStorage(),
    clock,
    newId: randomUUID,
    random: Math.random,
    appState: { ...appState, isActive: appState.get },
    network: createSignal(true),
    transport: { fetch: unreachable, openSocket: unreachable },
    tokenStore: createTokenStore(),
    notifier: createNotifier(clock),
    photos: createPhotos(),
    files: createFiles(),
    ...parts,
  };
}

/** Lets every promise that waits on nothing outside the process settle. */
export const settle = () => new Promise(setImmediate);

/** Loaded services on `createTestDevice(options)`. Passing an app's `device` restarts that app. */
export async function startTestApp(options) {
  const device = createTestDevice(options);
  const services = createServices(device);
  const stop = services.start();
  await settle();

  return {
    ...services,
    device,
    stop,
    household: services.records.getState,
    /** Moves the clock on, by default just long enough for what waits on it to run. */
    async pass(span = 2000) {
      device.clock.advance(span);
      await settle();
    },
  };
}
