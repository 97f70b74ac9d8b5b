const { spawnSync } = require('node:child_process');
const path = require('node:path');

const SERVER_DIRECTORY = path.join(__dirname, '..', 'server');
const PYTHON_PATH = path.join(SERVER_DIRECTORY, '.venv', 'bin', 'python');

const INSTALL_COMMAND =
  'python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements-dev.txt';

const CREATE_DATABASE_SCRIPT = `
from dev import database
try:
    database.create_database_if_missing(database.get_database_url())
except database.DatabaseSetupError as error:
    raise SystemExit(str(error))
`;

const runPython = args =>
  spawnSync(PYTHON_PATH, args, { cwd: SERVER_DIRECTORY, encoding: 'utf8' });

const assertServerPackages = () => {
  // Without an index, pip succeeds only when every pinned version is installed.
  const { status } = runPython([
    '-m',
    'pip',
    'install',
    '--dry-run',
    '--no-index',
    '--requirement=requirements-dev.txt',
  ]);
  if (status !== 0) {
    throw new Error(
      `The server's Python packages are missing or out of date. Run:\n  ${INSTALL_COMMAND}`,
    );
  }
};

/** Throws the server's own message when PostgreSQL cannot be used. */
const createDevelopmentDatabase = () => {
  const { status, stderr } = runPython(['-c', CREATE_DATABASE_SCRIPT]);
  if (status !== 0) {
    throw new Error(stderr.trim());
  }
};

module.exports = {
  assertServerPackages,
  createDevelopmentDatabase,
  PYTHON_PATH,
  SERVER_DIRECTORY,
};
