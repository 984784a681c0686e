/**
 * The one record store. Its state, the household, has an array per kind of record, and shows a
 * change only once storage holds it.
 */
import { createStore } from 'zustand/vanilla';
import { SCHEMAS } from '../rules/schemas';
import { createTurns } from '../utils/inTurn';
import { Refusal } from '../utils/refusal';
import { checked, decode, encode, keyOf } from './recordFormat';
import { readRecordEntries, writeEntries } from './recordStorage';

function householdFrom(entries) {
  const household = Object.fromEntries(Object.keys(SCHEMAS).map((kind) => [kind, []]));
  const unreadable = [];
  for (const [key, text] of entries) {
    const found = decode(key, text);
    if (found) household[found.kind].push(found.record);
    else unreadable.push({ key, text });
  }
  return { ...household, unreadable };
}

/** The storage entries that a change writes, and the arrays that it leaves. */
function effectsOf(household, { put = {}, remove = {} }) {
  const entries = new Map();
  const arrays = {};
  for (const kind of Object.keys({ ...put, ...remove })) {
    const byId = new Map(household[kind].map((record) => [record.id, record]));
    const entriesBefore = entries.size;
    for (const id of remove[kind] ?? []) {
      if (byId.delete(id)) entries.set(keyOf(kind, id), null);
    }
    for (const draft of put[kind] ?? []) {
      const record = checked(kind, draft);
      byId.set(record.id, record);
      entries.set(keyOf(kind, record.id), encode(record));
    }
    if (entries.size > entriesBefore) arrays[kind] = [...byId.values()];
  }
  return { entries, arrays };
}

export function createRecordStore({ storage, clock }) {
  const store = createStore(() => ({ status: 'loading', ...householdFrom([]) }));
  const inTurn = createTurns();

  async function load() {
    try {
      store.setState({ status: 'ready', ...householdFrom(await readRecordEntries(storage)) });
    } catch {
      store.setState({ status: 'failed' });
    }
  }

  async function write(entries) {
    try {
      await writeEntries(storage, entries);
    } catch (cause) {
      throw new Refusal('storage.writeFailed', { cause });
    }
  }

  async function change(decide) {
    const household = store.getState();
    if (household.status !== 'ready') throw new Refusal('storage.readFailed');
    const { entries, arrays } = effectsOf(household, decide(household) ?? {});
    if (entries.size === 0) return;

    // Unreadable text that stands in a record's way moves to a key of its own first.
    const movedAside = [];
    const unreadable = household.unreadable.map(({ key, text }) => {
      if (!entries.has(key)) return { key, text };
      const asideKey = `${key}:unreadable:${clock.now()}`;
      movedAside.push([asideKey, text]);
      return { key: asideKey, text };
    });
    if (movedAside.length > 0) {
      await write(movedAside);
      store.setState({ unreadable });
    }
    await write([...entries]);
    store.setState(arrays);
  }

  async function erase() {
    await storage.clear();
    store.setState({ status: 'ready', ...householdFrom([]) });
  }

  const { setState, ...readable } = store;
  return {
    ...readable,
    /** Reads everything. A failed read sets `status` to "failed", which refuses every change. */
    load: () => inTurn(load),
    /**
     * Stores what `decide(household)` returns: `{put: {kind: [record]}, remove: {kind: [id]}}`, or
     * nothing. Changes run one at a time, so each decides on the result of the last.
     */
    change: (decide) => inTurn(() => change(decide)),
    /** Empties the app's storage, unreadable records included. */
    erase: () => inTurn(erase),
  };
}
