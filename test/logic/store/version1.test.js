/** The fixtures were written by version 1 and must never be edited. See docs/formats.md. */
import { readSnapshot } from '../../../src/widget/snapshot';
import backupFixture from '../../fixtures/v1/backup.json';
import storageFixture from '../../fixtures/v1/storage.json';
import { createMemoryStorage } from '../../support/memoryStorage';
import { startTestApp } from '../../support/testDevice';
import { getPhotos, restoreText } from '../backup/helpers';

let app;

describe('version 1 device storage', () => {
  const { widgetSnapshot, ...storedRecords } = storageFixture;

  beforeAll(async () => {
    const entries = Object.entries(storageFixture).map(([key, value]) => [
      key,
      JSON.stringify(value),
    ]);
    app = await startTestApp({ storage: createMemoryStorage(entries) });
  });

  test.each(Object.entries(storedRecords))('loads every field of %s', (key, { record }) => {
    const [, kind, id] = key.split(':');

    expect(app.household()[kind].find((loaded) => loaded.id === id)).toMatchObject(record);
  });

  test('loads the widget snapshot', async () => {
    expect(await readSnapshot(app.device.storage)).toEqual(widgetSnapshot);
  });
});

describe('a version 1 backup', () => {
  const recordsByKind = Object.entries(backupFixture).filter(([, value]) => Array.isArray(value));

  beforeAll(async () => {
    app = await startTestApp();
    await restoreText(app, JSON.stringify(backupFixture));
  });

  test.each(recordsByKind)('restores every field of its %s', (kind, expected) => {
    expect(app.household()[kind]).toMatchObject(expected);
  });

  test('restores its settings', () => {
    expect(app.household().settings).toMatchObject([backupFixture.settings]);
  });

  test('restores its photos', () => {
    expect(getPhotos(app)).toEqual(backupFixture.photos);
  });
});
