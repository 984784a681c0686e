import { act, screen } from 'expo-router/testing-library';
import { DeviceEventEmitter } from 'react-native';
import { t } from '../../src/i18n';
import { startPhoneApp } from '../support/phone/app';
import {
  enterText,
  flushUpdates,
  getCurrentPathname,
  pressButton,
  renderRoute,
} from '../support/phone/screens';

async function pressHardwareBack() {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await flushUpdates();
}

beforeEach(async () => {
  await renderRoute(await startPhoneApp(), '/countdowns');
  await pressButton(t('countdowns.add'));
});

test('Back closes an unchanged form', async () => {
  expect(getCurrentPathname()).toBe('/countdown/form');
  await pressHardwareBack();
  expect(getCurrentPathname()).toBe('/countdowns');
});

test('Back asks for confirmation before closing a changed form', async () => {
  enterText('Title', 'Lisbon');
  await pressHardwareBack();
  expect(getCurrentPathname()).toBe('/countdown/form');
  expect(screen.getByText(t('common.discardTitle'))).toBeVisible();
});
