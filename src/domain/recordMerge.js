// These rules apply only when both phones changed the same revision of a record.

/** For the shop, customers, the price list and colors: an edit wins over a delete, then the later edit. */
export const mergeByLaterEdit = (local, remote) => {
  if (Boolean(local.deleted) !== Boolean(remote.deleted)) {
    return local.deleted ? remote : local;
  }
  return local.updatedAt > remote.updatedAt ? local : remote;
};
