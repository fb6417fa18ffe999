import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { WindowWidthContext } from '../../hooks/useBreakpoint';
import { useSetting } from '../../hooks/useStores';
import { THEMES } from '../../theme/themes';
import { ThemeContext } from '../../theme/useTheme';

/** The root view of a window or an external display: its theme, insets and measured width. */
export function AppRoot({ onTouch, children }: { onTouch?(): void; children: ReactNode }) {
  const theme = THEMES[useSetting('theme')];
  const [width, setWidth] = useState<number | null>(null);
  return (
    <SafeAreaProvider>
      <ThemeContext value={theme}>
        <GestureHandlerRootView
          onTouchStart={onTouch}
          onLayout={({ nativeEvent: { layout } }) => setWidth(layout.width || null)}
          style={[styles.root, { backgroundColor: theme.colors.background }]}
        >
          <WindowWidthContext value={width}>{children}</WindowWidthContext>
        </GestureHandlerRootView>
      </ThemeContext>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
