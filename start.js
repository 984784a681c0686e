// First, or Fast Refresh doesn't reach the browser.
import '@expo/metro-runtime';
import './src/device/pluralRules';
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { routes } from './routes';
import { device } from './src/device';
import { readLocale } from './src/device/locale';
import { ServicesContext } from './src/hooks/useServices';
import { setFormatLocale } from './src/i18n/format';
import { createServices } from './src/services';
import { keepWidgetCurrent, registerWidget } from './src/widget';

function startServices(parts) {
  const services = createServices(parts);
  services.start();
  keepWidgetCurrent({ ...services, ...parts });
  return services;
}

/** Runs the app with what the entry point hands in: `apiUrl`, `billing` and `push`, all optional. */
export function start(handed) {
  const parts = { ...device, ...handed };
  setFormatLocale(readLocale());
  registerWidget(parts);

  let services;
  registerRootComponent(function Root() {
    // Not sooner: Android also runs the entry, with no screen, to draw the widget.
    services ??= startServices(parts);
    return (
      <ServicesContext value={services}>
        <ExpoRoot context={routes} />
      </ServicesContext>
    );
  });
}
