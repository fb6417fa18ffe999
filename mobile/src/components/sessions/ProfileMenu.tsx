import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDisconnect } from '../../hooks/useDisconnect';
import { useProfileAuthorization } from '../../hooks/useProfileAuthorization';
import { useRuntime } from '../../hooks/useRuntime';
import { useSessionServices } from '../../hooks/useSession';
import { useSessionProfile } from '../../hooks/useSessionProfile';
import { findDependants } from '../../services/profiles/findJumpChain';
import { formatLogin } from '../../services/profiles/formatAddress';
import type { ServerProfile } from '../../types/profile';
import { MenuSheet, type MenuItem } from '../ui/MenuSheet';

interface ProfileMenuProps {
  profile: ServerProfile;
  /** Shown first. */
  extraItems?: (MenuItem | false)[];
  onDismiss(): void;
}

export function ProfileMenu({ profile, extraItems = [], onDismiss }: ProfileMenuProps) {
  const navigation = useAppNavigation();
  const { profiles, prompts, notices } = useRuntime();
  const authorizeProfile = useProfileAuthorization();
  const disconnect = useDisconnect();
  const sessionProfile = useSessionProfile(profile);
  const hasSession = useSessionServices(profile.id)?.session !== undefined;

  async function duplicateProfile() {
    if (!(await authorizeProfile(profile))) return;
    const copy = await profiles.duplicateProfile(profile);
    notices.showNotice({ text: `Added ${copy.name}`, tone: 'success' });
  }

  async function deleteProfile() {
    const dependantNames = findDependants(profile.id, profiles.store.getState()).map(
      ({ name }) => name,
    );
    const dependantWarning =
      dependantNames.length > 0
        ? ` It is the jump host of ${dependantNames.join(', ')}, which cannot connect until you choose another.`
        : '';
    const isConfirmed = await prompts.requestConfirmation({
      title: `Delete ${profile.name}?`,
      message: `Its saved password and settings are removed. Files on the server are not touched.${dependantWarning}`,
      detail: formatLogin(profile),
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    // Deleting a protected profile would lift the protection of its key.
    if (!isConfirmed || !(await authorizeProfile(profile))) return;
    if (await disconnect(profile)) await profiles.deleteProfile(profile.id);
  }

  return (
    <MenuSheet
      title={profile.name}
      subtitle={formatLogin(sessionProfile)}
      onDismiss={onDismiss}
      items={[
        ...extraItems,
        {
          label: 'Edit',
          icon: 'edit-2',
          onPress: () => navigation.navigate('ProfileEditor', { profileId: profile.id }),
        },
        {
          label: 'Duplicate',
          icon: 'copy',
          onPress: () => duplicateProfile().catch(notices.showError),
        },
        hasSession && {
          label: 'Disconnect',
          icon: 'log-out',
          onPress: () => disconnect(profile),
        },
        {
          label: 'Delete',
          icon: 'trash-2',
          isDestructive: true,
          onPress: () => deleteProfile().catch(notices.showError),
        },
      ]}
    />
  );
}
