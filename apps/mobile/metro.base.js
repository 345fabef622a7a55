const { join } = require('node:path');
const { getSentryExpoConfig } = require('@sentry/react-native/metro');
const { getDefaultConfig } = require('expo/metro-config');

/**
 * Sentry stamps each bundle with an id by taking a stack trace on its first line, for which Chrome parses the
 * whole bundle a second time. A browser's bundles are named by their content, so they need no id.
 */
function stampingOnlyPhones(projectRoot, options) {
  const plugins = options.unstable_beforeAssetSerializationPlugins.map(
    (plugin) => (bundle) =>
      bundle.graph.transformOptions.platform === 'web' ? bundle.premodules : plugin(bundle),
  );
  return getDefaultConfig(projectRoot, { unstable_beforeAssetSerializationPlugins: plugins });
}

/** Also serves the dev entry, which is an Expo project of its own. */
function configFor(projectRoot) {
  // Expo's defaults, and an id in each phone bundle by which a crash report finds its source map.
  const config = getSentryExpoConfig(projectRoot, {
    getDefaultConfig: stampingOnlyPhones,
    enableSourceContextInDevelopment: false,
  });
  // These are written into the code, and Metro's cache would hand the next build the old ones.
  config.cacheVersion += [process.env.EXPO_PUBLIC_SERVER_URL, process.env.EXPO_PUBLIC_SENTRY_DSN].join('');
  // The starter catalogue ships inside the app.
  config.watchFolders.push(join(__dirname, '../../media'));
  config.transformerPath = require.resolve('./metro.transformer');
  // Browsers get the QR decoder from our server, not from its maker's CDN.
  config.resolver.assetExts.push('wasm');
  // Each module runs when it is first used, not at launch. React Native's own template does the same.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
}

module.exports = configFor;
