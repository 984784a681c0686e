/** Runs the real services on the real src/device modules, and stops them after each test. */
import '../../../src/device/pluralRules';
import { device } from '../../../src/device';
import { readLocale } from '../../../src/device/locale';
import { setFormatLocale } from '../../../src/i18n/format';
import { createServices } from '../../../src/services';
import { keepWidgetCurrent } from '../../../src/widget';

// Longer than every debounce delay in the services.
const DEBOUNCE_MARGIN_MS = 2000;

const cleanups = [];

/** Simulates the end of the app's process. Storage and native state persist. */
export const stopPhoneApp = () => cleanups.splice(0).forEach((cleanUp) => cleanUp());

afterEach(stopPhoneApp);

export const advanceTime = (durationMs = DEBOUNCE_MARGIN_MS) =>
  jest.advanceTimersByTimeAsync(durationMs);

/**
 * Resolves to the started services. `role` is null for a user who hasn't finished onboarding, and
 * `dependencies` are those that an entry point passes to `start()`.
 */
export async function startPhoneApp({ role = 'owner', ...dependencies } = {}) {
  setFormatLocale(readLocale());
  const services = createServices({ ...device, ...dependencies });
  cleanups.push(services.start(), keepWidgetCurrent({ ...services, ...device }));
  await services.settings.update({ role });
  return services;
}
