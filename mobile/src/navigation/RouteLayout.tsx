import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { NoticeSlot } from '../components/prompts/NoticeSlot';
import { VisibilityContext } from '../hooks/useVisibleState';

/** Wraps every screen. Notices get room under it, above the keyboard. */
export function RouteLayout({ children }: { children: ReactNode }) {
  const isFocused = useIsFocused();
  const keyboardHeight = useKeyboardState(({ height }) => height);
  const { bottom } = useSafeAreaInsets();
  return (
    <VisibilityContext value={isFocused}>
      <View style={styles.screen}>{children}</View>
      {isFocused && <NoticeSlot kind="screen" bottomInset={Math.max(bottom, keyboardHeight)} />}
    </VisibilityContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
