import { device } from '../src/device';
import { encode, keyOf } from '../src/store/recordFormat';
import { dayPart } from '../src/utils/days';
import { wallClockAt } from '../src/utils/wallClock';
import { buildSampleHousehold } from './sampleHousehold';

const SEEDED_KEY = 'hearthday-sample-seeded';

const { storage, clock, newId } = device;

async function seedSampleHousehold() {
  if (await storage.getItem(SEEDED_KEY)) return;
  const today = dayPart(wallClockAt(clock.now(), clock.zone()));
  const entries = Object.entries(buildSampleHousehold(today, newId)).flatMap(([kind, records]) =>
    records.map((record) => [keyOf(kind, record.id), encode(record)]),
  );
  await storage.multiSet([...entries, [SEEDED_KEY, today]]);
}

/** The device's storage, with the sample household added once before the first read. */
export function createSampleStorage() {
  const seeding = seedSampleHousehold();
  return { ...storage, getAllKeys: () => seeding.then(() => storage.getAllKeys()) };
}
