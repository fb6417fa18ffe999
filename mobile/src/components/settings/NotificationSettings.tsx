import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from '../../hooks/useRuntime';
import { useDeviceStore } from '../../hooks/useStores';
import {
  NOTIFICATION_KINDS,
  NOTIFICATION_LABELS,
  type NotificationKind,
} from '../../types/notifications';
import { describeBackgroundLimit } from '../alerts/describeBackgroundLimit';
import type { IconName } from '../ui/Icon';
import { ListRow, SwitchRow } from '../ui/ListRow';
import { ListSection } from '../ui/ListSection';

const KIND_ICONS: Record<NotificationKind, IconName> = {
  alert: 'bell',
  jobEnd: 'flag',
  attention: 'terminal',
  transfer: 'download',
  connectionLoss: 'wifi-off',
};

export function NotificationSettings() {
  const { adapters, appLock, notifications, notices } = useRuntime();
  const { localNotifications } = adapters;
  const disabledKinds = useStore(notifications.disabledKinds);
  const isForeground = useDeviceStore((state) => state.isForeground);
  const [hasPermission, setHasPermission] = useState(true);
  useEffect(() => {
    if (isForeground) localNotifications.hasPermission().then(setHasPermission, notices.showError);
  }, [isForeground, localNotifications, notices]);

  async function allowNotifications() {
    await appLock.runWithoutLocking(localNotifications.requestPermission);
    const isGranted = await localNotifications.hasPermission();
    setHasPermission(isGranted);
    if (!isGranted) await localNotifications.openSystemSettings();
  }

  return (
    <ListSection title="Notifications" footer={describeBackgroundLimit()}>
      {!hasPermission && (
        <ListRow
          icon="bell-off"
          title="Allow notifications"
          subtitle="The system does not show them yet."
          onPress={() => allowNotifications().catch(notices.showError)}
        />
      )}
      {NOTIFICATION_KINDS.map((kind) => (
        <SwitchRow
          key={kind}
          icon={KIND_ICONS[kind]}
          title={NOTIFICATION_LABELS[kind]}
          value={!disabledKinds.includes(kind)}
          onChange={(isEnabled) =>
            notifications.setKindEnabled(kind, isEnabled).catch(notices.showError)
          }
        />
      ))}
    </ListSection>
  );
}
