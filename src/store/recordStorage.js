/** Reads and writes many keys of a key-value storage. */
import { isRecordKey } from './recordFormat';

// On Android the cost of one multiGet grows with the square of its keys.
const READ_BATCH = 500;

async function readEntries(storage, keys) {
  const entries = [];
  for (let from = 0; from < keys.length; from += READ_BATCH) {
    entries.push(...(await storage.multiGet(keys.slice(from, from + READ_BATCH))));
  }
  return entries;
}

export async function readRecordEntries(storage) {
  return readEntries(storage, (await storage.getAllKeys()).filter(isRecordKey));
}

async function setTexts(storage, entries) {
  const texts = entries.filter(([, text]) => text !== null);
  if (texts.length > 0) await storage.multiSet(texts);
}

async function removeNulls(storage, entries) {
  const keys = entries.filter(([, text]) => text === null).map(([key]) => key);
  if (keys.length > 0) await storage.multiRemove(keys);
}

/**
 * Writes `[key, text]` entries, where null removes the key. Storage can fail partway, so a
 * failure puts the earlier values back.
 */
export async function writeEntries(storage, entries) {
  const earlier = await readEntries(
    storage,
    entries.map(([key]) => key),
  );
  try {
    await setTexts(storage, entries);
    await removeNulls(storage, entries);
  } catch (error) {
    await removeNulls(storage, earlier);
    await setTexts(storage, earlier);
    throw error;
  }
}
