const { getDefaultConfig } = require('expo/metro-config');

/** The Metro configuration that the production and dev entries share. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);

  config.transformer.babelTransformerPath = require.resolve('react-native-svg-transformer/expo');
  config.resolver.assetExts = config.resolver.assetExts.filter((extension) => extension !== 'svg');
  config.resolver.sourceExts.push('svg');

  // Inline requires evaluate a module when it is first used, which shortens the cold start.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
}

module.exports = { createMetroConfig };
