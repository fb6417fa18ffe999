import { useEffect, useRef, useState } from 'react';

import { describeError } from '../services/describeError';
import { installPublicKey, type InstallStep } from '../services/keys/installPublicKey';
import { getErrorCode } from '../types/errors';
import type { ServerProfile } from '../types/profile';
import type { SshKey } from '../types/sshKey';
import { playHaptic } from './playHaptic';
import { useRuntime } from './useRuntime';

export type Installation = { profile: ServerProfile } & (
  { status: InstallStep } | { status: 'failed'; message: string }
);

/** Installs `key` on a server, then offers to switch that server's profile to it. */
export function useKeyInstallation(key: SshKey, onInstalled?: () => void) {
  const { keys, sessions, profiles, prompts, notices } = useRuntime();
  const [installation, setInstallation] = useState<Installation | null>(null);
  const abortControllerRef = useRef<AbortController>(null);
  useEffect(() => () => abortControllerRef.current?.abort(), []);

  /** A protected profile has just prompted for the verifying connection, so this does not. */
  async function offerSwitch(profile: ServerProfile) {
    if (profile.authType === 'key' && profile.keyId === key.id) {
      notices.showNotice({ text: `${key.name} signs in to ${profile.name}`, tone: 'success' });
      return;
    }
    const isConfirmed = await prompts.requestConfirmation({
      title: `Installed on ${profile.name}`,
      message: `${key.name} signed in successfully. Use it for this server from now on?`,
      confirmLabel: 'Use this key',
      cancelLabel: 'Not now',
    });
    if (isConfirmed) await profiles.updateProfile(profile.id, { authType: 'key', keyId: key.id });
  }

  async function startInstallation(profile: ServerProfile) {
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    const updateInstallation = (next: Installation | null) => {
      if (!signal.aborted) setInstallation(next);
    };
    try {
      await installPublicKey(sessions.connectionDependencies, profile, key, {
        connection: sessions.getServices(profile.id)?.session?.store.getState().connection ?? null,
        isProfileKeyAvailable: await keys.isKeyAvailable(profile.keyId),
        signal,
        onStep: (status) => updateInstallation({ profile, status }),
      });
      updateInstallation(null);
      playHaptic('success');
      await offerSwitch(profile);
      onInstalled?.();
    } catch (error) {
      const { message } = describeError(error, { feature: 'keys', profileId: profile.id });
      updateInstallation(
        getErrorCode(error) === 'cancelled' ? null : { profile, status: 'failed', message },
      );
    }
  }

  function dismissInstallation() {
    abortControllerRef.current?.abort();
    setInstallation(null);
  }

  return { installation, startInstallation, dismissInstallation };
}
