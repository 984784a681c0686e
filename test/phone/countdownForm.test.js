import { act, screen } from 'expo-router/testing-library';
import { advanceTime, startPhoneApp } from '../support/phone/app';
import { getPendingNotifications, tapNotification } from '../support/phone/nativeModules';
import { pickDate } from '../support/phone/picker';
import {
  enterText,
  getCurrentPathname,
  pressButton,
  pressControl,
  renderRoute,
} from '../support/phone/screens';

const TRIP = { title: 'Lisbon', date: '2027-05-22', category: 'trip', remindDaysBefore: 3 };

let app;

beforeEach(async () => {
  app = await startPhoneApp();
});

test('a birthday entered through the native picker is listed with its D-label and age', async () => {
  await renderRoute(app, '/countdown/form');

  enterText('Title', 'Grandma');
  await pickDate('Date', '1958-05-22');
  await pressControl('radio', 'Birthday');
  await pressButton('Save');

  expect(getCurrentPathname()).toBe('/countdowns');
  expect(screen.getAllByText('D-12')[0]).toBeVisible();
  expect(screen.getAllByText(/Turns 69/)[0]).toBeVisible();
});

describe('tapping a countdown notification opens the countdown', () => {
  beforeEach(async () => {
    await app.items.add('countdowns', TRIP);
    await advanceTime();
  });

  test('while the app is running', async () => {
    await renderRoute(app, '/countdowns');
    await act(async () => tapNotification(getPendingNotifications()[0]));
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Lisbon');
  });

  test('on a cold start', async () => {
    tapNotification(getPendingNotifications()[0]);
    await renderRoute(app, '/');
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Lisbon');
  });
});
