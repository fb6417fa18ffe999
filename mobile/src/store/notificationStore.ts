import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import {
  describeNotification,
  type NotifiableEvent,
} from '../services/notifications/describeNotification';
import type { RecordRegistry } from '../services/storage/RecordRegistry';
import type { PlatformAdapters } from '../types/adapters';
import {
  NOTIFICATION_KINDS,
  type NotificationKind,
  type NotificationTarget,
} from '../types/notifications';
import type { AppSettingsStore } from './appSettingsStore';
import type { DeviceStore } from './deviceStore';
import type { ProfileStore } from './profileStore';

interface Dependencies {
  adapters: PlatformAdapters;
  records: RecordRegistry;
  settings: AppSettingsStore;
  profiles: ProfileStore;
  device: DeviceStore;
}

export type NotificationStore = ReturnType<typeof createNotificationStore>;

/** Posts what happens while the app runs in the background. On screen, the app shows it itself. */
export function createNotificationStore({
  adapters: { localNotifications },
  records,
  settings,
  profiles,
  device,
}: Dependencies) {
  const disabledKinds = records.defineRecord<NotificationKind[]>({
    key: 'disabledNotifications',
    label: 'notification settings',
    schema: z.array(z.enum(NOTIFICATION_KINDS)),
    defaultValue: [],
  });
  /** A tap that waits for the active window to open its screen. */
  const tapStore = createStore<{ target: NotificationTarget | null }>(() => ({ target: null }));

  function postEvent(event: NotifiableEvent): void {
    const { isForeground, isClosed } = device.store.getState();
    if (isForeground || isClosed || disabledKinds.getValue().includes(event.kind)) return;
    const chain = profiles.findChain(event.profileId);
    const { appLock } = settings.store.getState();
    void localNotifications.postNotification(describeNotification(event, chain, appLock));
  }

  function setKindEnabled(kind: NotificationKind, isEnabled: boolean): Promise<void> {
    return disabledKinds.updateValue((kinds) => [
      ...kinds.filter((other) => other !== kind),
      ...(isEnabled ? [] : [kind]),
    ]);
  }

  localNotifications.onTap((target) => tapStore.setState({ target }));
  return { disabledKinds: disabledKinds.store, tapStore, postEvent, setKindEnabled };
}
