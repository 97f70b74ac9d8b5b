/**
 * A clock frozen at `now` (milliseconds or ISO text), or following the system
 * clock while `now` is null.
 */
export const createFakeClock = ({ now, timeZone }) => {
  let frozenTime = now;
  let currentTimeZone = timeZone;

  const getTime = () =>
    frozenTime === null ? Date.now() : new Date(frozenTime).getTime();

  return {
    now: getTime,
    getTimeZone: () => currentTimeZone,
    set(time) {
      frozenTime = time;
    },
    advance(durationMs) {
      frozenTime = getTime() + durationMs;
    },
    setTimeZone(name) {
      currentTimeZone = name;
    },
  };
};
