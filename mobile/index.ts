// Must be the first import: ssh2 reads Buffer and crypto while it loads.
import './src/platform/installPolyfills';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './src/App';
import { createPlatformAdapters } from './src/platform/createPlatformAdapters';

const adapters = createPlatformAdapters();

registerRootComponent(function PhoneApp() {
  return createElement(App, { adapters });
});
