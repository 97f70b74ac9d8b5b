const { once } = require('node:events');
const fs = require('node:fs/promises');
const path = require('node:path');
const express = require('express');
const Metro = require('metro');

const metroConfig = require('./metroConfig');
const { printPdf } = require('./printPdf');

const SAMPLE_DIRECTORY = 'dev/scan/samples';
const STATIC_DIRECTORIES = {
  '/': 'dev/public',
  '/fonts': 'src/assets/fonts',
  '/models': 'src/assets/models',
  '/samples': SAMPLE_DIRECTORY,
  '/vendor/icons':
    'node_modules/@react-native-vector-icons/material-design-icons/fonts',
  '/vendor/litert': 'node_modules/@litertjs/core/wasm',
  '/vendor/pdfjs': 'node_modules/pdfjs-dist/build',
  '/vendor/sql.js': 'node_modules/sql.js/dist',
};

const resolvePath = relativePath =>
  path.join(metroConfig.projectRoot, relativePath);

const createApp = ({ apiPort, metroMiddleware }) => {
  const app = express();
  app.get('/config.json', (request, response) => {
    response.json({ apiUrl: `http://${request.hostname}:${apiPort}` });
  });
  app.get('/samples.json', async (request, response) => {
    const fileNames = await fs.readdir(resolvePath(SAMPLE_DIRECTORY));
    response.json(fileNames.filter(name => /\.(jpg|png)$/.test(name)).sort());
  });
  app.post(
    '/pdf',
    express.json({ limit: '100mb' }),
    async (request, response) => {
      response.type('pdf').send(await printPdf(request.body));
    },
  );
  Object.entries(STATIC_DIRECTORIES).forEach(([urlPath, directory]) => {
    app.use(
      urlPath,
      express.static(resolvePath(directory), { extensions: ['html'] }),
    );
  });
  app.use(metroMiddleware);
  return app;
};

/** Serves the browser preview and gives `{ url, stop }`. Port 0 takes a free port. */
const startPreviewServer = async ({
  host = '127.0.0.1',
  port = 0,
  apiPort = 8000,
} = {}) => {
  const metro = await Metro.createConnectMiddleware(metroConfig, {
    watch: true,
  });
  const app = createApp({ apiPort, metroMiddleware: metro.middleware });
  const server = app.listen(port, host);
  await once(server, 'listening');

  return {
    url: `http://${host}:${server.address().port}`,
    async stop() {
      server.close();
      server.closeAllConnections();
      await metro.end();
    },
  };
};

module.exports = { startPreviewServer };
