const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const withAndroidXmlResource = require('./withAndroidXmlResource');

const RESOURCE_NAME = 'network_security_config';

const RELEASE_RULES = `<network-security-config>
  <base-config cleartextTrafficPermitted="false" />
  <domain-config cleartextTrafficPermitted="true">
    <domain includeSubdomains="false">127.0.0.1</domain>
    <domain includeSubdomains="false">localhost</domain>
  </domain-config>
</network-security-config>`;

// A debug build loads its bundle from Metro over HTTP, at any address.
const DEBUG_RULES = `<network-security-config>
  <base-config cleartextTrafficPermitted="true" />
</network-security-config>`;

/**
 * Allows HTTP on Android only to the device itself, where forwarded ports listen.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withLoopbackCleartext(config) {
  const rulesBySourceSet = { main: RELEASE_RULES, debug: DEBUG_RULES, debugOptimized: DEBUG_RULES };
  for (const [sourceSet, xml] of Object.entries(rulesBySourceSet))
    config = withAndroidXmlResource(config, { name: RESOURCE_NAME, sourceSet, xml });
  return withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:networkSecurityConfig'] = `@xml/${RESOURCE_NAME}`;
    return mod;
  });
};
