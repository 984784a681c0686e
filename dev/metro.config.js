import { dirname } from 'node:path';
import { getDefaultConfig } from 'expo/metro-config.js';

export default {
  ...getDefaultConfig(import.meta.dirname),
  // The app's source lies outside this project's folder.
  watchFolders: [dirname(import.meta.dirname)],
};
