/** Runs the production entry point, index.js. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { act, render, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';
import '../../index';
import { t } from '../../src/i18n';
import { yearsLabel } from '../../src/i18n/countdowns';
import { getWidgetTexts, runWidgetTask } from '../support/phone/widget';

// Both modules depend on Metro.
jest.mock('@expo/metro-runtime', () => ({}));
jest.mock('../../routes', () => ({
  routes: jest.requireActual('expo-router/testing-library').getMockContext('app'),
}));

async function renderRootComponent() {
  const [Root] = registerRootComponent.mock.lastCall;
  render(<Root />);
  await act(() => jest.advanceTimersByTimeAsync(2000));
}

test.each([
  [1, '1st'],
  [3, '3rd'],
  [11, '11th'],
  [22, '22nd'],
])('the PluralRules polyfill formats %i as "%s"', (years, ordinal) => {
  const countdown = { category: 'anniversary' };
  expect(yearsLabel({ countdown, years })).toBe(`${ordinal} anniversary`);
});

if (Platform.OS === 'android') {
  test('a headless run draws the widget without loading the records', async () => {
    AsyncStorage.getAllKeys.mockClear();
    await runWidgetTask('WIDGET_ADDED');
    expect(getWidgetTexts()).toContain('Open app to refresh');
    expect(AsyncStorage.getAllKeys).not.toHaveBeenCalled();
  });
}

test('a fresh install opens on onboarding', async () => {
  await renderRootComponent();
  expect(screen.getByRole('heading', { name: t('onboarding.title') })).toBeVisible();
});
