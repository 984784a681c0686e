/** Notes' photos. Records hold only a file's name, because iOS moves the folder on an update. */
import { Directory, File, Paths } from 'expo-file-system';
import { ensureCacheDirectory } from './cacheDirectory';
import { newId } from './newId';

const folder = () => new Directory(Paths.document, 'photos');

const fileOf = (name) => new File(folder(), name);

function writableFile(name) {
  folder().create({ idempotent: true });
  return fileOf(name);
}

function deleteIfPresent(entry) {
  if (entry.exists) entry.delete();
}

// Picked photos stay in one directory, so that `clear` can delete them.
export const getPickedPhotoDirectory = () => ensureCacheDirectory('pickedPhotos');

export const photos = {
  /** Copies a picked photo out of the cache, which the system may empty. Returns its name. */
  async keep(pickedUri) {
    const name = `${newId()}.jpg`;
    await new File(pickedUri).copy(writableFile(name));
    return name;
  },
  uriOf: async (name) => fileOf(name).uri,
  /** Null for a photo that is no longer there. */
  readBase64: async (name) => (fileOf(name).exists ? fileOf(name).base64() : null),
  writeBase64: async (name, base64) => writableFile(name).write(base64, { encoding: 'base64' }),
  remove: async (name) => deleteIfPresent(fileOf(name)),
  async clear() {
    deleteIfPresent(folder());
    getPickedPhotoDirectory().delete();
  },
};
