import PQueue from 'p-queue';
import { createStore } from 'zustand/vanilla';

import { CodedError } from '../../types/errors';
import type { Biometrics } from '../../types/keyAdapters';
import type { AppSettings } from '../../types/settings';

/** A system picker that stays open for longer than this no longer holds off the lock. */
const SYSTEM_UI_TIMEOUT_MS = 120_000;

interface AppLockState {
  isLocked: boolean;
  /** True from launch or a return to the foreground until the system prompt has been shown. */
  isPromptPending: boolean;
}

interface BackgroundPeriod {
  startedAt: number;
  lockDelayMs: number;
  isCausedBySystemUi: boolean;
}

export class AppLock {
  /** Locked until the settings have been read. */
  readonly store = createStore<AppLockState>(() => ({ isLocked: true, isPromptPending: true }));
  private readonly promptQueue = new PQueue({ concurrency: 1 });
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

  /** Resolves true when the device owner confirms. Waits until the app is unlocked. */
  async verifyOwner(reason: string): Promise<boolean> {
    await this.waitUntilUnlocked();
    if (!(await this.biometrics.hasScreenLock())) {
      throw new CodedError('screenLockMissing', 'Device has no passcode or biometrics');
    }
    return this.showSystemPrompt(reason);
  }

  /** Await this before acting on a deep link or a shortcut. */
  waitUntilUnlocked(): Promise<void> {
    if (!this.store.getState().isLocked) return Promise.resolve();
    return new Promise((resolve) => {
      const unsubscribe = this.store.subscribe(({ isLocked }) => {
        if (isLocked) return;
        unsubscribe();
        resolve();
      });
    });
  }

  /** Does nothing while its prompt is open, which every window asks for at once. */
  async unlockApp(): Promise<void> {
    this.store.setState({ isPromptPending: false });
    if (this.isUnlocking) return;
    this.isUnlocking = true;
    try {
      // Only the owner can remove the device's screen lock, and then there is no prompt to show.
      const canPrompt = await this.biometrics.hasScreenLock();
      if (!canPrompt || (await this.showSystemPrompt('Unlock Tensorside'))) {
        this.store.setState({ isLocked: false, isPromptPending: false });
      }
    } finally {
      this.isUnlocking = false;
    }
  }

  handleSettingsLoaded(): void {
    if (!this.getSettings().appLock)
      this.store.setState({ isLocked: false, isPromptPending: false });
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
    if (lockDelayMs === 0) this.store.setState({ isLocked: true, isPromptPending: false });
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
    if (isExpired || isStillLocked) this.store.setState({ isLocked: true, isPromptPending: true });
  }

  /** Prompts run one at a time, because a second one cancels the first. */
  private showSystemPrompt(reason: string): Promise<boolean> {
    return this.promptQueue.add(() =>
      this.runWithoutLocking(() => this.biometrics.authenticate(reason)),
    );
  }
}
