import { useState } from 'react';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useBiometricLabel } from '../../hooks/useBiometricLabel';
import { useRuntime } from '../../hooks/useRuntime';
import { useKeyStore, useSetting, useTrustedHostStore } from '../../hooks/useStores';
import { formatDuration } from '../../services/formatValues';
import type { AppSettings } from '../../types/settings';
import { ListRow, SwitchRow } from '../ui/ListRow';
import { ListSection } from '../ui/ListSection';
import { MenuSheet } from '../ui/MenuSheet';

const LOCK_DELAYS_SECONDS = [0, 60, 300, 900, 3600];

function formatLockDelay(seconds: number): string {
  return seconds === 0 ? 'At once' : `After ${formatDuration(seconds)}`;
}

export function SecuritySettings() {
  const navigation = useAppNavigation();
  const { appLock, settings, notices } = useRuntime();
  const isLockEnabled = useSetting('appLock');
  const lockDelaySeconds = useSetting('appLockDelaySeconds');
  const keyCount = useKeyStore().length;
  const trustedHostCount = useTrustedHostStore().length;
  const biometricLabel = useBiometricLabel();
  const [isChoosingDelay, setIsChoosingDelay] = useState(false);

  /** Turning the lock on prompts too, which proves that it can be opened. */
  async function changeLock(changes: Partial<AppSettings>) {
    try {
      if (await appLock.verifyOwner('Change the app lock')) await settings.updateSettings(changes);
    } catch (error) {
      notices.showError(error);
    }
  }

  return (
    <>
      <ListSection title="Security">
        <SwitchRow
          icon="lock"
          title="App lock"
          subtitle={`Ask for ${biometricLabel} to open the app`}
          value={isLockEnabled}
          onChange={(value) => changeLock({ appLock: value })}
        />
        {isLockEnabled && (
          <ListRow
            icon="clock"
            title="Lock on leaving"
            value={formatLockDelay(lockDelaySeconds)}
            onPress={() => setIsChoosingDelay(true)}
          />
        )}
        <ListRow
          icon="key"
          title="Keys"
          value={String(keyCount)}
          onPress={() => navigation.navigate('Keys')}
        />
        <ListRow
          icon="shield"
          title="Trusted hosts"
          value={String(trustedHostCount)}
          onPress={() => navigation.navigate('TrustedHosts')}
        />
      </ListSection>
      {isChoosingDelay && (
        <MenuSheet
          title="Lock on leaving the app"
          onDismiss={() => setIsChoosingDelay(false)}
          items={LOCK_DELAYS_SECONDS.map((seconds) => ({
            label: formatLockDelay(seconds),
            isSelected: seconds === lockDelaySeconds,
            onPress: () => changeLock({ appLockDelaySeconds: seconds }),
          }))}
        />
      )}
    </>
  );
}
