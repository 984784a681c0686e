import { Platform } from 'react-native';
import { notifier } from '../../src/device/notifier';
import {
  PERMISSION_DENIED,
  PERMISSION_GRANTED,
  getDeliveredNotifications,
  nativeState,
  tapNotification,
} from '../support/phone/nativeModules';

const NOTIFICATION = { title: 'Mia’s timetable', body: 'Pickup moved', url: '/timetable' };

test.each([
  ['granted', 'granted', PERMISSION_GRANTED],
  ['permanently denied', 'denied', PERMISSION_DENIED],
  [
    'not yet requested on iOS',
    'undetermined',
    { status: 'undetermined', granted: false, canAskAgain: true },
  ],
  ['not yet requested on Android', 'undetermined', { ...PERMISSION_DENIED, canAskAgain: true }],
  ['granted but disabled on Android', 'denied', { ...PERMISSION_GRANTED, status: 'denied' }],
])('a permission that is %s maps to "%s"', async (_description, expected, response) => {
  nativeState.notificationPermission = response;
  expect(await notifier.permission()).toBe(expected);
});

test('the Android channel is created before the permission request', async () => {
  await notifier.requestPermission();
  expect(nativeState.channelIdsAtPermissionRequest).toEqual(
    Platform.select({ android: ['reminders'], ios: [] }),
  );
});

test('cancel removes only the given id from the pending ids', async () => {
  await notifier.schedule({ ...NOTIFICATION, id: 'first', at: Date.now() + 1000 });
  await notifier.schedule({ ...NOTIFICATION, id: 'second', at: Date.now() + 2000 });
  await notifier.cancel('first');
  expect(await notifier.pendingIds()).toEqual(['second']);
});

test('showNow uses a channel trigger on Android and a null trigger on iOS', async () => {
  await notifier.showNow(NOTIFICATION);
  expect(getDeliveredNotifications()).toMatchObject([
    {
      content: { title: NOTIFICATION.title, body: NOTIFICATION.body },
      trigger: Platform.OS === 'android' ? { type: 'channel', channelId: 'reminders' } : null,
    },
  ]);
});

describe('watchTaps', () => {
  const listener = jest.fn();
  const tapDeliveredNotification = () => tapNotification(getDeliveredNotifications()[0]);

  beforeEach(async () => {
    listener.mockClear();
    await notifier.showNow(NOTIFICATION);
  });

  test('calls the listener with the URL of a tapped notification', () => {
    const unsubscribe = notifier.watchTaps(listener);
    tapDeliveredNotification();
    unsubscribe();
    expect(listener.mock.calls).toEqual([['/timetable']]);
  });

  test('does not call the listener after unsubscribing', () => {
    const unsubscribe = notifier.watchTaps(listener);
    unsubscribe();
    tapDeliveredNotification();
    expect(listener).not.toHaveBeenCalled();
  });

  test('reports the tap that launched the app only once', () => {
    tapDeliveredNotification();
    const subscriptions = [notifier.watchTaps(listener), notifier.watchTaps(listener)];
    subscriptions.forEach((unsubscribe) => unsubscribe());
    expect(listener.mock.calls).toEqual([['/timetable']]);
  });
});
