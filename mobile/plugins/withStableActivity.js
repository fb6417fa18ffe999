const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

// Attaching a keyboard changes `navigation`. Unfolding or docking can change `density`.
// A change of language is reported as both `locale` and `layoutDirection`.
const HANDLED_CHANGES = [
  'navigation',
  'density',
  'fontScale',
  'fontWeightAdjustment',
  'locale',
  'layoutDirection',
];

/**
 * Keeps Android from recreating the activity, which would discard its screens and typed text.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withStableActivity(config) {
  return withAndroidManifest(config, (mod) => {
    const { $: attributes } = AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults);
    const changes = [
      ...(attributes['android:configChanges']?.split('|') ?? []),
      ...HANDLED_CHANGES,
    ];
    attributes['android:configChanges'] = [...new Set(changes)].join('|');
    return mod;
  });
};
