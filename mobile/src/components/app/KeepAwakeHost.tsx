import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useId } from 'react';

import { useSessionStore, useSetting } from '../../hooks/useStores';

/** Keeps the screen on as the keep-awake setting asks. */
export function KeepAwakeHost() {
  const tag = useId();
  const mode = useSetting('keepAwake');
  const hasConnection = useSessionStore(
    ({ connectedProfileIds }) => connectedProfileIds.length > 0,
  );
  const isAwake = mode === 'always' || (mode === 'connected' && hasConnection);

  useEffect(() => {
    if (!isAwake) return;
    // Both calls reject on Android while the app has no activity.
    activateKeepAwakeAsync(tag).catch(() => {});
    return () => void deactivateKeepAwake(tag).catch(() => {});
  }, [isAwake, tag]);
  return null;
}
