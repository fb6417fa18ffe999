import type { ReactElement } from 'react';
import { SectionList, StyleSheet } from 'react-native';

import { useRuntime } from '../../hooks/useRuntime';
import { useListedPorts, useOpenPage, type ListedPort } from '../../hooks/useWebServices';
import { requestPort } from '../../services/profiles/requestPort';
import { MAX_CONTENT_WIDTH, space } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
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
  const { web, prompts, notices } = useRuntime();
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

  const sections = [
    {
      title: 'Web services',
      note:
        services.length > 0 ? 'Pinned services are forwarded on every connect.' : DETECTION_TEXT,
      data: services,
    },
    {
      title: 'Other ports',
      note: 'The app connects to these only when you ask.',
      data: otherPorts,
    },
  ].filter(({ data }, index) => data.length > 0 || (index === 0 && !scanErrorView));

  return (
    <SectionList
      sections={sections}
      keyExtractor={({ port }) => String(port)}
      stickySectionHeadersEnabled={false}
      contentContainerStyle={styles.content}
      ListHeaderComponent={scanErrorView}
      ListHeaderComponentStyle={styles.header}
      ListFooterComponent={openButton}
      ListFooterComponentStyle={styles.header}
      renderSectionHeader={({ section }) => (
        <Column style={styles.sectionHeader}>
          <AppText role="heading" variant="micro" tone="muted" isBold style={styles.sectionTitle}>
            {section.title}
          </AppText>
          <AppText variant="caption" tone="muted">
            {section.note}
          </AppText>
        </Column>
      )}
      renderItem={({ item }) => (
        <PortRow
          entry={item}
          isScanned={!scanErrorView}
          onOpen={() => void openEntry(item)}
          onPinChange={(isPinned) =>
            web.setPortPinned(profileId, item.port, isPinned).catch(notices.showError)
          }
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: space.lg,
    paddingBottom: space.xxl,
  },
  header: { marginTop: space.md },
  sectionHeader: {
    gap: 2,
    paddingHorizontal: space.xs,
    paddingTop: space.md,
    paddingBottom: space.sm,
  },
  sectionTitle: { letterSpacing: 0.8, textTransform: 'uppercase' },
});
