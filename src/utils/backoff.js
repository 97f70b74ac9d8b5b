/** Gives `initialDelayMs` for the first failure and doubles it for each later one. */
export const getBackoffDelayMs = (
  failureCount,
  { initialDelayMs, maxDelayMs },
) => Math.min(initialDelayMs * 2 ** (failureCount - 1), maxDelayMs);
