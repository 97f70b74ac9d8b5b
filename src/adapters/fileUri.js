const FILE_SCHEME = 'file://';

/** Native libraries return a bare path on one platform and a URL on the other. */
export const toFileUri = pathOrUri =>
  pathOrUri.startsWith(FILE_SCHEME)
    ? pathOrUri
    : FILE_SCHEME + encodeURI(pathOrUri);

export const toFilePath = uri => {
  if (!uri.startsWith(FILE_SCHEME)) {
    throw new Error(`uri must start with ${FILE_SCHEME}, received "${uri}"`);
  }
  return decodeURI(uri.slice(FILE_SCHEME.length));
};
