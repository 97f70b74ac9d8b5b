const { getDefaultConfig } = require('@react-native/metro-config');

const defaultConfig = getDefaultConfig(__dirname);

module.exports = {
  ...defaultConfig,
  // Babel inlines the API address, so a new one must not reuse cached modules.
  cacheVersion: process.env.COATBOOK_API_URL ?? defaultConfig.cacheVersion,
};
