// First, or Fast Refresh doesn't reach the browser.
import '@expo/metro-runtime';
import './src/device/pluralRules';
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { device } from './src/device';
import { readLocale } from './src/device/locale';
import { ServicesContext } from './src/hooks/useServices';
import { setFormatLocale } from './src/i18n/format';
import { createServices } from './src/services';

// A browser loads each route when it is opened. `asyncRoutes` in app.json tells the router so.
const routes = require.context(
  './app',
  true,
  /\.js$/,
  process.env.EXPO_OS === 'web' ? 'lazy' : 'sync',
);

function startServices(handed) {
  const services = createServices({ ...device, ...handed });
  services.start();
  return services;
}

/** Runs the app with what the entry point hands in: `apiUrl`, `billing` and `push`, all optional. */
export function start(handed) {
  setFormatLocale(readLocale());

  let services;
  registerRootComponent(function Root() {
    // Not sooner: Android also runs the entry, with no screen, to draw the widget.
    services ??= startServices(handed);
    return (
      <ServicesContext value={services}>
        <ExpoRoot context={routes} />
      </ServicesContext>
    );
  });
}
