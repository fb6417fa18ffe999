import type { KeyAdapters } from '../../types/keyAdapters';
import { deviceBiometrics } from './deviceBiometrics';
import { setAppSwitcherPrivacy } from './setAppSwitcherPrivacy';

export function createKeyAdapters(): KeyAdapters {
  return { biometrics: deviceBiometrics, setAppSwitcherPrivacy };
}
