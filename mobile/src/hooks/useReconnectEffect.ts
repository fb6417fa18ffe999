import { useEffect, useEffectEvent } from 'react';

import { useSessionServices } from './useSession';

/** Calls `onReconnect` each time the server's session becomes connected after this has mounted. */
export function useReconnectEffect(profileId: string, onReconnect: () => void): void {
  const store = useSessionServices(profileId)?.session.store;
  const handleReconnect = useEffectEvent(onReconnect);
  useEffect(
    () =>
      store?.subscribe(({ status }, previous) => {
        if (status === 'connected' && previous.status !== 'connected') handleReconnect();
      }),
    [store],
  );
}
