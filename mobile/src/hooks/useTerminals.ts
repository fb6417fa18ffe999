import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';

import { useSessionServices } from './useSession';
import { useWindowId } from './useWindowId';

const emptyStore = createStore(() => null);

/** The server's pane that has the focus in this window, with its group. */
export function useFocusedPane(profileId: string) {
  const windowId = useWindowId();
  const terminals = useSessionServices(profileId)?.terminals;
  const group = useStore(terminals?.store ?? emptyStore, (state) => state?.groups[windowId]);
  const pane = useStore(group?.store ?? emptyStore, () => group?.getFocusedPane());
  return group && pane && { group, pane };
}

export function useAttentionCount(profileId: string): number {
  const terminals = useSessionServices(profileId)?.terminals;
  return useStore(terminals?.store ?? emptyStore, (state) => state?.attentionCount ?? 0);
}
