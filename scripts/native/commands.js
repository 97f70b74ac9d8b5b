const { spawnSync } = require('child_process');
const fs = require('fs');
const os = require('os');
const path = require('path');

const { PROJECT_ROOT, resolvePath } = require('./projectFiles');

const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;

/** Returns stdout; throws with stderr when the exit status is not zero. */
const runCommand = (executable, commandArguments) => {
  const { error, status, stdout, stderr } = spawnSync(
    executable,
    commandArguments,
    {
      cwd: PROJECT_ROOT,
      encoding: 'utf8',
      maxBuffer: MAX_OUTPUT_BYTES,
    },
  );
  if (status !== 0) {
    const command = [executable, ...commandArguments].join(' ');
    throw (
      error ?? new Error(`${command} exited with status ${status}:\n${stderr}`)
    );
  }
  return stdout;
};

const runReactNativeCli = commandArguments =>
  runCommand(process.execPath, [
    resolvePath('node_modules/react-native/cli.js'),
    ...commandArguments,
  ]);

/** The directory is removed when the process exits. */
const createOutputDirectory = () => {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'coatbook-native-'));
  process.on('exit', () => fs.rmSync(directory, { recursive: true }));
  return directory;
};

module.exports = { createOutputDirectory, runCommand, runReactNativeCli };
