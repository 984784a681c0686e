import { createNoticeStore } from '../store/notices';
import { createRecordStore } from '../store/records';
import { createTimeStore } from '../store/time';
import { createAgenda } from './agenda';
import { createBackup } from './backup';
import { createCar } from './car';
import { createItems } from './items';
import { createNotes } from './notes';
import { createNotifications } from './notifications';
import { createPlan } from './plan';
import { createRoutines } from './routines';
import { createSettings } from './settings';

/** Each service is handed the device's parts, the stores and the services listed before it. */
const SERVICES = {
  records: createRecordStore,
  time: createTimeStore,
  notices: createNoticeStore,
  settings: createSettings,
  plan: createPlan,
  items: createItems,
  car: createCar,
  routines: createRoutines,
  notes: createNotes,
  agenda: createAgenda,
  notifications: createNotifications,
  backup: createBackup,
};

/**
 * Makes every store and service from what it is handed: the device's parts, and optionally
 * `apiUrl`, `billing` and `push`. Nothing runs until `start()`.
 */
export function createServices(handed) {
  const services = {};
  for (const [name, create] of Object.entries(SERVICES)) {
    services[name] = create({ ...handed, ...services });
  }

  /** Loads the records and sets going whatever follows them. Returns a function that stops it. */
  function start() {
    const stops = Object.values(services).flatMap((service) => service.start?.() ?? []);
    stops.push(handed.storage.watch(services.records.load));
    services.records.load();
    return () => stops.forEach((stop) => stop());
  }

  return { ...services, start };
}
