/** Makes the fake database and file system slow, read-only or unreadable. */
export const createStorageFaults = () => {
  let faults = { failure: 'none', delayMs: 0 };
  const pendingDelays = new Set();

  const waitForDelay = () =>
    new Promise(resolve => {
      const endDelay = () => {
        clearTimeout(timer);
        pendingDelays.delete(endDelay);
        resolve();
      };
      const timer = setTimeout(endDelay, faults.delayMs);
      pendingDelays.add(endDelay);
    });

  return {
    /** `failure` is 'none', 'writes' or 'all'. A `delayMs` of 0 ends pending delays. */
    set(changes) {
      faults = { ...faults, ...changes };
      if (faults.delayMs === 0) {
        pendingDelays.forEach(endDelay => endDelay());
      }
    },
    async applyFaults({ isWrite }) {
      if (faults.delayMs > 0) {
        await waitForDelay();
      }
      if (faults.failure === 'all') {
        throw new Error('disk I/O error');
      }
      if (faults.failure === 'writes' && isWrite) {
        throw new Error('database or disk is full');
      }
    },
  };
};
