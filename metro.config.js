const path = require('path');

const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

// These hold no app code, and their virtual environments exhaust the file watcher.
const IGNORED_DIRECTORIES = ['.cache', 'server', 'test-results', 'training'];

const buildDirectoryPattern = name => {
  const escapedPath = path.join(__dirname, name).replace(/\W/g, '\\$&');
  return new RegExp(`^${escapedPath}([/\\\\]|$)`);
};

const defaultConfig = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaultConfig, {
  // Babel inlines the API address, so a new one must not reuse cached modules.
  cacheVersion: process.env.COATBOOK_API_URL ?? defaultConfig.cacheVersion,
  resolver: {
    blockList: IGNORED_DIRECTORIES.map(buildDirectoryPattern).concat(
      defaultConfig.resolver.blockList,
    ),
  },
});
