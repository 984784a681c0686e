/** Mocks of the native modules. Tests set inputs on `nativeState` and assert on its outputs. */
import NetInfo from '@react-native-community/netinfo';
import { AppState, DeviceEventEmitter, NativeModules, UIManager } from 'react-native';

export const PERMISSION_GRANTED = { status: 'granted', granted: true, canAskAgain: true };
export const PERMISSION_DENIED = { status: 'denied', granted: false, canAskAgain: false };

export const WIDGET_INFO = { widgetName: 'Today', widgetId: 1, width: 320, height: 200 };

export const nativeState = {};

export function resetNativeState() {
  AppState.currentState = 'active';
  Object.assign(nativeState, {
    notificationPermission: PERMISSION_GRANTED,
    channels: new Map(),
    channelIdsAtPermissionRequest: null,
    notifications: new Map(),
    lastNotificationResponse: null,
    secureStore: new Map(),
    cameraPermission: PERMISSION_GRANTED,
    cameraError: null,
    pickerResult: { canceled: true, assets: null },
    pendingPickerResult: null,
    sharedFiles: [],
    intents: [],
    dateDialog: null,
    widgetTrees: null,
  });
}

const appStateListeners = new Set();

AppState.addEventListener = (type, listener) => {
  if (type === 'change') appStateListeners.add(listener);
  return { remove: () => appStateListeners.delete(listener) };
};

export function setAppState(state) {
  AppState.currentState = state;
  appStateListeners.forEach((listener) => listener(state));
}

const netInfoListeners = new Set();

NetInfo.addEventListener.mockImplementation((listener) => {
  netInfoListeners.add(listener);
  return () => netInfoListeners.delete(listener);
});

export const setConnected = (isConnected) =>
  netInfoListeners.forEach((listener) => listener({ isConnected }));

const isPending = ({ trigger }) => trigger?.timestamp > Date.now();

/** Returns the requests whose trigger is in the future, earliest first. */
export const getPendingNotifications = () =>
  [...nativeState.notifications.values()]
    .filter(isPending)
    .sort((a, b) => a.trigger.timestamp - b.trigger.timestamp);

export const getDeliveredNotifications = () =>
  [...nativeState.notifications.values()].filter((request) => !isPending(request));

export function tapNotification(request) {
  const response = { notification: { request } };
  nativeState.lastNotificationResponse = response;
  DeviceEventEmitter.emit('onDidReceiveNotificationResponse', response);
}

Object.assign(globalThis.expo.modules, {
  ExpoNotificationPermissionsModule: {
    getPermissionsAsync: async () => nativeState.notificationPermission,
    async requestPermissionsAsync() {
      nativeState.channelIdsAtPermissionRequest = [...nativeState.channels.keys()];
      return nativeState.notificationPermission;
    },
  },
  ExpoNotificationChannelManager: {
    setNotificationChannelAsync: async (id, channel) => nativeState.channels.set(id, channel),
  },
  ExpoNotificationChannelGroupManager: {},
  ExpoNotificationScheduler: {
    getAllScheduledNotificationsAsync: async () => getPendingNotifications(),
    scheduleNotificationAsync: async (identifier, content, trigger) =>
      nativeState.notifications.set(identifier, { identifier, content, trigger }),
    cancelScheduledNotificationAsync: async (identifier) =>
      nativeState.notifications.delete(identifier),
  },
  ExpoNotificationsEmitter: {
    removeListeners() {},
    getLastNotificationResponse: () => nativeState.lastNotificationResponse,
    clearLastNotificationResponse() {
      nativeState.lastNotificationResponse = null;
    },
  },
  ExpoSecureStore: {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
    getValueWithKeyAsync: async (key) => nativeState.secureStore.get(key)?.value ?? null,
    setValueWithKeyAsync: async (value, key, options) =>
      nativeState.secureStore.set(key, { value, ...options }),
    deleteValueWithKeyAsync: async (key) => nativeState.secureStore.delete(key),
  },
  ExponentImagePicker: {
    requestCameraPermissionsAsync: async () => nativeState.cameraPermission,
    async launchCameraAsync() {
      if (nativeState.cameraError) throw nativeState.cameraError;
      return nativeState.pickerResult;
    },
    launchImageLibraryAsync: async () => nativeState.pickerResult,
    getPendingResultAsync: async () => nativeState.pendingPickerResult,
  },
  ExpoDocumentPicker: { getDocumentAsync: async () => nativeState.pickerResult },
  ExpoSharing: {
    shareAsync: async (uri, options) => nativeState.sharedFiles.push({ uri, ...options }),
  },
  ExpoIntentLauncher: {
    startActivity: async (action, params) => nativeState.intents.push({ action, ...params }),
  },
});

// react-native-screens logs an error when its view manager is missing.
UIManager.getViewManagerConfig.mockImplementation((name) => (name === 'RNSScreen' ? {} : null));

/** An Android picker module whose dialog stays open until a test calls `confirm` or `dismiss`. */
const createDateDialogModule = (confirmAction) => ({
  open: (options) =>
    new Promise((resolve) => {
      nativeState.dateDialog = {
        options,
        confirm: (timestamp) => resolve({ action: confirmAction, timestamp }),
        dismiss: () => resolve({ action: 'dismissedAction' }),
      };
    }),
});

NativeModules.RNCDatePicker = createDateDialogModule('dateSetAction');
NativeModules.RNCTimePicker = createDateDialogModule('timeSetAction');
// The library requires these on import. The app doesn't use them.
NativeModules.RNCMaterialDatePicker = {};
NativeModules.RNCMaterialTimePicker = {};

NativeModules.AndroidWidget = {
  getWidgetInfo: async (name) => (name === WIDGET_INFO.widgetName ? [WIDGET_INFO] : []),
  drawWidgetById(trees) {
    nativeState.widgetTrees = trees;
  },
};
