const { withGradleProperties } = require('expo/config-plugins');

const PROPERTY = { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '64' };

/**
 * AsyncStorage allows 6 MB in all on Android, which is less than the budget of the caches.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withStorageSize(config) {
  return withGradleProperties(config, (mod) => {
    mod.modResults = [...mod.modResults.filter(({ key }) => key !== PROPERTY.key), PROPERTY];
    return mod;
  });
};
