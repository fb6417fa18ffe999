import type { LocalNotifications } from './notifications';
import type { Unsubscribe } from './subscription';

/** Held with a shortcut's key: Command on Apple keyboards, Ctrl and Shift elsewhere. */
export type ShortcutModifier = 'command' | 'ctrlShift';

export interface KeyBinding {
  shortcutId: string;
  title: string;
  /** The unshifted character, in lower case. `\r` is Enter. */
  key: string;
}

export interface HardwareKeyboard {
  modifier: ShortcutModifier;
  /** The keys that the system reports while no terminal page handles them. */
  setKeyBindings(bindings: KeyBinding[]): void;
  onShortcut(listener: (event: { shortcutId: string; windowId: string }) => void): Unsubscribe;
  /** Also reports the current state. */
  onAttachmentChange(listener: (isAttached: boolean) => void): Unsubscribe;
}

export interface WindowEvent {
  windowId: string;
  /** `closed` is final. A window that the system only unloads is not reported. */
  type: 'focused' | 'closed';
}

export interface WindowManager {
  canOpenWindow: boolean;
  openWindow(): Promise<void>;
  /** Hides every window's content from the app switcher. */
  setWindowPrivacy(isEnabled: boolean): void;
  onWindowEvent(listener: (event: WindowEvent) => void): Unsubscribe;
}

/** Widgets, launcher shortcuts, voice actions and other apps all reach the app as URLs. */
export interface AppLinks {
  /** The URL that opened the newest window. It is returned only once. */
  takeLaunchLink(): Promise<string | null>;
  onLink(listener: (url: string) => void): Unsubscribe;
}

export interface StatusMetric {
  label: string;
  text: string;
  /** From 0 to 1. */
  fraction: number;
}

/** It contains no null, because iOS stores it as a property list. */
export interface ServerStatus {
  id: string;
  name: string;
  connectUrl: string;
  statusUrl: string;
  /** Absent until the server has been read. */
  reading?: {
    updatedAt: number;
    /** CPU, memory and, if the server has any, the mean of its GPUs. */
    figures: StatusMetric[];
    gpus: StatusMetric[];
    /** Such as "2 of 8 GPUs free". Empty without GPUs. */
    gpuSummary: string;
    spokenSummary: string;
  };
}

/** Everything that leaves the app's sandbox for widgets and voice actions. */
export interface StatusSnapshot {
  /** The most recently read server is first. */
  servers: ServerStatus[];
}

export interface BackgroundActivity {
  title: string;
  text: string;
}

export interface BackgroundService {
  /** Keeps the app running for as long as the platform allows. Null ends that. */
  setActivity(activity: BackgroundActivity | null): Promise<void>;
  onDisconnectRequest(listener: () => void): Unsubscribe;
  /** The user removed the last window from Android's Recents, and the service runs on. */
  onAppClose(listener: () => void): Unsubscribe;
}

interface SoftKeyboard {
  onVisibilityChange(listener: (isVisible: boolean) => void): Unsubscribe;
  /** Opens the keyboard for the focused view. Android only. */
  show(): void;
}

export interface SystemAdapters {
  hardwareKeyboard: HardwareKeyboard;
  softKeyboard: SoftKeyboard;
  windowManager: WindowManager;
  appLinks: AppLinks;
  backgroundService: BackgroundService;
  localNotifications: LocalNotifications;
  /** Never rejects: widgets and voice actions are optional. */
  publishStatus(snapshot: StatusSnapshot): Promise<void>;
}
