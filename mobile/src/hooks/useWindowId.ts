import { createContext, useContext } from 'react';

export const MAIN_WINDOW_ID = 'main';

export const WindowIdContext = createContext(MAIN_WINDOW_ID);

/** Windows share one runtime, so per-window state is keyed by this id. */
export function useWindowId(): string {
  return useContext(WindowIdContext);
}
