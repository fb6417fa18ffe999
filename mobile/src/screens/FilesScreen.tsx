import { useEffect } from 'react';

import { DeletionCard } from '../components/files/DeletionCard';
import { FilePanels } from '../components/files/FilePanels';
import { SelectionBar } from '../components/files/SelectionBar';
import { TransferPanel } from '../components/files/TransferPanel';
import { Column } from '../components/ui/Stack';
import { useFileActions } from '../hooks/useFileActions';
import { useIsConnected, useSessionServices } from '../hooks/useSession';
import type { FileWorkspace } from '../store/session/createFileWorkspace';
import type { ServerToolProps } from '../types/navigation';

function FileBrowser({
  profileId,
  isVisible,
  workspace,
}: ServerToolProps & { workspace: FileWorkspace }) {
  const actions = useFileActions(profileId, workspace);
  const isConnected = useIsConnected(profileId);
  const { remote, local } = workspace.panels;

  useEffect(() => {
    if (isVisible) void local.reloadEntries();
  }, [isVisible, local]);
  useEffect(() => {
    if (isVisible) void remote.reloadEntries();
  }, [isVisible, isConnected, remote]);

  return (
    <Column isFlexible>
      <FilePanels workspace={workspace} actions={actions} isConnected={isConnected} />
      <DeletionCard panel={remote} />
      <DeletionCard panel={local} />
      <TransferPanel queue={workspace.transferQueue} />
      <SelectionBar panel={remote} actions={actions} isVisible={isVisible} />
      <SelectionBar panel={local} actions={actions} isVisible={isVisible} />
    </Column>
  );
}

export function FilesScreen(props: ServerToolProps) {
  const workspace = useSessionServices(props.profileId)?.files;
  return workspace ? <FileBrowser {...props} workspace={workspace} /> : null;
}
