/** The development entry: the app with the dev server's address and the stand-ins handed in. */
import { start } from '../start';
import { device } from '../src/device';
import { devServerUrl } from './devServerUrl';
import { createSampleStorage } from './sampleStorage';
import { createBillingStandIn } from './standIns/billing';
import { createPushStandIn } from './standIns/push';

// Browser tests set `hearthdayOverrides` before the page loads.
const { apiUrl = devServerUrl(), ...overrides } = globalThis.hearthdayOverrides ?? {};

start({
  apiUrl,
  billing: createBillingStandIn(),
  push: createPushStandIn({ ...device, apiUrl }),
  storage: process.env.EXPO_PUBLIC_SAMPLE_HOUSEHOLD ? createSampleStorage() : device.storage,
  ...overrides,
});
