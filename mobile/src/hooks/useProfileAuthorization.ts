import { useCallback } from 'react';

import type { ServerProfile } from '../types/profile';
import { useRuntime } from './useRuntime';

/** Returns a function that resolves true once the user may change or copy `profile`. */
export function useProfileAuthorization(): (profile: ServerProfile) => Promise<boolean> {
  const { appLock, notices } = useRuntime();
  return useCallback(
    async ({ name, requireBiometric }) => {
      if (!requireBiometric) return true;
      return appLock.verifyOwner(`Change ${name}`).catch((error: unknown) => {
        notices.showError(error);
        return false;
      });
    },
    [appLock, notices],
  );
}
