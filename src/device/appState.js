/** Whether the app is in front. iOS's "inactive", as under a system prompt, still counts. */
import { AppState } from 'react-native';

const isInFront = (state) => state !== 'background';

export const appState = {
  isActive: () => isInFront(AppState.currentState),

  watch(listener) {
    let active = appState.isActive();
    const subscription = AppState.addEventListener('change', (state) => {
      if (active === isInFront(state)) return;
      active = !active;
      listener(active);
    });
    return () => subscription.remove();
  },
};
