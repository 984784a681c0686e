import { t } from '../../../src/i18n';
import { wordError } from '../../../src/i18n/errors';
import { Cancelled } from '../../../src/utils/refusal';
import { startTestApp } from '../../support/testDevice';
import { exportText, getPhotos, getStorage, restoreText, startPopulatedApp } from './helpers';

const FOREIGN = /isn’t a Hearthday backup/;

const rejectWithIoError = () => Promise.reject(new Error('I/O error'));

let backupText;
let app;

beforeAll(async () => {
  backupText = await exportText(await startPopulatedApp());
});

beforeEach(async () => {
  app = await startTestApp();
});

async function expectFailureWithoutChanges(pendingRestore, expectedMessage) {
  expect(await pendingRestore.catch(wordError)).toMatch(expectedMessage);
  expect(getStorage(app)).toEqual({});
  expect(getPhotos(app)).toEqual({});
}

describe('a restore changes nothing and names the cause for', () => {
  test.each([
    ['an empty file', () => '', /cut off/],
    ['a file truncated in its header', (text) => text.slice(0, 10), /cut off/],
    ['a file truncated near its end', (text) => text.slice(0, -1), /cut off/],
    ['a CSV file', () => 'name,date\nMia,2020-02-29', FOREIGN],
    ['the JSON value null', () => 'null', FOREIGN],
    ["another app's file", (text) => text.replace('hearthday', 'other'), FOREIGN],
    ['a newer version', (text) => text.replace('"version":1', '"version":2'), /newer version/],
    ['one invalid record', (text) => text.replace('572.69', '-1'), /gifts\.0\.amount/],
    ['a photo that is not base64', (text) => text.replace('.jpg":"', '.jpg":"????'), /photos/],
    ['a path as a photo name', (text) => text.replace('"photos":{"', '"photos":{"../'), /photos/],
    [
      'a path as photoPath',
      (text) => text.replace('"photoPath":"', '"photoPath":"../'),
      /photoPath/,
    ],
  ])('%s', async (_description, transformText, expectedMessage) => {
    await expectFailureWithoutChanges(restoreText(app, transformText(backupText)), expectedMessage);
  });

  test('a file over 200 MB', async () => {
    app.device.files.pick = async () => ({ size: 200_000_001, arrayBuffer: rejectWithIoError });

    await expectFailureWithoutChanges(app.backup.restore(), /over 200 MB/);
  });

  test('a file that the picker cannot copy', async () => {
    app.device.files.pick = rejectWithIoError;

    await expectFailureWithoutChanges(app.backup.restore(), /couldn’t be read/);
  });

  test('a file that cannot be read', async () => {
    app.device.files.pick = async () => ({ size: 100, arrayBuffer: rejectWithIoError });

    await expectFailureWithoutChanges(app.backup.restore(), /couldn’t be read/);
  });

  test('a file that is not valid UTF-8', async () => {
    const latin1Bytes = Buffer.from('{"app":"hearthday","version":1,"name":"Zoë"}', 'latin1');

    await expectFailureWithoutChanges(restoreText(app, latin1Bytes), /UTF-8/);
  });

  test('a failed record write', async () => {
    app.device.storage.failing.writes = true;

    await expectFailureWithoutChanges(restoreText(app, backupText), t('storage.writeFailed'));
  });

  test('a failed photo write', async () => {
    app.device.photos.writeBase64 = rejectWithIoError;

    await expectFailureWithoutChanges(restoreText(app, backupText), t('storage.writeFailed'));
  });
});

test('closing the file picker cancels the restore', async () => {
  await expect(app.backup.restore()).rejects.toBeInstanceOf(Cancelled);
});
