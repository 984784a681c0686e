/**
 * Setup for the Android and iOS projects. Where possible only a library's native module is mocked,
 * so its JavaScript still validates and converts the app's arguments.
 */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { resetNativeState } from './nativeModules';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  isRunningInExpoGo: jest.fn(() => false),
  registerRootComponent: jest.fn(),
}));
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));

const MISSING_IN_HERMES = [
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
];
MISSING_IN_HERMES.forEach((name) => delete Intl[name]);

beforeEach(async () => {
  // A Monday, in the local time zone.
  jest.useFakeTimers({ now: new Date('2027-05-10T08:00') });
  await AsyncStorage.clear();
  resetNativeState();
});
