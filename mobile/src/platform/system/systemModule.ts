import { requireOptionalNativeModule, type NativeModule } from 'expo';

import type { Unsubscribe } from '../../types/subscription';
import type { BackgroundActivity, KeyBinding, WindowEvent } from '../../types/systemAdapters';

type SystemEvents = {
  onShortcut(event: { shortcutId: string; windowId: string }): void;
  onKeyboardChange(event: { isAttached: boolean }): void;
  onWindowEvent(event: WindowEvent): void;
  /** Android only. */
  onDisconnectRequest(): void;
  /** Android only. */
  onAppClose(): void;
};

/** Implemented in modules/system. */
export interface SystemModule extends Pick<
  InstanceType<typeof NativeModule<SystemEvents>>,
  'addListener'
> {
  isKeyboardAttached(): boolean;
  setKeyBindings(bindings: KeyBinding[]): Promise<void>;
  openWindow(): Promise<void>;
  setWindowPrivacy(isEnabled: boolean): Promise<void>;
  takeLaunchLink(): Promise<string | null>;
  /** Android only. */
  showSoftKeyboard(): Promise<void>;
  /** iOS only. */
  excludeFromBackup(directoryUri: string): Promise<void>;
  startBackgroundActivity(activity: BackgroundActivity): Promise<void>;
  stopBackgroundActivity(): Promise<void>;
}

export function findSystemModule(): SystemModule | null {
  return requireOptionalNativeModule<SystemModule>('SystemModule');
}

export function subscribeToSystemEvent<Name extends keyof SystemEvents>(
  systemModule: SystemModule | null,
  name: Name,
  listener: SystemEvents[Name],
): Unsubscribe {
  const subscription = systemModule?.addListener(name, listener);
  return () => subscription?.remove();
}
