/** Returns a function that runs `task` once every earlier task has settled, and gives its result. */
export const createTaskQueue = () => {
  let queueTail = Promise.resolve();

  return task => {
    const result = queueTail.then(() => task());
    queueTail = result.catch(() => {});
    return result;
  };
};
