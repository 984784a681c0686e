import AsyncStorage from '@react-native-async-storage/async-storage';

export const storage = {
  ...AsyncStorage,
  // On a phone nothing else writes the app's storage.
  watch: () => () => {},
};
