import { Directory, Paths } from 'expo-file-system';

/** Returns the subdirectory `name` of the cache directory, creating it if it is missing. */
export function ensureCacheDirectory(name) {
  const directory = new Directory(Paths.cache, name);
  directory.create({ idempotent: true });
  return directory;
}
