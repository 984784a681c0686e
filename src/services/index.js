import { createNoticeStore } from '../store/notices';
import { createRecordStore } from '../store/records';
import { createTimeStore } from '../store/time';
import { createItems } from './items';
import { createPlan } from './plan';
import { createSettings } from './settings';

/**
 * Makes every store and service from what it is handed: the device's parts, and optionally
 * `apiUrl`, `billing` and `push`. Nothing runs until `start()`.
 */
export function createServices(handed) {
  const stores = {
    records: createRecordStore(handed),
    time: createTimeStore(handed),
    notices: createNoticeStore(),
  };
  const base = { ...handed, ...stores };
  const settings = createSettings(base);
  const plan = createPlan(base);
  const items = createItems({ ...base, plan });

  /** Loads the records and sets going whatever follows them. Returns a function that stops it. */
  function start() {
    const stops = [stores.time.start(), handed.storage.watch(stores.records.load)];
    stores.records.load();
    return () => stops.forEach((stop) => stop());
  }

  return { ...stores, settings, plan, items, start };
}
