import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

import { useIsContentHidden } from '../../hooks/useIsContentHidden';
import { useAppLockStore } from '../../hooks/useStores';
import { useIsActiveWindow } from '../../hooks/useWindowState';
import { KeyDerivationHost } from '../keys/KeyDerivationHost';
import { AppLockScreen } from './AppLockScreen';

/**
 * Mounts `children` at the first unlock, so a launch link waits for it. A later lock only hides
 * them, so terminals and typed text survive.
 */
export function AppLockGate({ children }: { children: ReactNode }) {
  const isLocked = useAppLockStore((state) => state.isLocked);
  const isHidden = useIsContentHidden();
  const isActiveWindow = useIsActiveWindow();
  const [hasUnlocked, setHasUnlocked] = useState(!isLocked);
  if (!isLocked && !hasUnlocked) setHasUnlocked(true);

  return (
    <>
      <View
        collapsable={false}
        aria-hidden={isHidden}
        style={[styles.content, isHidden && styles.hidden]}
      >
        <Portal.Host>
          {hasUnlocked && children}
          {isActiveWindow && <KeyDerivationHost />}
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
