import { getStringAsync } from 'expo-clipboard';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDisconnect } from '../../hooks/useDisconnect';
import { useProfileAuthorization } from '../../hooks/useProfileAuthorization';
import { useRuntime } from '../../hooks/useRuntime';
import { useSessionServices } from '../../hooks/useSession';
import { useSessionProfile } from '../../hooks/useSessionProfile';
import { describeDeletion } from '../../services/profiles/describeDeletion';
import { findDependants } from '../../services/profiles/findJumpChain';
import { formatLogin } from '../../services/profiles/formatAddress';
import { isAddressInput } from '../../services/profiles/parseHostInput';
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
  const { profiles, snippets, forwards, settings, prompts, notices } = useRuntime();
  const authorizeProfile = useProfileAuthorization();
  const disconnect = useDisconnect();
  const sessionProfile = useSessionProfile(profile);
  const hasSession = useSessionServices(profile.id)?.session !== undefined;

  async function duplicateProfile() {
    if (!(await authorizeProfile(profile))) return;
    const copy = await profiles.duplicateProfile(profile);
    notices.showNotice({ text: `Added ${copy.name}`, tone: 'success' });
  }

  async function pasteAddress() {
    const hostInput = await getStringAsync();
    if (isAddressInput(hostInput))
      navigation.navigate('ProfileEditor', { profileId: profile.id, hostInput });
    else notices.showNotice({ text: 'Copy the server’s ssh command or its user@host:port first.' });
  }

  async function deleteProfile() {
    const isConfirmed = await prompts.requestConfirmation({
      title: `Delete ${profile.name}?`,
      message: describeDeletion({
        hasSession,
        isSynced: settings.store.getState().syncEnabled,
        snippetCount: snippets.store.getState().filter(({ scope }) => scope === profile.id).length,
        forwardCount: forwards.store.getState()[profile.id]?.length ?? 0,
        dependantNames: findDependants(profile.id, profiles.store.getState()).map(
          ({ name }) => name,
        ),
      }),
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
          label: 'Paste new address',
          icon: 'clipboard',
          onPress: () => pasteAddress().catch(notices.showError),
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
