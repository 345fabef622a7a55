const { join } = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

/** Also serves the dev entry, which is an Expo project of its own. */
function configFor(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  // The starter catalogue ships inside the app.
  config.watchFolders.push(join(__dirname, '../../media'));
  // Browsers get the QR decoder from our server, not from its maker's CDN.
  config.resolver.assetExts.push('wasm');
  return config;
}

module.exports = configFor;
