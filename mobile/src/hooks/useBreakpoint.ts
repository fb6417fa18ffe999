import { createContext, useContext } from 'react';
import { useWindowDimensions } from 'react-native';

export type Breakpoint = 'compact' | 'medium' | 'expanded';

/** The measured width of the window's root view, or null before its first layout. */
export const WindowWidthContext = createContext<number | null>(null);

/** `useWindowDimensions` reports one size for the whole app, whichever window asks. */
export function useWindowWidth(): number {
  const { width } = useWindowDimensions();
  return useContext(WindowWidthContext) ?? width;
}

export function useBreakpoint(): Breakpoint {
  const width = useWindowWidth();
  if (width < 400) return 'compact';
  return width < 700 ? 'medium' : 'expanded';
}
