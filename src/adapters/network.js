import NetInfo from '@react-native-community/netinfo';

export const createNetwork = () => {
  const listeners = new Set();
  let isOnline = true;

  // Stops the library from polling a Google server on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  NetInfo.addEventListener(({ isConnected }) => {
    const wasOnline = isOnline;
    // null means unknown, and a request is then worth attempting.
    isOnline = isConnected !== false;
    if (isOnline !== wasOnline) {
      [...listeners].forEach(listener => listener(isOnline));
    }
  });

  return {
    isOnline: () => isOnline,
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
};
