import AsyncStorage from '@react-native-async-storage/async-storage';

// Another tab's restore raises an event per record.
const SETTLE_MS = 50;

export const storage = {
  ...AsyncStorage,

  /** Calls `listener` once another tab has finished writing. */
  watch(listener) {
    let timer;
    function onWrite() {
      clearTimeout(timer);
      timer = setTimeout(listener, SETTLE_MS);
    }
    window.addEventListener('storage', onWrite);
    return () => {
      clearTimeout(timer);
      window.removeEventListener('storage', onWrite);
    };
  },
};
