const callbacks = [];

/** Runs `callback` after the current test, last registered first. */
export const registerTeardown = callback => {
  callbacks.push(callback);
};

export const runTeardowns = async () => {
  while (callbacks.length > 0) {
    await callbacks.pop()();
  }
};
