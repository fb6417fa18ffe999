import { useWindowDimensions } from 'react-native';

import { useKeyboardStore } from './useStores';

// Every phone in landscape is lower than this, and every tablet is higher.
const MIN_REGULAR_HEIGHT = 500;

export function useIsLandscapePhone(): boolean {
  return useWindowDimensions().height < MIN_REGULAR_HEIGHT;
}

export function useIsSoftKeyboardVisible(): boolean {
  return useKeyboardStore((state) => state.isSoftKeyboardVisible);
}

/** True when the terminal needs the height of its bars: under a keyboard, or in landscape. */
export function useIsHeightCompact(): boolean {
  const isLandscapePhone = useIsLandscapePhone();
  return useIsSoftKeyboardVisible() || isLandscapePhone;
}
