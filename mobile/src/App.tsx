import { NavigationContainer } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useMemo } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { AlertBannerHost } from './components/alerts/AlertBannerHost';
import { AppErrorFallback } from './components/app/AppErrorFallback';
import { KeepAwakeHost } from './components/app/KeepAwakeHost';
import { ConflictHost } from './components/files/ConflictHost';
import { AppLockGate } from './components/lock/AppLockGate';
import { NoticeHost } from './components/prompts/NoticeHost';
import { PromptHost } from './components/prompts/PromptHost';
import { WebServiceNotices } from './components/web/WebServiceNotices';
import { useSetting } from './hooks/useRecord';
import { RuntimeContext, useRuntime } from './hooks/useRuntime';
import { MAIN_WINDOW_ID, WindowIdContext } from './hooks/useWindowId';
import { RootNavigator } from './navigation/RootNavigator';
import { StorageErrorScreen } from './screens/StorageErrorScreen';
import { getAppRuntime } from './store/appRuntime';
import { createNavigationTheme, createPaperTheme } from './theme/libraryThemes';
import { THEMES } from './theme/themes';
import { ThemeContext } from './theme/useTheme';
import type { PlatformAdapters } from './types/adapters';

function ThemedApp() {
  const storageStatus = useStore(useRuntime().records.store, (state) => state.status);
  const theme = THEMES[useSetting('theme')];
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);

  return (
    <ThemeContext value={theme}>
      <GestureHandlerRootView style={[styles.root, { backgroundColor: theme.colors.background }]}>
        <StatusBar style={theme.isDark ? 'light' : 'dark'} />
        {storageStatus !== 'loading' && (
          <AppLockGate>
            <ErrorBoundary FallbackComponent={AppErrorFallback}>
              <NavigationContainer theme={navigationTheme}>
                <PaperProvider theme={paperTheme}>
                  {storageStatus === 'ready' ? <RootNavigator /> : <StorageErrorScreen />}
                  <AlertBannerHost />
                  <NoticeHost />
                  <WebServiceNotices />
                  <KeepAwakeHost />
                  <ConflictHost />
                  <PromptHost />
                </PaperProvider>
              </NavigationContainer>
            </ErrorBoundary>
          </AppLockGate>
        )}
      </GestureHandlerRootView>
    </ThemeContext>
  );
}

interface AppProps {
  adapters: PlatformAdapters;
  windowId?: string;
}

export function App({ adapters, windowId = MAIN_WINDOW_ID }: AppProps) {
  return (
    <RuntimeContext value={getAppRuntime(adapters)}>
      <WindowIdContext value={windowId}>
        <SafeAreaProvider>
          <KeyboardProvider>
            <ThemedApp />
          </KeyboardProvider>
        </SafeAreaProvider>
      </WindowIdContext>
    </RuntimeContext>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
