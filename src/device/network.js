/** A hint that the connection came or went. Only the app's own requests say for sure. */
import NetInfo from '@react-native-community/netinfo';

// Left alone, the library polls a Google address on iOS.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network = {
  watch: (listener) =>
    NetInfo.addEventListener(({ isConnected }) => {
      if (isConnected !== null) listener(isConnected);
    }),
};
