import { createContext, useContext, useSyncExternalStore } from 'react';
import type { StoreApi } from 'zustand';

/** False inside a screen or a tool that is mounted but covered. */
export const VisibilityContext = createContext(true);

const subscribeToNothing = () => () => {};

/** Follows `store` only while the screen is visible, and catches up when it returns. */
export function useVisibleState<State, Selection = State>(
  store: StoreApi<State>,
  selector = (state: State) => state as unknown as Selection,
): Selection {
  const isVisible = useContext(VisibilityContext);
  return useSyncExternalStore(isVisible ? store.subscribe : subscribeToNothing, () =>
    selector(store.getState()),
  );
}
