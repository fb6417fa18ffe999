import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useStore } from 'zustand';

import { useSetting } from '../../hooks/useRecord';
import { useRuntime } from '../../hooks/useRuntime';
import { KeyDerivationHost } from '../keys/KeyDerivationHost';
import { AppLockScreen } from './AppLockScreen';

/**
 * Mounts `children` at the first unlock, so a launch link waits for it. A later lock only hides
 * them, so terminals and typed text survive.
 */
export function AppLockGate({ children }: { children: ReactNode }) {
  const { appLock, device } = useRuntime();
  const isLocked = useStore(appLock.store, (state) => state.isLocked);
  const isForeground = useStore(device, (state) => state.isForeground);
  const isLockEnabled = useSetting('appLock');
  const [hasUnlocked, setHasUnlocked] = useState(!isLocked);
  if (!isLocked && !hasUnlocked) setHasUnlocked(true);
  // Hidden in the background too, or a delayed lock would show content for a frame on return.
  const isHidden = isLocked || (isLockEnabled && !isForeground);

  return (
    <>
      <View
        collapsable={false}
        aria-hidden={isHidden}
        style={[styles.content, isHidden && styles.hidden]}
      >
        <Portal.Host>
          {hasUnlocked && children}
          <KeyDerivationHost />
        </Portal.Host>
      </View>
      {isLocked && (
        <View aria-modal style={StyleSheet.absoluteFill}>
          <AppLockScreen />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  // With `display: 'none'` React Native would destroy the native views, and each terminal with them.
  hidden: { opacity: 0, pointerEvents: 'none' },
});
