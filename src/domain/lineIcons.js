// Outlines in a 40 × 40 box, for the document lines that have no wheel drawing.
export const LINE_ICON_SIZE = 40;

export const LINE_ICON_PATHS = {
  part: 'M20 11.5l7.5 4.25v8.5L20 28.5l-7.5-4.25v-8.5zM12.5 15.75L20 20l7.5-4.25M20 20v8.5',
  fixed: 'M12.5 12.5h7l8.5 8.5-7 7-8.5-8.5zM16.3 16.3h.4v.4h-.4z',
};
