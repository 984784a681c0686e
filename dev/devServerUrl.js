import Constants from 'expo-constants';
import { Platform } from 'react-native';

const PORT = 4000;

/** The dev server runs on the computer that served this page or bundle. */
export function devServerUrl() {
  const { hostname } =
    Platform.OS === 'web' ? window.location : new URL(`http://${Constants.expoConfig.hostUri}`);
  return `http://${hostname}:${PORT}`;
}
