import { useEffect, useState } from 'react';

import { hasSavedPassword } from '../services/profiles/savedPasswords';
import type { ServerProfile } from '../types/profile';
import { useRuntime } from './useRuntime';
import { useIsConnected } from './useSession';
import { useKeyStore, useProfileStore } from './useStores';

// Both hooks report false until the keychain has answered, and when it cannot be read.

/** True when this device does not hold the private half of the key. */
export function useIsKeyMissing(keyId: string | null): boolean {
  const { keys } = useRuntime();
  const key = useKeyStore().find(({ id }) => id === keyId);
  const [isSecretMissing, setIsSecretMissing] = useState(false);
  useEffect(() => {
    if (!key) return;
    keys.isKeyAvailable(key.id).then(
      (isAvailable) => setIsSecretMissing(!isAvailable),
      () => {},
    );
  }, [keys, key]);
  return !key || isSecretMissing;
}

/** True when this device holds no password for the profile's current address. */
export function useIsPasswordMissing(profile: ServerProfile | undefined): boolean {
  const { passwords } = useRuntime();
  const profiles = useProfileStore();
  // The sign-in prompt can save a password.
  const isConnected = useIsConnected(profile?.id ?? '');
  const [isMissing, setIsMissing] = useState(false);
  useEffect(() => {
    if (!profile) return;
    hasSavedPassword(passwords, profile, profiles).then(
      (isSaved) => setIsMissing(!isSaved),
      () => {},
    );
  }, [passwords, profile, profiles, isConnected]);
  return !profile || isMissing;
}
