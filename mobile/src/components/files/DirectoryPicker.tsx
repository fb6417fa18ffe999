import { FlashList } from '@shopify/flash-list';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { describeError } from '../../services/describeError';
import { filterEntries, type FilePanel } from '../../services/files/FilePanel';
import { getBreadcrumbs, getParentPath, joinPath } from '../../services/files/paths';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';
import { Column, Row } from '../ui/Stack';
import { LoadingView } from '../ui/StateView';
import { Breadcrumbs } from './Breadcrumbs';
import { PanelMessage } from './PanelMessage';

/** Moves `panel` between directories. It has its own height, for use in a sheet. */
export function DirectoryPicker({ panel }: { panel: FilePanel }) {
  const { path, homePath, entries, status, error } = useStore(panel.store);
  const directories = filterEntries(entries, null, false).filter(
    ({ kind }) => kind === 'directory',
  );

  function renderContent() {
    if (status === 'error') {
      const { message } = describeError(error, { feature: 'files' });
      return (
        <PanelMessage
          icon="alert-triangle"
          tone="error"
          message={message}
          action={{ label: 'Try again', onPress: () => panel.refreshEntries() }}
        />
      );
    }
    if (status === 'loading' || path === null) return <LoadingView label="Loading folders" />;
    if (directories.length === 0)
      return <PanelMessage icon="folder" message="No folders in here." />;
    return (
      <FlashList
        key={path}
        data={directories}
        renderItem={({ item: { name } }) => (
          <ListRow
            icon="folder"
            title={name}
            onPress={() => panel.openDirectory(joinPath(path, name))}
          />
        )}
      />
    );
  }

  return (
    <Column style={styles.picker}>
      {path !== null && (
        <Row>
          <Breadcrumbs
            breadcrumbs={getBreadcrumbs(path, homePath, '~')}
            onOpen={(nextPath) => panel.openDirectory(nextPath)}
          />
          <IconButton
            icon="corner-left-up"
            label="Parent folder"
            size={18}
            tone="muted"
            isDisabled={path === '/'}
            onPress={() => panel.openDirectory(getParentPath(path))}
          />
        </Row>
      )}
      <Column isFlexible>{renderContent()}</Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  picker: { height: 300, flexShrink: 1 },
});
