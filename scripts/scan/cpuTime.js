/** Resolves the `result` of `action` and the CPU time of all threads during it. */
export const measureCpuTime = async action => {
  const start = process.cpuUsage();
  const result = await action();
  const { user, system } = process.cpuUsage(start);
  return { result, durationMs: (user + system) / 1000 };
};
