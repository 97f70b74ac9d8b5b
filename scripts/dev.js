const { parseArgs } = require('node:util');
const { concurrently } = require('concurrently');
const getPort = require('get-port');

const {
  assertServerPackages,
  createDevelopmentDatabase,
  SERVER_DIRECTORY,
} = require('./serverEnvironment');

const OPTIONS = {
  host: { type: 'string', default: '127.0.0.1' },
  'api-port': { type: 'string', default: '8000' },
  'metro-port': { type: 'string', default: '8081' },
  'preview-port': { type: 'string', default: '8090' },
};

const listServers = options => [
  {
    name: 'api',
    host: options.host,
    port: Number(options['api-port']),
    command: '.venv/bin/python -u -m dev',
    cwd: SERVER_DIRECTORY,
  },
  {
    name: 'metro',
    host: options.host,
    port: Number(options['metro-port']),
    command: 'react-native start --no-interactive',
  },
  {
    name: 'preview',
    // --host is for phones. The API accepts browser requests from loopback only.
    host: '127.0.0.1',
    port: Number(options['preview-port']),
    command: `node dev/previewServer --api-port ${options['api-port']}`,
  },
];

const assertPortIsFree = async ({ name, host, port }) => {
  if ((await getPort({ host, port })) !== port) {
    throw new Error(
      `Port ${port} is in use. Stop its process, or run: npm run dev -- --${name}-port PORT`,
    );
  }
};

const main = async () => {
  const servers = listServers(parseArgs({ options: OPTIONS }).values);
  assertServerPackages();
  createDevelopmentDatabase();
  await Promise.all(servers.map(assertPortIsFree));

  servers.forEach(({ name, host, port }) => {
    console.log(`${name.padEnd(8)} http://${host}:${port}`);
  });
  console.log('Press Ctrl-C to stop all three.\n');

  const { result } = concurrently(
    servers.map(({ name, host, port, command, cwd }) => ({
      name,
      cwd,
      command: `${command} --host ${host} --port ${port}`,
    })),
    { killOthersOn: ['success', 'failure'], prefixColors: ['auto'] },
  );
  // concurrently has already printed which server exited.
  await result.catch(() => {
    process.exitCode = 1;
  });
};

main().catch(error => {
  console.error(error.message);
  process.exitCode = 1;
});
