import { useStore } from 'zustand';

import { useSetting } from './useRecord';
import { useRuntime } from './useRuntime';

/** Also true in the background, or a delayed lock would show content for a frame on return. */
export function useIsContentHidden(): boolean {
  const { appLock, device } = useRuntime();
  const isLocked = useStore(appLock.store, (state) => state.isLocked);
  const isForeground = useStore(device, (state) => state.isForeground);
  const isLockEnabled = useSetting('appLock');
  return isLocked || (isLockEnabled && !isForeground);
}
