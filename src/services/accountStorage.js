export const getDatabaseName = accountId => `coatbook-${accountId}.sqlite`;

export const getPhotoDirectoryUri = (files, accountId) =>
  `${files.documentDirectoryUri}/photos/${accountId}`;

export const getShareDirectoryUri = (files, accountId) =>
  `${files.cacheDirectoryUri}/share/${accountId}`;
