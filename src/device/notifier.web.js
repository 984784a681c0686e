/** Notifications through the browser's own API, for as long as the tab is open. */

// A timer stands still while a laptop sleeps and overflows past 24 days, so none runs for long.
const LONGEST_WAIT_MS = 30_000;

// Safari on an iPhone has no notifications in a tab.
const isSupported = () => 'Notification' in globalThis;

const pending = new Map();
const tapListeners = new Set();
let timer;

function readPermission() {
  if (!isSupported()) return 'denied';
  return Notification.permission === 'default' ? 'undetermined' : Notification.permission;
}

function show({ id, title, body, url }) {
  // The tag makes one notification of the copies that several tabs show.
  const shown = new Notification(title, { body, tag: id });
  shown.onclick = () => {
    window.focus();
    if (url) tapListeners.forEach((listener) => listener(url));
    shown.close();
  };
}

function waitForNext() {
  clearTimeout(timer);
  if (pending.size === 0) return;
  const waits = [...pending.values()].map(({ at }) => at - Date.now());
  timer = setTimeout(showDue, Math.min(LONGEST_WAIT_MS, ...waits));
}

function showDue() {
  const due = [...pending.values()].filter(({ at }) => at <= Date.now());
  due.forEach(({ id }) => pending.delete(id));
  waitForNext();
  if (readPermission() === 'granted') due.forEach(show);
}

export const notifier = {
  permission: async () => readPermission(),

  async requestPermission() {
    if (isSupported()) await Notification.requestPermission();
    return readPermission();
  },

  async pendingIds() {
    // Or the planner would cancel, as past, one whose timer is only late.
    showDue();
    return [...pending.keys()];
  },

  async schedule(notification) {
    pending.set(notification.id, notification);
    waitForNext();
  },

  async cancel(id) {
    pending.delete(id);
    waitForNext();
  },

  showNow: async (notification) => show(notification),

  watchTaps(listener) {
    tapListeners.add(listener);
    return () => tapListeners.delete(listener);
  },

  needsExactAlarms: false,
  openExactAlarmSettings: null,
  openSettings: null,
};
