import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import type { DeviceEvents } from '../types/adapters';

export function createDeviceEvents(): DeviceEvents {
  // By default NetInfo polls a Google address to test reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    onNetworkChange(listener) {
      // NetInfo also reports changes of signal strength, which are not changes of network.
      let previousNetwork: string | undefined;
      return NetInfo.addEventListener(({ type, isConnected }) => {
        const network = `${type} ${isConnected}`;
        if (network !== previousNetwork) listener(isConnected !== false);
        previousNetwork = network;
      });
    },
    onForegroundChange(listener) {
      // iOS is 'inactive' behind a system prompt, which still counts as the foreground.
      const subscription = AppState.addEventListener('change', (state) => {
        if (state !== 'inactive') listener(state === 'active');
      });
      return () => subscription.remove();
    },
  };
}
