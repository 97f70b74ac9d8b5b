module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    [
      'module:react-native-dotenv',
      { allowlist: ['COATBOOK_API_URL'], quiet: true },
    ],
  ],
};
