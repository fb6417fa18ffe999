export type BiometricKind = 'face' | 'fingerprint';

export interface Biometrics {
  /** The kinds that the device can use now. Empty when it has only a passcode. */
  getKinds(): Promise<BiometricKind[]>;
  /** False when the device has neither a passcode nor enrolled biometrics. */
  hasScreenLock(): Promise<boolean>;
  /** Shows the system prompt, with the device passcode as fallback. */
  authenticate(reason: string): Promise<boolean>;
}

export interface KeyAdapters {
  biometrics: Biometrics;
  setAppSwitcherPrivacy(isEnabled: boolean): Promise<void>;
}
