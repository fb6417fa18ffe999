import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useRuntime } from '../../hooks/useRuntime';
import { useListedPorts, useOpenPage, type ListedPort } from '../../hooks/useWebServices';
import { requestPort } from '../../services/profiles/requestPort';
import { CONTENT_COLUMN_STYLE, space } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { GroupedList, type RowGroup } from '../ui/GroupedList';
import { Column } from '../ui/Stack';
import { StateView } from '../ui/StateView';
import { PortRow } from './PortRow';

const DETECTION_TEXT =
  'Start Jupyter, TensorBoard, MLflow, Ray, Streamlit, Gradio or code-server, and it appears here within seconds.';

interface PortListProps {
  profileId: string;
  /** Says why the server's ports cannot be read. */
  scanErrorView?: ReactElement;
}

export function PortList({ profileId, scanErrorView }: PortListProps) {
  const { prompts, notices, profiles } = useRuntime();
  const { services, otherPorts } = useListedPorts(profileId);
  const openPage = useOpenPage();

  async function openEntry({ kind, port, isPinned }: ListedPort) {
    const isConfirmed =
      kind !== null ||
      isPinned ||
      (await prompts.requestConfirmation({
        title: `Open port ${port}?`,
        message:
          'This may not be a web server. If it belongs to a training job, a stray connection can crash the job.',
        confirmLabel: 'Open',
      }));
    if (isConfirmed) openPage(profileId, { host: null, port });
  }

  async function openTypedPort() {
    const port = await requestPort(prompts, { title: 'Open a port', submitLabel: 'Open' });
    if (port !== null) openPage(profileId, { host: null, port });
  }

  const openButton = (
    <Button label="Open a port" icon="external-link" variant="secondary" onPress={openTypedPort} />
  );
  if (services.length + otherPorts.length === 0 && !scanErrorView) {
    return (
      <StateView icon="globe" title="No web services yet" message={DETECTION_TEXT}>
        {openButton}
      </StateView>
    );
  }

  const createRow = (entry: ListedPort) => ({
    key: String(entry.port),
    render: () => (
      <PortRow
        entry={entry}
        isScanned={!scanErrorView}
        onOpen={() => void openEntry(entry)}
        onPinChange={(isPinned) =>
          profiles.setPortPinned(profileId, entry.port, isPinned).catch(notices.showError)
        }
      />
    ),
  });
  const groups: RowGroup[] = [];
  if (services.length > 0 || !scanErrorView) {
    groups.push({
      title: 'Web services',
      note:
        services.length > 0 ? 'Pinned services are forwarded on every connect.' : DETECTION_TEXT,
      rows: services.map(createRow),
    });
  }
  if (otherPorts.length > 0) {
    groups.push({
      title: 'Other ports',
      note: 'The app connects to these only when you ask.',
      rows: otherPorts.map(createRow),
    });
  }

  return (
    <Column isFlexible style={styles.list}>
      <GroupedList
        groups={groups}
        hasCardPerRow
        header={scanErrorView && <Column style={styles.accessory}>{scanErrorView}</Column>}
        footer={<Column style={styles.accessory}>{openButton}</Column>}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  list: CONTENT_COLUMN_STYLE,
  accessory: { paddingTop: space.md },
});
