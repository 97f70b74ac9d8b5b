const axios = require('axios');

/** Waits for Metro to build the app's bundle, and throws its message if that fails. */
const buildBundle = async previewUrl => {
  const response = await axios.get('/dev/index.bundle?platform=web', {
    baseURL: previewUrl,
    proxy: false,
    validateStatus: null,
  });
  if (response.status !== 200) {
    throw new Error(`The preview bundle failed: ${response.data.message}`);
  }
};

module.exports = { buildBundle };
