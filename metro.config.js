import { getDefaultConfig } from 'expo/metro-config.js';

/** The Metro config for the project at `projectRoot`: the production entry's or the one in dev/. */
export function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  // Inline requires evaluate a module on first use, so start-up runs only the first screen's code.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
}

export default createMetroConfig(import.meta.dirname);
