/** The development entry: the app with the dev server's address and the stand-ins handed in. */
import { start } from '../start';
import { devServerUrl } from './devServerUrl';
import { createBillingStandIn } from './standIns/billing';

// Browser tests set the overrides before the page loads.
start({
  apiUrl: devServerUrl(),
  billing: createBillingStandIn(),
  ...globalThis.hearthdayOverrides,
});
