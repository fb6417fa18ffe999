import { useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet, View } from 'react-native';

import { AppRoot } from './components/app/AppRoot';
import { LibraryProviders } from './components/app/LibraryProviders';
import { useIsContentHidden } from './hooks/useIsContentHidden';
import { RuntimeContext, useRuntime } from './hooks/useRuntime';
import { useRecordStore, useWindowStore } from './hooks/useStores';
import { WindowIdContext } from './hooks/useWindowId';
import { ExternalDisplayScreen } from './screens/ExternalDisplayScreen';
import { getAppRuntime } from './store/appRuntime';
import type { PlatformAdapters } from './types/adapters';

function ActiveWindowContent() {
  const { windows } = useRuntime();
  const windowId = useWindowStore(({ windowIds }) => windowIds.at(-1));
  const isReady = useRecordStore(({ status }) => status === 'ready');
  const isHidden = useIsContentHidden();

  useEffect(() => {
    windows.store.setState({ hasExternalDisplay: true });
    return () => windows.store.setState({ hasExternalDisplay: false });
  }, [windows]);

  if (isHidden || !isReady || windowId === undefined) return <View style={styles.blank} />;
  return (
    <WindowIdContext value={windowId}>
      <LibraryProviders>
        <ExternalDisplayScreen />
      </LibraryProviders>
    </WindowIdContext>
  );
}

/** Mounted while an external display is connected. It follows the active window. */
export function ExternalDisplayApp({ adapters }: { adapters: PlatformAdapters }) {
  return (
    <RuntimeContext value={getAppRuntime(adapters)}>
      <AppRoot>
        {/* After a failure here, the terminal returns to the device. */}
        <ErrorBoundary fallback={<View style={styles.blank} />}>
          <ActiveWindowContent />
        </ErrorBoundary>
      </AppRoot>
    </RuntimeContext>
  );
}

const styles = StyleSheet.create({
  blank: { flex: 1, backgroundColor: 'black' },
});
