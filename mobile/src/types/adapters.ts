import type { ComponentType } from 'react';

import type { FileAdapters } from './files';
import type { HourCycle } from './hourCycle';
import type { HtmlViewProps } from './htmlView';
import type { KeyAdapters } from './keyAdapters';
import type { SshTransport } from './ssh';
import type { Unsubscribe } from './subscription';
import type { SyncAdapters } from './sync';
import type { SystemAdapters } from './systemAdapters';
import type { ForwardAdapters } from './forwardAdapters';

/** Keys may contain only letters, digits, `.`, `-` and `_`. */
export interface Keychain {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface KeyValueStorage extends Keychain {
  getAllKeys(): Promise<readonly string[]>;
}

export interface DeviceEvents {
  /** Reports each change of connectivity or of network interface. */
  onNetworkChange(listener: (isOnline: boolean) => void): Unsubscribe;
  onForegroundChange(listener: (isForeground: boolean) => void): Unsubscribe;
}

/** Everything that differs between the phone and the dev entry point. */
export interface PlatformAdapters
  extends KeyAdapters, ForwardAdapters, SystemAdapters, SyncAdapters, FileAdapters {
  sshTransport: SshTransport;
  storage: KeyValueStorage;
  keychain: Keychain;
  deviceEvents: DeviceEvents;
  getHourCycle(): HourCycle;
  HtmlView: ComponentType<HtmlViewProps>;
}
