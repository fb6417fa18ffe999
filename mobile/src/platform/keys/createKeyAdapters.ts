import type { KeyAdapters } from '../../types/keyAdapters';
import { createTextFileExchange } from './createTextFileExchange';
import { deviceBiometrics } from '../appLock/deviceBiometrics';
import { privateKeyFiles } from './privateKeyFiles';
import { setAppSwitcherPrivacy } from '../appLock/setAppSwitcherPrivacy';
import { sshKeyCodec } from './sshKeyCodec';

export function createKeyAdapters(): KeyAdapters {
  return {
    keyCodec: sshKeyCodec,
    biometrics: deviceBiometrics,
    keyFiles: privateKeyFiles,
    textFiles: createTextFileExchange(),
    setAppSwitcherPrivacy,
  };
}
