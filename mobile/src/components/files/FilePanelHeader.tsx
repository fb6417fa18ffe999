import { useState } from 'react';
import { useStore } from 'zustand';

import type { FileActions } from '../../hooks/useFileActions';
import type { FilePanel } from '../../services/files/FilePanel';
import { getBreadcrumbs, getParentPath } from '../../services/files/paths';
import { space } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { SearchField } from '../ui/SearchField';
import { Column, Row } from '../ui/Stack';
import { Breadcrumbs } from './Breadcrumbs';
import { PanelOptionsSheet } from './PanelOptionsSheet';

const SIDE_APPEARANCE = {
  remote: { title: 'Server', icon: 'server', homeLabel: '~' },
  local: { title: 'This device', icon: 'smartphone', homeLabel: 'Files' },
} as const;

interface FilePanelHeaderProps {
  panel: FilePanel;
  actions: FileActions;
  isNarrow: boolean;
  canStack: boolean;
  onSelectAll(): void;
}

export function FilePanelHeader({
  panel,
  actions,
  isNarrow,
  canStack,
  onSelectAll,
}: FilePanelHeaderProps) {
  const styles = useStyles();
  const { side } = panel;
  const { title, icon, homeLabel } = SIDE_APPEARANCE[side];
  const path = useStore(panel.store, (state) => state.path);
  const homePath = useStore(panel.store, (state) => state.homePath);
  const filter = useStore(panel.store, (state) => state.filter);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <Row style={styles.header}>
        <Icon name={icon} size={15} tone="muted" />
        {!isNarrow && (
          <AppText
            role="heading"
            variant="micro"
            tone="muted"
            isBold
            maxFontSizeMultiplier={1.2}
            style={styles.title}
          >
            {title}
          </AppText>
        )}
        <Breadcrumbs
          breadcrumbs={path === null ? [] : getBreadcrumbs(path, homePath, homeLabel)}
          onOpen={(nextPath) => panel.openDirectory(nextPath)}
        />
        {!isNarrow && path !== null && path !== '/' && (
          <IconButton
            icon="corner-left-up"
            label={`${title}: parent folder`}
            size={18}
            tone="muted"
            onPress={() => panel.openDirectory(getParentPath(path))}
          />
        )}
        {side === 'local' && !isNarrow && (
          <IconButton
            icon="file-plus"
            label="Add files"
            size={18}
            tone="muted"
            onPress={actions.addLocalFiles}
          />
        )}
        <IconButton
          icon="sliders"
          label={`${title}: options`}
          size={18}
          tone="muted"
          isDisabled={path === null}
          onPress={() => setIsSheetOpen(true)}
        />
      </Row>
      {filter !== null && (
        <Row style={styles.filter}>
          <Column isFlexible>
            <SearchField
              label="Filter by name"
              autoFocus
              value={filter}
              onChangeText={(text) => panel.setFilter(text)}
            />
          </Column>
          <IconButton
            icon="chevron-up"
            label="Close filter"
            tone="muted"
            onPress={() => panel.setFilter(null)}
          />
        </Row>
      )}
      {isSheetOpen && path !== null && (
        <PanelOptionsSheet
          title={title}
          path={path}
          canStack={canStack}
          onDismiss={() => setIsSheetOpen(false)}
          actions={[
            {
              label: 'New folder',
              icon: 'folder-plus',
              onPress: () => actions.createDirectory(side),
            },
            { label: 'Filter', icon: 'search', onPress: () => panel.setFilter('') },
            { label: 'Select all', icon: 'check-square', onPress: onSelectAll },
            side === 'remote'
              ? {
                  label: 'Go to folder',
                  icon: 'corner-down-right',
                  onPress: () => actions.goToPath(side),
                }
              : { label: 'Add files', icon: 'file-plus', onPress: actions.addLocalFiles },
          ]}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: {
    gap: 0,
    paddingLeft: space.md + 2,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  title: { marginLeft: space.sm, letterSpacing: 0.6, textTransform: 'uppercase' },
  filter: { gap: 0, paddingLeft: space.sm, paddingVertical: space.xs },
}));
