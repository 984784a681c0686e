import { dirname } from 'node:path';
import { createMetroConfig } from '../metro.config.js';

export default {
  ...createMetroConfig(import.meta.dirname),
  // The app's source is outside this project's root directory.
  watchFolders: [dirname(import.meta.dirname)],
};
