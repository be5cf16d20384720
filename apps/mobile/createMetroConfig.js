const { getDefaultConfig } = require('expo/metro-config');

/** Returns Expo's defaults with inline requires, which evaluate each module on its first use. */
module.exports = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
};
