// Each name is also the key of the action's label.
const DUPLICATE_ACTION = { name: 'duplicate', icon: 'content-copy' };
const DELETE_ACTION = {
  name: 'delete',
  icon: 'trash-can-outline',
  destructive: true,
};

/** The actions behind a row's swipe, long press and screen reader menu. */
export const listRowActions = quote =>
  quote.status === 'draft'
    ? [DUPLICATE_ACTION, DELETE_ACTION]
    : [DUPLICATE_ACTION];
