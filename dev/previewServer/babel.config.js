// Metro converts the imports instead, and defers each until its first use. That
// keeps native-only modules that the app never renders from loading.
module.exports = {
  presets: [
    [
      'module:@react-native/babel-preset',
      { disableImportExportTransform: true },
    ],
  ],
};
