/**
 * Applies the phone's restrictions on shared files, then lets `presentSheet`
 * decide the outcome.
 */
export const createFakeShare = ({ files, presentSheet }) => {
  const requests = [];

  return {
    requests,
    async open(request) {
      const { uri } = request;
      if (!uri.startsWith(`${files.cacheDirectoryUri}/`)) {
        throw new Error(`uri is outside the cache directory: ${uri}`);
      }
      if (!(await files.exists(uri))) {
        throw new Error(`uri names a missing file: ${uri}`);
      }
      requests.push(request);
      return presentSheet(request);
    },
  };
};
