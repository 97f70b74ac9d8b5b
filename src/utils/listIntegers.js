/** The integers from `min` to `max`, both included. */
export const listIntegers = ({ min, max }) =>
  Array.from({ length: max - min + 1 }, (_, index) => min + index);
