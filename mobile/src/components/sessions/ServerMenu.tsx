import { useRuntime } from '../../hooks/useRuntime';
import type { ServerProfile } from '../../types/profile';
import { ProfileMenu } from './ProfileMenu';

/** A profile's menu, with the actions that depend on the device. */
export function ServerMenu({ profile, onDismiss }: { profile: ServerProfile; onDismiss(): void }) {
  const { adapters, windows } = useRuntime();
  return (
    <ProfileMenu
      profile={profile}
      onDismiss={onDismiss}
      extraItems={[
        adapters.windowManager.canOpenWindow && {
          label: 'Open in new window',
          icon: 'plus-square',
          onPress: () => windows.openWindow(profile.id),
        },
      ]}
    />
  );
}
