import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { t } from '../../i18n';
import Appearance from './Appearance';
import TroubleScreen from './TroubleScreen';

/** Stands in for the whole app after an error in rendering, so it brings its own theme. */
export default function CrashScreen({ retry }) {
  useEffect(() => SplashScreen.hide(), []);
  return (
    <Appearance>
      <TroubleScreen title={t('common.crashTitle')} message={t('common.crash')} onRetry={retry} />
    </Appearance>
  );
}
