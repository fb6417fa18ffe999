import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';

import { useServerWeb } from './useWebServices';

const emptyStore = createStore(() => ({ unacknowledgedPorts: [] as number[] }));

/** The badge of the Web tab. */
export function useNewPortCount(profileId: string): number {
  const store = useServerWeb(profileId)?.discovery.store ?? emptyStore;
  return useStore(store, ({ unacknowledgedPorts }) => unacknowledgedPorts.length);
}
