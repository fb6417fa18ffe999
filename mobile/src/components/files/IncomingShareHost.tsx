import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useOpenServer } from '../../hooks/useAppNavigation';
import { useRuntime } from '../../hooks/useRuntime';
import { useSessionServices, useSessionState } from '../../hooks/useSession';
import { useIncomingShareStore, useProfile, useProfileStore } from '../../hooks/useStores';
import { describeError } from '../../services/describeError';
import { describeEntries } from '../../services/files/describeDeletion';
import { formatBytes } from '../../services/formatValues';
import type { IncomingShare } from '../../store/incomingShareStore';
import type { FileWorkspace } from '../../store/session/createFileWorkspace';
import { BottomSheet } from '../ui/BottomSheet';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { ListRow } from '../ui/ListRow';
import { SheetList } from '../ui/SheetList';
import { LoadingView } from '../ui/StateView';
import { DirectoryPicker } from './DirectoryPicker';

interface DestinationProps {
  share: IncomingShare;
  profileId: string;
  workspace: FileWorkspace;
}

/** Browses in the Files tab's own panel, so it starts where the user was and ends on the upload. */
function Destination({ share, profileId, workspace }: DestinationProps) {
  const { incomingShares } = useRuntime();
  const openServer = useOpenServer();
  const panel = workspace.panels.remote;
  const isListed = useStore(panel.store, ({ status }) => status === 'ready');
  useEffect(() => void panel.reloadEntries(), [panel]);

  function startUpload(): void {
    void incomingShares.uploadShare(share, workspace.transferQueue, panel.getDirectory());
    openServer(profileId, 'Files');
  }

  return (
    <>
      <DirectoryPicker panel={panel} />
      <Button label="Upload here" icon="upload" isDisabled={!isListed} onPress={startUpload} />
    </>
  );
}

function ShareSheet({ share }: { share: IncomingShare }) {
  const { incomingShares, sessions } = useRuntime();
  const profiles = useProfileStore((allProfiles) => allProfiles);
  const [profileId, setProfileId] = useState('');
  const profile = useProfile(profileId);
  const workspace = useSessionServices(profileId)?.files;
  const status = useSessionState(profileId, (state) => state.status);
  const error = useSessionState(profileId, (state) => state.error);
  const hasServer = profile && !['idle', 'disconnected', 'error'].includes(status);
  const byteCount = share.entries.reduce((total, { size }) => total + size, 0);

  function chooseServer(id: string): void {
    setProfileId(id);
    void sessions.openSession(id).connect();
  }

  return (
    <BottomSheet
      title={hasServer ? `Upload to ${profile.name}` : 'Upload to a server'}
      subtitle={`${describeEntries(share.entries)} · ${formatBytes(byteCount)}`}
      isScrollable={false}
      onDismiss={() => incomingShares.discardShare(share)}
    >
      {hasServer ? (
        <>
          {status === 'connected' && workspace ? (
            <Destination {...{ share, profileId, workspace }} />
          ) : (
            <LoadingView label="Connecting" />
          )}
          <Button label="Choose another server" variant="plain" onPress={() => setProfileId('')} />
        </>
      ) : (
        <>
          {error ? <Callout tone="error" {...describeError(error)} /> : null}
          {profiles.length === 0 && <Callout message="Add a server first, then share again." />}
          <SheetList
            items={profiles}
            getKey={({ id }) => id}
            renderItem={({ id, name, username, host }) => (
              <ListRow
                icon="server"
                title={name}
                subtitle={`${username}@${host}`}
                isSubtitleMonospace
                onPress={() => chooseServer(id)}
              />
            )}
          />
        </>
      )}
    </BottomSheet>
  );
}

/** Asks where each share from another app goes. Nothing is sent before "Upload here". */
export function IncomingShareHost() {
  const share = useIncomingShareStore(({ shares }) => shares[0]);
  return share ? <ShareSheet key={share.directory} share={share} /> : null;
}
