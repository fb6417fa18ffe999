import { useState } from 'react';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useKeyInstallation } from '../../hooks/useKeyInstallation';
import { useProfileStore } from '../../hooks/useStores';
import { findProfilesWithKey } from '../../services/keys/keyUsage';
import { formatLogin } from '../../services/profiles/formatAddress';
import type { SshKey } from '../../types/sshKey';
import { Button } from '../ui/Button';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/ListSection';
import { MenuSheet } from '../ui/MenuSheet';
import { TruncatedList } from '../ui/TruncatedList';
import { InstallationStatus } from './InstallationStatus';

/** The servers that use a key, and its installation on another. */
export function KeyServers({ sshKey, canInstall }: { sshKey: SshKey; canInstall: boolean }) {
  const navigation = useAppNavigation();
  const profiles = useProfileStore();
  const usingProfiles = findProfilesWithKey(profiles, sshKey.id);
  const { installation, startInstallation, dismissInstallation } = useKeyInstallation(sshKey);
  const [isChoosingServer, setIsChoosingServer] = useState(false);

  return (
    <Section
      title="Servers"
      footer={usingProfiles.length === 0 ? 'No server uses this key yet.' : undefined}
    >
      <TruncatedList
        title={`Servers with ${sshKey.name}`}
        items={usingProfiles}
        getKey={({ id }) => id}
        renderItem={(profile) => (
          <ListRow
            icon="server"
            title={profile.name}
            value={profile.keyId === sshKey.id ? undefined : 'Agent'}
            subtitle={formatLogin(profile)}
            isSubtitleMonospace
            onPress={() => navigation.navigate('ProfileEditor', { profileId: profile.id })}
          />
        )}
      />
      {installation ? (
        <InstallationStatus
          installation={installation}
          onRetry={() => startInstallation(installation.profile)}
          onDismiss={dismissInstallation}
        />
      ) : (
        <Button
          label="Install on server"
          icon="upload"
          isDisabled={!canInstall}
          onPress={() => setIsChoosingServer(true)}
        />
      )}
      {isChoosingServer && (
        <MenuSheet
          title={`Install ${sshKey.name} on`}
          subtitle="~/.ssh/authorized_keys"
          onDismiss={() => setIsChoosingServer(false)}
          items={[
            ...profiles.map((profile) => ({
              label: profile.name,
              description: formatLogin(profile),
              icon: 'server' as const,
              onPress: () => startInstallation(profile),
            })),
            {
              label: 'Add a server',
              icon: 'plus',
              onPress: () => navigation.navigate('ProfileEditor', {}),
            },
          ]}
        />
      )}
    </Section>
  );
}
