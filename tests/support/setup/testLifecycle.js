import { format } from 'util';

import { runTeardowns } from '../teardown';

const consoleErrors = [];

// Throwing from console.error would be swallowed by React or by the caller's
// catch block, so messages are collected and reported after the test.
const recordConsoleError = (...values) => {
  consoleErrors.push(format(...values));
};

console.error = recordConsoleError;

afterEach(async () => {
  await runTeardowns();
  console.error = recordConsoleError;

  const messages = new Set(consoleErrors.splice(0));
  if (messages.size > 0) {
    throw new Error(`Unexpected console.error:\n${[...messages].join('\n')}`);
  }
});
