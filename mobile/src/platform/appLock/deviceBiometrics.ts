import * as LocalAuthentication from 'expo-local-authentication';

import type { BiometricKind, Biometrics } from '../../types/keyAdapters';

const { AuthenticationType, SecurityLevel } = LocalAuthentication;

export const deviceBiometrics: Biometrics = {
  async getKinds() {
    if (!(await LocalAuthentication.isEnrolledAsync())) return [];
    const types = await LocalAuthentication.supportedAuthenticationTypesAsync();
    const kinds: BiometricKind[] = [];
    if (types.includes(AuthenticationType.FINGERPRINT)) kinds.push('fingerprint');
    if (types.includes(AuthenticationType.FACIAL_RECOGNITION)) kinds.push('face');
    return kinds;
  },
  async hasScreenLock() {
    return (await LocalAuthentication.getEnrolledLevelAsync()) !== SecurityLevel.NONE;
  },
  async authenticate(promptMessage) {
    const options = { promptMessage, disableDeviceFallback: false };
    return (await LocalAuthentication.authenticateAsync(options)).success;
  },
};
