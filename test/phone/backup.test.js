import { File, Paths } from 'expo-file-system';
import { act } from 'expo-router/testing-library';
import { photos } from '../../src/device/photos';
import { startPhoneApp } from '../support/phone/app';
import { PHOTO_BASE64, seedHousehold } from '../support/phone/household';
import { nativeState } from '../support/phone/nativeModules';
import { pressButton, renderRoute } from '../support/phone/screens';

test('a backup from the share sheet restores a deleted note and its photo', async () => {
  const app = await startPhoneApp();
  await seedHousehold(app);
  const note = app.records.getState().notes.find(({ photoPath }) => photoPath);
  await renderRoute(app, '/settings');

  await pressButton(/^Export/);
  await act(() => app.notes.remove(note.id));
  const pickedCopy = new File(Paths.cache, 'copy.json');
  await new File(nativeState.sharedFiles[0].uri).copy(pickedCopy);
  nativeState.pickerResult = { canceled: false, assets: [{ uri: pickedCopy.uri }] };
  await pressButton('Restore a backup');

  expect(app.records.getState().notes).toContainEqual(note);
  expect(await photos.readBase64(note.photoPath)).toBe(PHOTO_BASE64);
});
