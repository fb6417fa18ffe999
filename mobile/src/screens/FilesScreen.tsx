import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { DeletionCard } from '../components/files/DeletionCard';
import { FilePanels } from '../components/files/FilePanels';
import { SelectionBar } from '../components/files/SelectionBar';
import { TransferPanel } from '../components/files/TransferPanel';
import { Column, Row } from '../components/ui/Stack';
import { useFileActions } from '../hooks/useFileActions';
import { useIsConnected, useSessionServices } from '../hooks/useSession';
import type { FileWorkspace } from '../store/session/createFileWorkspace';
import type { ServerToolProps } from '../types/navigation';

// Below this height, a transfer's card would leave the panels only a few rows.
const MIN_HEIGHT_FOR_TRANSFER_CARD = 480;

function FileBrowser({
  profileId,
  isVisible,
  workspace,
}: ServerToolProps & { workspace: FileWorkspace }) {
  const actions = useFileActions(profileId, workspace);
  const isConnected = useIsConnected(profileId);
  const [isShort, setIsShort] = useState(false);
  const { remote, local } = workspace.panels;

  useEffect(() => {
    if (isVisible) void local.reloadEntries();
  }, [isVisible, local]);
  useEffect(() => {
    if (isVisible) void remote.reloadEntries();
  }, [isVisible, isConnected, remote]);

  return (
    <Column
      isFlexible
      onLayout={({ nativeEvent }) =>
        setIsShort(nativeEvent.layout.height < MIN_HEIGHT_FOR_TRANSFER_CARD)
      }
    >
      <FilePanels
        workspace={workspace}
        actions={actions}
        isConnected={isConnected}
        isShort={isShort}
      />
      <DeletionCard panel={remote} />
      <DeletionCard panel={local} />
      <Row isWrapping style={styles.footer}>
        <TransferPanel queue={workspace.transferQueue} isCompact={isShort} />
        <SelectionBar panel={remote} actions={actions} isVisible={isVisible} />
        <SelectionBar panel={local} actions={actions} isVisible={isVisible} />
      </Row>
    </Column>
  );
}

export function FilesScreen(props: ServerToolProps) {
  const workspace = useSessionServices(props.profileId)?.files;
  return workspace ? <FileBrowser {...props} workspace={workspace} /> : null;
}

const styles = StyleSheet.create({
  footer: { gap: 0 },
});
