const { execFile, spawn } = require('node:child_process');
const { randomUUID } = require('node:crypto');
const { once } = require('node:events');
const fs = require('node:fs/promises');
const os = require('node:os');
const path = require('node:path');
const { setTimeout: delay } = require('node:timers/promises');
const { promisify } = require('node:util');
const getPort = require('get-port');

const {
  assertServerPackages,
  PYTHON_PATH,
  SERVER_DIRECTORY,
} = require('../../scripts/serverEnvironment');

const HOST = '127.0.0.1';
const POLL_INTERVAL_MS = 100;
const STARTUP_TIMEOUT_MS = 120000;
const DROP_DATABASE_SCRIPT =
  'from dev import database; database.drop_database(database.get_database_url())';

const createDatabaseUrl = () => {
  const url = new URL(
    process.env.DATABASE_URL || 'postgresql://localhost:5432',
  );
  url.pathname = `/coatbook_test_${randomUUID().replaceAll('-', '')}`;
  return url.href;
};

const isHealthy = url =>
  fetch(`${url}/health`).then(
    response => response.ok,
    () => false,
  );

const waitUntilHealthy = async (url, serverProcess) => {
  const timeout = AbortSignal.timeout(STARTUP_TIMEOUT_MS);
  while (serverProcess.exitCode === null && !timeout.aborted) {
    if (await isHealthy(url)) {
      return true;
    }
    await delay(POLL_INTERVAL_MS);
  }
  return false;
};

/** Resolves, once the server is healthy, a function that sends it a signal and waits for its exit. */
const startProcess = async ({ url, args, processOptions }) => {
  const serverProcess = spawn(PYTHON_PATH, args, processOptions);
  const processClosed = once(serverProcess, 'close');
  const outputChunks = [];
  serverProcess.stdout.on('data', chunk => outputChunks.push(chunk));
  serverProcess.stderr.on('data', chunk => outputChunks.push(chunk));

  const stopProcess = async signal => {
    serverProcess.kill(signal);
    await processClosed;
  };

  if (!(await waitUntilHealthy(url, serverProcess))) {
    await stopProcess('SIGKILL');
    throw new Error(`The API server did not start:\n${outputChunks.join('')}`);
  }
  return stopProcess;
};

/**
 * Starts the real API on a free port, with its own database on the PostgreSQL
 * server of DATABASE_URL. `kill` and `restart` keep the port and the data;
 * `stop` deletes the database and both directories.
 */
const startApiServer = async (extraEnvironment = {}) => {
  assertServerPackages();
  const directory = await fs.mkdtemp(path.join(os.tmpdir(), 'coatbook-api-'));
  const mailDirectory = path.join(directory, 'mail');
  const photoDirectory = path.join(directory, 'photos');
  await Promise.all([fs.mkdir(mailDirectory), fs.mkdir(photoDirectory)]);

  const port = await getPort({ host: HOST });
  const url = `http://${HOST}:${port}`;
  const args = [
    '-m',
    'dev',
    `--host=${HOST}`,
    `--port=${port}`,
    `--mail-directory=${mailDirectory}`,
  ];
  const processOptions = {
    cwd: SERVER_DIRECTORY,
    env: {
      ...process.env,
      DATABASE_URL: createDatabaseUrl(),
      PHOTO_DIRECTORY: photoDirectory,
      PUBLIC_URL: url,
      ...extraEnvironment,
    },
  };
  let stopProcess = await startProcess({ url, args, processOptions });

  return {
    url,
    mailDirectory,
    photoDirectory,
    kill: () => stopProcess('SIGKILL'),
    async restart() {
      await stopProcess('SIGTERM');
      stopProcess = await startProcess({ url, args, processOptions });
    },
    async stop() {
      await stopProcess('SIGTERM');
      await fs.rm(directory, { recursive: true });
      await promisify(execFile)(
        PYTHON_PATH,
        ['-c', DROP_DATABASE_SCRIPT],
        processOptions,
      );
    },
  };
};

module.exports = { startApiServer };
