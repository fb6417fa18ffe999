const fs = require('node:fs/promises');
const path = require('node:path');

const { withDangerousMod } = require('expo/config-plugins');

/**
 * Writes res/xml/<name>.xml into a source set of the Android app.
 *
 * @type {import('expo/config-plugins').ConfigPlugin<{ name: string; xml: string; sourceSet?: string }>}
 */
module.exports = function withAndroidXmlResource(config, { name, xml, sourceSet = 'main' }) {
  return withDangerousMod(config, [
    'android',
    async (mod) => {
      const directory = path.join(
        mod.modRequest.platformProjectRoot,
        'app/src',
        sourceSet,
        'res/xml',
      );
      await fs.mkdir(directory, { recursive: true });
      await fs.writeFile(
        path.join(directory, `${name}.xml`),
        `<?xml version="1.0" encoding="utf-8"?>\n${xml}\n`,
      );
      return mod;
    },
  ]);
};
