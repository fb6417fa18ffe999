// Must be the first import: ssh2 reads Buffer and crypto while it loads.
import './src/platform/installPolyfills';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { AppRegistry } from 'react-native';

import { App } from './src/App';
import { ExternalDisplayApp } from './src/ExternalDisplayApp';
import { createPlatformAdapters } from './src/platform/createPlatformAdapters';

const adapters = createPlatformAdapters();

// modules/system starts one of these for each window and each external display.
registerRootComponent(function AppWindow({ windowId }: { windowId?: string }) {
  return createElement(App, { adapters, windowId });
});
AppRegistry.registerComponent(
  'externalDisplay',
  () =>
    function ExternalDisplay() {
      return createElement(ExternalDisplayApp, { adapters });
    },
);
