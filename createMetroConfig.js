const { getDefaultConfig } = require('expo/metro-config');

/** The settings that the production project and the dev project share. */
exports.createMetroConfig = (projectRoot) => {
  const config = getDefaultConfig(projectRoot);
  // Each module is evaluated when it is first used, instead of at launch.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
};
