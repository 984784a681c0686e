/** Reads what the app has written to the browser: notifications, records and photos. */

// Longer than the notification planner's debounce, both after loading and after a change.
const PLANNER_DELAY_MS = 2000;

export const runNotificationPlanner = (page) => page.clock.runFor(PLANNER_DELAY_MS);

export const getNotificationTexts = (page) =>
  page.evaluate(() => globalThis.notificationLog.map(({ title, body }) => `${title}: ${body}`));

export const getStoredRecords = (page, kind) =>
  page.evaluate(
    (keyPrefix) =>
      Object.entries(localStorage)
        .filter(([key]) => key.startsWith(keyPrefix))
        .map(([, json]) => JSON.parse(json).record),
    `hearthday:${kind}:`,
  );

export async function countStoredPhotos(page) {
  const { origins } = await page.context().storageState({ indexedDB: true });
  return origins
    .flatMap((origin) => origin.indexedDB)
    .flatMap((database) => database.stores)
    .flatMap((store) => store.records).length;
}
