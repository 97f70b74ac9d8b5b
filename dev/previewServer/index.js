const { parseArgs } = require('node:util');

const { buildBundle } = require('./buildBundle');
const { startPreviewServer } = require('./startPreviewServer');

const main = async () => {
  const { values } = parseArgs({
    options: {
      host: { type: 'string', default: '127.0.0.1' },
      port: { type: 'string', default: '8090' },
      'api-port': { type: 'string', default: '8000' },
    },
  });
  const { url } = await startPreviewServer({
    host: values.host,
    port: Number(values.port),
    apiPort: Number(values['api-port']),
  });
  console.log('Building the preview. The first build takes about a minute.');
  // The server stays up after a failed build, which Metro's reporter has logged.
  buildBundle(url).then(
    () => console.log(`The preview is ready at ${url}`),
    () => console.log(`Fix the error above, then open ${url}`),
  );
};

main().catch(error => {
  console.error(error.message);
  process.exit(1);
});
