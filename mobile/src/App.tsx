import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { AlertBannerHost } from './components/alerts/AlertBannerHost';
import { AppErrorBoundary } from './components/app/AppErrorBoundary';
import { AppRoot } from './components/app/AppRoot';
import { KeepAwakeHost } from './components/app/KeepAwakeHost';
import { LibraryProviders } from './components/app/LibraryProviders';
import { ConflictHost } from './components/files/ConflictHost';
import { IncomingShareHost } from './components/files/IncomingShareHost';
import { ShortcutHost } from './components/keyboard/ShortcutHost';
import { AppLockGate } from './components/appLock/AppLockGate';
import { NoticeHost } from './components/prompts/NoticeHost';
import { PromptHost } from './components/prompts/PromptHost';
import { AttentionNotices } from './components/terminal/AttentionNotices';
import { WebServiceNotices } from './components/web/WebServiceNotices';
import { RuntimeContext } from './hooks/useRuntime';
import { useRecordStore } from './hooks/useStores';
import { MAIN_WINDOW_ID, WindowIdContext } from './hooks/useWindowId';
import { useIsActiveWindow } from './hooks/useWindowState';
import { ActiveWindowNavigation } from './navigation/ActiveWindowNavigation';
import { RootNavigator } from './navigation/RootNavigator';
import { StorageErrorScreen } from './screens/StorageErrorScreen';
import { getAppRuntime } from './store/appRuntime';
import { useTheme } from './theme/useTheme';
import type { PlatformAdapters } from './types/adapters';

/** Dialogs and messages belong to the whole app, so only the active window shows them. */
function ActiveWindowHosts() {
  if (!useIsActiveWindow()) return null;
  return (
    <>
      <ActiveWindowNavigation />
      <AlertBannerHost />
      <NoticeHost />
      <WebServiceNotices />
      <AttentionNotices />
      <IncomingShareHost />
      <ConflictHost />
      <PromptHost />
    </>
  );
}

function WindowContent() {
  const storageStatus = useRecordStore((state) => state.status);
  return (
    <>
      <StatusBar style={useTheme().isDark ? 'light' : 'dark'} />
      {storageStatus !== 'loading' && (
        <AppLockGate>
          <AppErrorBoundary>
            <LibraryProviders>
              {storageStatus === 'ready' ? <RootNavigator /> : <StorageErrorScreen />}
              <ShortcutHost />
              <KeepAwakeHost />
              <ActiveWindowHosts />
            </LibraryProviders>
          </AppErrorBoundary>
        </AppLockGate>
      )}
    </>
  );
}

interface AppProps {
  adapters: PlatformAdapters;
  windowId?: string;
}

/** One window. All windows on the same `adapters` share their runtime. */
export function App({ adapters, windowId = MAIN_WINDOW_ID }: AppProps) {
  const runtime = getAppRuntime(adapters);
  useEffect(() => runtime.windows.mountWindow(windowId), [runtime, windowId]);
  return (
    <RuntimeContext value={runtime}>
      <WindowIdContext value={windowId}>
        <AppRoot onTouch={() => runtime.windows.activateWindow(windowId)}>
          <KeyboardProvider>
            <WindowContent />
          </KeyboardProvider>
        </AppRoot>
      </WindowIdContext>
    </RuntimeContext>
  );
}
