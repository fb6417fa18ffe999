import { createContext, useContext, useSyncExternalStore } from 'react';
import type { StoreApi } from 'zustand';

/** False inside a screen or a tool that is mounted but covered. */
export const VisibilityContext = createContext(true);

const subscribeToNothing = () => () => {};

/** Follows `store` only while the screen is visible, and catches up when it returns. */
export function useVisibleState<State>(store: StoreApi<State>): State {
  const isVisible = useContext(VisibilityContext);
  return useSyncExternalStore(isVisible ? store.subscribe : subscribeToNothing, store.getState);
}
