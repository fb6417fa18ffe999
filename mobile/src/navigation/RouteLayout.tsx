import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { NoticeSlot } from '../components/prompts/NoticeSlot';
import { useIsSoftKeyboardVisible } from '../hooks/useIsHeightCompact';
import { VisibilityContext } from '../hooks/useVisibleState';

/** Wraps every screen. Notices get room under it, unless the keyboard would cover them there. */
export function RouteLayout({ children }: { children: ReactNode }) {
  const isFocused = useIsFocused();
  const isKeyboardVisible = useIsSoftKeyboardVisible();
  const { bottom } = useSafeAreaInsets();
  return (
    <VisibilityContext value={isFocused}>
      <View style={styles.screen}>{children}</View>
      {isFocused && !isKeyboardVisible && <NoticeSlot kind="screen" bottomInset={bottom} />}
    </VisibilityContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
