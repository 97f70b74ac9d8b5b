export const createHealthApi = client => ({
  /** Any status counts, because an error response also proves that the connection works. */
  isServerReachable: () =>
    client.get('/health').then(
      () => true,
      error => error.status !== null,
    ),
});
