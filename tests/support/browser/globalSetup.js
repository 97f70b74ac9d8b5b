const { buildBundle } = require('../../../dev/previewServer/buildBundle');

/** Starts a preview server on a free port, unless PREVIEW_URL names a running one. */
const setUpPreview = async () => {
  let stopServer;
  if (!process.env.PREVIEW_URL) {
    const {
      startPreviewServer,
    } = require('../../../dev/previewServer/startPreviewServer');
    const { url, stop } = await startPreviewServer();
    process.env.PREVIEW_URL = url;
    stopServer = stop;
  }
  await buildBundle(process.env.PREVIEW_URL);
  return stopServer;
};

module.exports = setUpPreview;
