const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const withAndroidXmlResource = require('./withAndroidXmlResource');

const CAPABILITIES = [
  { intent: 'OPEN_APP_FEATURE', parameter: 'feature', linkAction: 'connect' },
  { intent: 'GET_THING', parameter: 'thing.name', linkAction: 'status' },
];

/**
 * Maps Assistant's built-in intents to the app's links, with the spoken name as `server`.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withAssistantActions(config) {
  const capabilities = CAPABILITIES.map(
    ({ intent, parameter, linkAction }) => `  <capability android:name="actions.intent.${intent}">
    <intent android:action="android.intent.action.VIEW">
      <url-template android:value="${config.scheme}://${linkAction}{?server}" />
      <parameter android:name="${parameter}" android:key="server" />
    </intent>
  </capability>`,
  );
  config = withAndroidXmlResource(config, {
    name: 'shortcuts',
    xml: `<shortcuts xmlns:android="http://schemas.android.com/apk/res/android">\n${capabilities.join('\n')}\n</shortcuts>`,
  });
  return withAndroidManifest(config, (mod) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults);
    const metaData = {
      'android:name': 'android.app.shortcuts',
      'android:resource': '@xml/shortcuts',
    };
    Object.assign(activity, { 'meta-data': [{ $: metaData }] });
    return mod;
  });
};
