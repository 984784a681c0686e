import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import Appearance from '../src/components/shell/Appearance';
import AppStack from '../src/components/shell/AppStack';
import TroubleScreen from '../src/components/shell/TroubleScreen';
import { useAppFonts } from '../src/hooks/useAppFonts';
import { useHousehold } from '../src/hooks/useHousehold';
import { useServices } from '../src/hooks/useServices';
import { t } from '../src/i18n';

export { default as ErrorBoundary } from '../src/components/shell/CrashScreen';

SplashScreen.preventAutoHideAsync();

export default function AppLayout() {
  const { records } = useServices();
  const status = useHousehold((household) => household.status);
  const waiting = !useAppFonts() || status === 'loading';

  useEffect(() => {
    if (!waiting) SplashScreen.hide();
  }, [waiting]);

  if (waiting) return null;
  return (
    <Appearance>
      {status === 'ready' ? (
        <AppStack />
      ) : (
        <TroubleScreen
          title={t('storage.readFailedTitle')}
          message={t('storage.readFailed')}
          onRetry={records.load}
        />
      )}
    </Appearance>
  );
}
