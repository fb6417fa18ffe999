import type {
  DeviceEvents,
  KeyValueStorage,
  PlatformAdapters,
} from '../../mobile/src/types/adapters';
import type { BridgeServices } from '../bridge/bridgeServices';
import type { PreviewParameters } from '../previewParameters';
import { createFileStandIns } from './createFileStandIns';
import { createKeyStandIns } from './createKeyStandIns';
import { createForwardStandIns } from './createForwardStandIns';
import { createSyncStandIns } from './createSyncStandIns';
import { createSystemStandIns } from './createSystemStandIns';
import { IframeHtmlView } from './IframeHtmlView';
import { subscribeToStandInEvent } from './standInEvents';

/** Survives a reload of the tab, and nothing else. */
function createTabStorage(keyPrefix: string): KeyValueStorage {
  return {
    getAllKeys: async () =>
      Object.keys(sessionStorage)
        .filter((key) => key.startsWith(keyPrefix))
        .map((key) => key.slice(keyPrefix.length)),
    getItem: async (key) => sessionStorage.getItem(keyPrefix + key),
    setItem: async (key, value) => sessionStorage.setItem(keyPrefix + key, value),
    removeItem: async (key) => sessionStorage.removeItem(keyPrefix + key),
  };
}

/** Dispatch `new CustomEvent('stand-in:network', { detail: false })` on `window` to go offline. */
const deviceEvents: DeviceEvents = {
  onNetworkChange: (listener) => subscribeToStandInEvent('network', listener),
  onForegroundChange: (listener) => subscribeToStandInEvent('foreground', listener),
};

export function createStandIns(
  services: BridgeServices,
  parameters: PreviewParameters,
): PlatformAdapters {
  const installationId = parameters.bridgeUrl + location.search;
  return {
    ...createKeyStandIns(services),
    ...createFileStandIns(),
    ...createSyncStandIns(parameters.syncUrl),
    ...createSystemStandIns(),
    ...createForwardStandIns(services),
    sshTransport: services.sshTransport,
    storage: createTabStorage(`${installationId} storage `),
    keychain: createTabStorage(`${installationId} keychain `),
    deviceEvents,
    getHourCycle: () =>
      new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions().hour12 ? 12 : 24,
    HtmlView: IframeHtmlView,
  };
}
