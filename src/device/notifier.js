/** Local notifications, which the system shows whether or not the app is running. */
import Constants from 'expo-constants';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { t } from '../i18n';

const CHANNEL_ID = 'reminders';
const ANDROID_12 = 31;
const isAndroid = Platform.OS === 'android';

// Without a handler nothing shows while the app is open.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

let hasChannel = false;

// Android shows neither its prompt nor a notification until the app has a channel.
async function ensureChannel() {
  if (!isAndroid || hasChannel) return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: t('notifications.channel'),
    importance: Notifications.AndroidImportance.HIGH,
  });
  hasChannel = true;
}

// Android says "denied" before it has ever asked, and `granted` while the app's switch is off.
function permissionFrom({ status, granted, canAskAgain }) {
  if (status === 'granted') return 'granted';
  return canAskAgain && !granted ? 'undetermined' : 'denied';
}

async function post({ id, title, body, url }, trigger) {
  await ensureChannel();
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true, data: { url } },
    trigger: { ...trigger, channelId: CHANNEL_ID },
  });
}

export const notifier = {
  permission: async () => permissionFrom(await Notifications.getPermissionsAsync()),

  async requestPermission() {
    await ensureChannel();
    return permissionFrom(await Notifications.requestPermissionsAsync());
  },

  async pendingIds() {
    const pending = await Notifications.getAllScheduledNotificationsAsync();
    return pending.map(({ identifier }) => identifier);
  },

  schedule: (notification) =>
    post(notification, {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: notification.at,
    }),

  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),

  showNow: (notification) => post(notification),

  /** Calls `listener` with the URL of each tapped notification, the one that started the app too. */
  watchTaps(listener) {
    function onTap({ notification }) {
      Notifications.clearLastNotificationResponse();
      const url = notification.request.content.data?.url;
      if (url) listener(url);
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(onTap);
    const startingTap = Notifications.getLastNotificationResponse();
    if (startingTap) onTap(startingTap);
    return () => subscription.remove();
  },

  needsExactAlarms: isAndroid && Platform.Version >= ANDROID_12,

  openExactAlarmSettings: () =>
    startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, {
      data: `package:${Constants.expoConfig.android.package}`,
    }),

  openSettings: () => Linking.openSettings(),
};
