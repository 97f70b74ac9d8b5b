const { mergeConfig } = require('@react-native/metro-config');

const phoneConfig = require('../../metro.config');

const resolveRequest = (context, moduleName, platform) =>
  context.resolveRequest(
    { ...context, preferNativePlatform: false },
    moduleName === 'react-native' ? 'react-native-web' : moduleName,
    platform,
  );

const reportBundlingError = event => {
  if (event.type === 'bundling_error') {
    console.error(event.error.message);
  }
};

module.exports = mergeConfig(phoneConfig, {
  watchFolders: [phoneConfig.projectRoot],
  reporter: { update: reportBundlingError },
  resolver: {
    platforms: ['web'],
    resolveRequest,
    resolverMainFields: ['browser', 'module', 'main'],
    unstable_conditionNames: ['browser'],
  },
  serializer: {
    getModulesRunBeforeMainModule: () => [],
    getPolyfills: () => [],
  },
  transformer: {
    assetRegistryPath: 'react-native-web/asset-registry',
    babelTransformerPath: require.resolve('./babelTransformer'),
    getTransformOptions: async () => ({
      transform: { experimentalImportSupport: true, inlineRequires: true },
    }),
  },
});
