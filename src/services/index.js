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
import { createSyncServices } from './sync';

/** Factories of the services that the sync services depend on, in creation order. */
const CORE_FACTORIES = {
  records: createRecordStore,
  time: createTimeStore,
  notices: createNoticeStore,
  settings: createSettings,
  plan: createPlan,
  items: createItems,
};

/** Factories of the services that are created after the sync services, in creation order. */
const FEATURE_FACTORIES = {
  car: createCar,
  routines: createRoutines,
  notes: createNotes,
  agenda: createAgenda,
  notifications: createNotifications,
  backup: createBackup,
};

/**
 * Creates every store and service. `dependencies` holds the device modules and optionally `apiUrl`,
 * `billing` and `push`. Each factory also receives the services created before it.
 */
export function createServices(dependencies) {
  const services = {};

  function addServices(factories) {
    for (const [name, createService] of Object.entries(factories)) {
      services[name] = createService({ ...dependencies, ...services });
    }
  }

  addServices(CORE_FACTORIES);
  Object.assign(services, createSyncServices({ ...dependencies, ...services }));
  addServices(FEATURE_FACTORIES);

  /** Starts each service and loads the records. Returns a function that stops the services. */
  function start() {
    const stops = Object.values(services).flatMap((service) => service.start?.() ?? []);
    stops.push(dependencies.storage.watch(services.records.load));
    services.records.load();
    return () => stops.forEach((stop) => stop());
  }

  return { ...services, clock: dependencies.clock, start };
}
