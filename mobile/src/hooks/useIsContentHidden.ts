import { useAppLockStore, useDeviceStore, useSetting } from './useStores';

/** Also true in the background, or a delayed lock would show content for a frame on return. */
export function useIsContentHidden(): boolean {
  const isLocked = useAppLockStore((state) => state.isLocked);
  const isForeground = useDeviceStore((state) => state.isForeground);
  const isLockEnabled = useSetting('appLock');
  return isLocked || (isLockEnabled && !isForeground);
}
