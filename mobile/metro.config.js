const { getDefaultConfig } = require('expo/metro-config');

/** The native implementations of the two Node built-ins that ssh2 needs. */
const NATIVE_IMPLEMENTATIONS = new Map([
  ['crypto', 'react-native-quick-crypto'],
  ['buffer', '@craftzdog/react-native-buffer'],
]);

const config = getDefaultConfig(__dirname);

config.resolver.resolveRequest = (context, moduleName, platform) =>
  context.resolveRequest(context, NATIVE_IMPLEMENTATIONS.get(moduleName) ?? moduleName, platform);

module.exports = config;
