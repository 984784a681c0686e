/** Notes' photos as data URLs in IndexedDB: a handful would fill the storage that records use. */
import { clear, createStore, del, get, set } from 'idb-keyval';
import { newId } from './newId';

const JPEG_PREFIX = 'data:image/jpeg;base64,';

const store = createStore('hearthday', 'photos');

export const photos = {
  async keep(pickedUri) {
    const name = `${newId()}.jpg`;
    await set(name, pickedUri, store);
    return name;
  },
  uriOf: (name) => get(name, store),
  readBase64: async (name) => (await get(name, store))?.slice(JPEG_PREFIX.length) ?? null,
  writeBase64: (name, base64) => set(name, JPEG_PREFIX + base64, store),
  remove: (name) => del(name, store),
  clear: () => clear(store),
};
