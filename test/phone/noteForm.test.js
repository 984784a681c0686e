import { screen } from 'expo-router/testing-library';
import { startPhoneApp } from '../support/phone/app';
import { PERMISSION_DENIED, nativeState } from '../support/phone/nativeModules';
import { enterText, pressButton, renderRoute } from '../support/phone/screens';

describe('when the camera permission is denied', () => {
  let app;

  beforeEach(async () => {
    nativeState.cameraPermission = PERMISSION_DENIED;
    app = await startPhoneApp();
    await renderRoute(app, '/note/form');
    enterText('Text', 'Permission slip');
    await pressButton('Take photo');
  });

  test('the form shows a message', () => {
    expect(screen.getByText(/isn’t allowed to use your camera/)).toBeVisible();
  });

  test('the note is saved as text only', async () => {
    await pressButton('Save');
    expect(app.records.getState().notes).toMatchObject([
      { text: 'Permission slip', photoPath: null },
    ]);
  });
});
