const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const withAndroidXmlResource = require('./withAndroidXmlResource');

const RESOURCE_NAME = 'data_extraction_rules';

const EXCLUSIONS = ['root', 'file', 'database', 'sharedpref', 'external']
  .map((domain) => `    <exclude domain="${domain}" path="." />`)
  .join('\n');

const RULES = `<data-extraction-rules>
  <cloud-backup>
${EXCLUSIONS}
  </cloud-backup>
  <device-transfer>
${EXCLUSIONS}
  </device-transfer>
</data-extraction-rules>`;

/**
 * From Android 12, `allowBackup: false` no longer stops a transfer to a new device.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withoutDeviceTransfer(config) {
  config = withAndroidXmlResource(config, { name: RESOURCE_NAME, xml: RULES });
  return withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RESOURCE_NAME}`;
    return mod;
  });
};
