import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import type { PageAddress } from '../services/discovery/ServerPages';
import type { ServerWeb } from '../store/session/createServerWeb';
import type { PageRequest } from '../types/webBrowser';

/**
 * Forwards the request's port while mounted. A loaded page keeps its address through a reconnect,
 * and gets a new one only if another app has taken its local port.
 */
export function usePageAddress({ tunnels, pages }: ServerWeb, request: PageRequest) {
  const [result, setResult] = useState<{ address?: PageAddress; error?: unknown }>({});
  const tunnelStore = tunnels.getTunnel(request).store;
  const { status, port, error: tunnelError } = useStore(tunnelStore);
  const address = result.address?.localPort === port ? result.address : undefined;
  const isAddressDue = status === 'running' && !address;

  useEffect(() => tunnels.retainTarget(request), [tunnels, request]);
  useEffect(() => {
    if (!isAddressDue) return;
    let isCurrent = true;
    pages.resolveAddress(request).then(
      (nextAddress) => isCurrent && setResult({ address: nextAddress }),
      (error: unknown) => isCurrent && setResult({ error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [isAddressDue, pages, request]);

  return { address, error: status === 'error' ? tunnelError : result.error };
}
