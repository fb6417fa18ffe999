import { createStore } from 'zustand/vanilla';

import type { Biometrics } from '../../types/keyAdapters';
import type { AppSettings } from '../../types/settings';

/** A system picker that stays open for longer than this no longer holds off the lock. */
const SYSTEM_UI_TIMEOUT_MS = 120_000;

interface AppLockState {
  isLocked: boolean;
  /** True from launch or a return to the foreground until the system prompt has been shown. */
  isPromptDue: boolean;
}

interface BackgroundPeriod {
  startedAt: number;
  lockDelayMs: number;
  isCausedBySystemUi: boolean;
}

export class AppLock {
  /** Locked until the settings have been read. */
  readonly store = createStore<AppLockState>(() => ({ isLocked: true, isPromptDue: true }));
  private systemUiCount = 0;
  private isUnlocking = false;
  private backgroundPeriod: BackgroundPeriod | null = null;

  constructor(
    private readonly biometrics: Biometrics,
    private readonly getSettings: () => AppSettings,
  ) {}

  /** Runs an action that opens a system picker or prompt, which backgrounds the app on Android. */
  readonly runWithoutLocking = async <Result>(action: () => Promise<Result>): Promise<Result> => {
    this.systemUiCount += 1;
    try {
      return await action();
    } finally {
      this.systemUiCount -= 1;
    }
  };

  /**
   * Resolves true when the device owner confirms. A device without a screen lock has no owner to
   * ask, and refusing there would lock the user out of their own data.
   */
  async verifyOwner(reason: string): Promise<boolean> {
    if (!(await this.biometrics.hasScreenLock())) return true;
    return this.runWithoutLocking(() => this.biometrics.authenticate(reason));
  }

  /** Does nothing while its prompt is open, which every window asks for at once. */
  async unlockApp(): Promise<void> {
    if (this.isUnlocking) return;
    this.isUnlocking = true;
    this.store.setState({ isPromptDue: false });
    try {
      if (await this.verifyOwner('Unlock Tensorside')) this.store.setState({ isLocked: false });
    } finally {
      this.isUnlocking = false;
    }
  }

  handleSettingsLoaded(): void {
    if (!this.getSettings().appLock) this.store.setState({ isLocked: false, isPromptDue: false });
  }

  handleBackground(): void {
    const { appLock, appLockDelaySeconds } = this.getSettings();
    if (!appLock) return;
    const isCausedBySystemUi = this.systemUiCount > 0;
    const lockDelayMs = Math.max(
      appLockDelaySeconds * 1000,
      isCausedBySystemUi ? SYSTEM_UI_TIMEOUT_MS : 0,
    );
    this.backgroundPeriod = { startedAt: Date.now(), lockDelayMs, isCausedBySystemUi };
    if (lockDelayMs === 0) this.store.setState({ isLocked: true, isPromptDue: false });
  }

  handleForeground(): void {
    const period = this.backgroundPeriod;
    this.backgroundPeriod = null;
    if (!period) return;
    const elapsedMs = Date.now() - period.startedAt;
    // A negative value means that the clock was set back.
    const isExpired = elapsedMs < 0 || elapsedMs >= period.lockDelayMs;
    // A return from the cancelled passcode screen must not open that screen again.
    const isStillLocked = this.store.getState().isLocked && !period.isCausedBySystemUi;
    if (isExpired || isStillLocked) this.store.setState({ isLocked: true, isPromptDue: true });
  }
}
