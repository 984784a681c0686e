import { createRecordStore } from '../../../src/store/records';
import { createManualClock } from '../../support/manualClock';
import { createMemoryStorage } from '../../support/memoryStorage';

const trip = (title = 'Trip') => ({ id: crypto.randomUUID(), title, date: '2027-05-22' });
const putting =
  (...countdowns) =>
  () => ({ put: { countdowns } });
const titlesIn = (records) => records.getState().countdowns.map(({ title }) => title);

async function opened(storage = createMemoryStorage()) {
  const records = createRecordStore({ storage, clock: createManualClock() });
  await records.load();
  return { records, storage };
}

test('each record has its own key and format version, and is there after a restart', async () => {
  const { records, storage } = await opened();
  const trips = Array.from({ length: 1200 }, (_, index) => trip(`Trip ${index}`));
  await records.change(putting(...trips));

  const stored = JSON.parse(storage.texts.get(`hearthday:countdowns:${trips[7].id}`));
  expect(stored).toMatchObject({ version: 1, record: trips[7] });
  expect((await opened(storage)).records.getState()).toEqual(records.getState());
});

test('a change with one record that breaks its schema writes nothing', async () => {
  const { records, storage } = await opened();

  await expect(records.change(putting(trip(), { ...trip(), date: '2027-02-31' }))).rejects.toThrow(
    'badDate',
  );
  expect(storage.texts.size).toBe(0);
});

test('a write that fails partway is undone and refused', async () => {
  const { records, storage } = await opened();
  const kept = trip('Kept');
  await records.change(putting(kept));
  const { multiSet } = storage;
  jest.spyOn(storage, 'multiSet').mockImplementationOnce(async (pairs) => {
    await multiSet(pairs.slice(0, 2));
    throw new Error('Full');
  });

  const change = records.change(putting({ ...kept, title: 'Renamed' }, trip(), trip()));

  await expect(change).rejects.toMatchObject({ code: 'storage.writeFailed' });
  expect(titlesIn(records)).toEqual(['Kept']);
  expect(titlesIn((await opened(storage)).records)).toEqual(['Kept']);
});

test('changes made at once each see the one before', async () => {
  const { records } = await opened();
  await records.change(putting(trip('a')));
  const lengthen = () =>
    records.change(({ countdowns: [it] }) => putting({ ...it, title: `${it.title}a` })());

  await Promise.all([lengthen(), lengthen(), lengthen()]);
  expect(titlesIn(records)).toEqual(['aaaa']);
});

test.each([
  ['cut off', '{"version":1,"record":{"role":"own'],
  ['against its schema', '{"version":1,"record":{"role":"king"}}'],
  ['from a later release', '{"version":2,"record":{"role":"owner"}}'],
])('a record that is %s is set aside and never overwritten', async (_, text) => {
  const first = await opened();
  await first.records.change(putting(trip()));
  first.storage.texts.set('hearthday:settings:current', text);

  const { records, storage } = await opened(first.storage);
  expect(titlesIn(records)).toEqual(['Trip']);
  await records.change(() => ({ put: { settings: [{ role: 'member' }] } }));

  expect((await opened(storage)).records.getState()).toMatchObject({
    settings: [{ role: 'member' }],
    unreadable: [{ text }],
  });
});

test('a failed read is not an empty store: changes wait for a read that works', async () => {
  const { records: first, storage } = await opened();
  await first.change(putting(trip()));
  storage.failing.reads = true;

  const { records } = await opened(storage);
  expect(records.getState().status).toBe('failed');
  await expect(records.change(putting(trip()))).rejects.toMatchObject({
    code: 'storage.readFailed',
  });

  storage.failing.reads = false;
  await records.load();
  expect(titlesIn(records)).toEqual(['Trip']);
});
