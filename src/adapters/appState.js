import { AppState } from 'react-native';

// iOS can terminate an app from the app switcher while it is only 'inactive'.
const isForegroundState = state => state === 'active';

export const appState = {
  subscribe(listener) {
    let wasForeground = isForegroundState(AppState.currentState);
    const subscription = AppState.addEventListener('change', state => {
      const isForeground = isForegroundState(state);
      if (isForeground !== wasForeground) {
        wasForeground = isForeground;
        listener(isForeground);
      }
    });
    return () => subscription.remove();
  },
};
