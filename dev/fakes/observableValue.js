/** Holds one value and notifies subscribers when it changes. */
export const createObservableValue = initialValue => {
  const listeners = new Set();
  let value = initialValue;

  return {
    get: () => value,
    set(nextValue) {
      if (nextValue === value) {
        return;
      }
      value = nextValue;
      [...listeners].forEach(listener => listener(nextValue));
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
};
