import { useState } from 'react';
import { useStore } from 'zustand';

import type { FileActions } from '../../hooks/useFileActions';
import type { FilePanel } from '../../services/files/FilePanel';
import { getBreadcrumbs, getParentPath } from '../../services/files/paths';
import { applyOpacity, MIN_TOUCH_SIZE, space } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { SearchField } from '../ui/SearchField';
import { Column, Row } from '../ui/Stack';
import { Touchable } from '../ui/Touchable';
import { AddFilesSheet } from './AddFilesSheet';
import { Breadcrumbs } from './Breadcrumbs';
import { listLocationItems } from './listLocationItems';
import { PanelOptionsSheet } from './PanelOptionsSheet';

const SIDE_APPEARANCE = {
  remote: { title: 'Server', homeLabel: '~' },
  local: { title: 'This device', homeLabel: 'Files' },
} as const;

interface FilePanelHeaderProps {
  panel: FilePanel;
  actions: FileActions;
  isNarrow: boolean;
  canStack: boolean;
  isCollapsed: boolean;
  isDropTarget: boolean;
  hasImages: boolean;
  onSelectAll(): void;
  onToggleCollapsed(): void;
}

export function FilePanelHeader({
  panel,
  actions,
  isNarrow,
  canStack,
  isCollapsed,
  isDropTarget,
  hasImages,
  onSelectAll,
  onToggleCollapsed,
}: FilePanelHeaderProps) {
  const styles = useStyles();
  const { side } = panel;
  const { title, homeLabel } = SIDE_APPEARANCE[side];
  const path = useStore(panel.store, (state) => state.path);
  const homePath = useStore(panel.store, (state) => state.homePath);
  const filter = useStore(panel.store, (state) => state.filter);
  const isGridPreferred = useStore(panel.store, (state) => state.isGridPreferred);
  const [openSheet, setOpenSheet] = useState<'options' | 'add' | null>(null);
  const layoutAction = {
    label: isGridPreferred ? 'Show as list' : 'Show as grid',
    icon: isGridPreferred ? 'list' : 'grid',
    onPress: () => panel.setGridPreferred(!isGridPreferred),
  } as const;
  const addAction = {
    label: 'Add files',
    icon: 'plus',
    onPress: () => setOpenSheet('add'),
  } as const;
  const hasRoom = !isNarrow && !isCollapsed;

  /** Added files would otherwise land out of sight. */
  function addAndExpand(addFiles: () => void): void {
    if (isCollapsed) onToggleCollapsed();
    addFiles();
  }

  return (
    <>
      <Row style={[styles.header, isDropTarget && styles.dropTarget]}>
        <Touchable
          label={`${isCollapsed ? 'Expand' : 'Collapse'} ${title}`}
          aria-expanded={!isCollapsed}
          onPress={onToggleCollapsed}
          style={styles.toggle}
        >
          <Icon name={isCollapsed ? 'chevron-right' : 'chevron-down'} size={16} tone="muted" />
          {isNarrow && (
            <Icon name={side === 'remote' ? 'server' : 'smartphone'} size={15} tone="muted" />
          )}
          {!isNarrow && (
            <AppText
              variant="micro"
              tone="muted"
              isBold
              maxFontSizeMultiplier={1.2}
              style={styles.title}
            >
              {title}
            </AppText>
          )}
        </Touchable>
        <Breadcrumbs
          breadcrumbs={path === null ? [] : getBreadcrumbs(path, homePath, homeLabel)}
          onOpen={(nextPath) => panel.openDirectory(nextPath)}
        />
        {hasRoom && path !== null && path !== '/' && (
          <IconButton
            icon="corner-left-up"
            label={`${title}: parent folder`}
            size={18}
            tone="muted"
            onPress={() => panel.openDirectory(getParentPath(path))}
          />
        )}
        {hasRoom && hasImages && <IconButton {...layoutAction} size={18} tone="muted" />}
        {side === 'local' && !isNarrow && <IconButton {...addAction} size={18} tone="muted" />}
        {!isCollapsed && (
          <IconButton
            icon="sliders"
            label={`${title}: options`}
            size={18}
            tone="muted"
            isDisabled={path === null}
            onPress={() => setOpenSheet('options')}
          />
        )}
      </Row>
      {filter !== null && !isCollapsed && (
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
      {openSheet === 'add' && (
        <AddFilesSheet
          actions={actions}
          onChoose={addAndExpand}
          onDismiss={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'options' && path !== null && (
        <PanelOptionsSheet
          title={title}
          path={path}
          canStack={canStack}
          onDismiss={() => setOpenSheet(null)}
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
              : addAction,
            ...(side === 'remote' ? listLocationItems(actions, path, true) : []),
            ...(isNarrow && hasImages ? [layoutAction] : []),
          ]}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: {
    gap: 0,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  dropTarget: { borderColor: colors.primary, backgroundColor: applyOpacity(colors.primary, 0.2) },
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: space.md + 2,
    paddingRight: space.sm,
  },
  title: { letterSpacing: 0.6, textTransform: 'uppercase' },
  filter: { gap: 0, paddingLeft: space.sm, paddingVertical: space.xs },
}));
