const phoneConfig = require('../../metro.config');

const phoneTransformer = require(phoneConfig.transformer.babelTransformerPath);
const extendsBabelConfigPath = require.resolve('./babel.config');

module.exports = {
  ...phoneTransformer,
  transform: ({ options, ...input }) =>
    phoneTransformer.transform({
      ...input,
      options: { ...options, extendsBabelConfigPath },
    }),
};
