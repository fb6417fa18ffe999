import { FlashList } from '@shopify/flash-list';
import { useImperativeHandle, useMemo, useRef, useState, type ComponentRef, type Ref } from 'react';
import { RefreshControl, View } from 'react-native';
import { useStore } from 'zustand';

import type { FileActions } from '../../hooks/useFileActions';
import type { DropTarget, PanelHitTester } from '../../hooks/useFileDrag';
import { useFileSettingsStore } from '../../hooks/useStores';
import { describeError } from '../../services/describeError';
import { filterEntries, type FilePanel } from '../../services/files/FilePanel';
import { isTemporaryName } from '../../services/files/TemporaryFiles';
import { applyOpacity } from '../../theme/tokens';
import { createThemedStyles, useTheme } from '../../theme/useTheme';
import { LoadingView } from '../ui/StateView';
import { FilePanelHeader } from './FilePanelHeader';
import { FileRow, useFileRowHeight } from './FileRow';
import { PanelMessage } from './PanelMessage';

const NARROW_WIDTH = 280;

interface FilePanelViewProps {
  ref: Ref<PanelHitTester>;
  panel: FilePanel;
  actions: FileActions;
  isStale: boolean;
  canStack: boolean;
  isDragging: boolean;
  dropTarget: DropTarget | null;
  /** Called before the panel's selection changes. */
  onSelect(): void;
}

export function FilePanelView({
  ref,
  panel,
  actions,
  isStale,
  canStack,
  isDragging,
  dropTarget,
  onSelect,
}: FilePanelViewProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { path, entries, status, error, selectedNames, filter } = useStore(panel.store);
  const { isHiddenShown, sortOrder } = useFileSettingsStore();
  const visibleEntries = useMemo(
    () => filterEntries(entries, filter, isHiddenShown),
    [entries, filter, isHiddenShown],
  );
  const rowHeight = useFileRowHeight();
  const [isNarrow, setIsNarrow] = useState(false);
  const targetName = dropTarget?.side === panel.side ? dropTarget.directoryName : undefined;

  const listFrameRef = useRef<ComponentRef<typeof View>>(null);
  const frame = useRef({ x: 0, y: 0, width: 0, height: 0 });
  const scroll = useRef({ path, offset: 0 });
  useImperativeHandle(ref, () => ({
    measureFrame: () =>
      listFrameRef.current?.measureInWindow(
        (x, y, width, height) => (frame.current = { x, y, width, height }),
      ),
    findEntry(windowX, windowY) {
      const [x, y] = [windowX - frame.current.x, windowY - frame.current.y];
      if (x < 0 || y < 0 || x > frame.current.width || y > frame.current.height) return undefined;
      const scrollOffset = scroll.current.path === path ? scroll.current.offset : 0;
      return {
        entry:
          status === 'error'
            ? undefined
            : visibleEntries[Math.floor((y + scrollOffset) / rowHeight)],
      };
    },
  }));

  function renderContent() {
    if (status === 'loading') return <LoadingView label="Loading files" />;
    if (status === 'error' && !(isStale && entries.length > 0)) {
      return (
        <PanelMessage
          icon="alert-triangle"
          tone="error"
          message={describeError(error, { feature: 'files' }).message}
          action={{ label: 'Try again', onPress: () => panel.refreshEntries() }}
        />
      );
    }
    if (visibleEntries.length === 0) {
      if (filter) return <PanelMessage icon="search" message="No name matches the filter." />;
      if (entries.length > 0 && entries.every(({ name }) => isTemporaryName(name)))
        return <PanelMessage icon="clock" message="Files appear here once they are complete." />;
      return panel.side === 'local' && entries.length === 0 ? (
        <PanelMessage
          icon="inbox"
          message="Nothing here yet. Download from the server, or add files to upload."
          action={{ label: 'Choose files', onPress: actions.addLocalFiles }}
        />
      ) : (
        <PanelMessage
          icon="folder"
          message={
            entries.length > 0 ? 'This folder has only hidden files.' : 'This folder is empty.'
          }
          action={{ label: 'Refresh', onPress: () => panel.refreshEntries() }}
        />
      );
    }
    return (
      <FlashList
        key={path}
        data={visibleEntries}
        keyExtractor={({ name }) => name}
        scrollEnabled={!isDragging}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        onScroll={({ nativeEvent }) =>
          (scroll.current = { path, offset: nativeEvent.contentOffset.y })
        }
        onLoad={() => (scroll.current = { path, offset: 0 })}
        refreshControl={
          <RefreshControl
            refreshing={status === 'refreshing'}
            tintColor={colors.muted}
            onRefresh={() => void panel.refreshEntries()}
          />
        }
        renderItem={({ item }) => (
          <FileRow
            entry={item}
            height={rowHeight}
            detail={isNarrow ? 'none' : sortOrder.field === 'date' ? 'date' : 'size'}
            isSelected={selectedNames.has(item.name)}
            isDropTarget={targetName === item.name}
            onOpen={(entry) => actions.openEntry(panel.side, entry)}
            onToggle={(name) => {
              onSelect();
              panel.toggleSelection(name);
            }}
          />
        )}
      />
    );
  }

  return (
    <View
      testID={`${panel.side}-panel`}
      style={styles.panel}
      onLayout={({ nativeEvent }) => setIsNarrow(nativeEvent.layout.width < NARROW_WIDTH)}
    >
      <FilePanelHeader
        panel={panel}
        actions={actions}
        isNarrow={isNarrow}
        canStack={canStack}
        onSelectAll={() => {
          onSelect();
          panel.setSelection(visibleEntries.map(({ name }) => name));
        }}
      />
      <View
        ref={listFrameRef}
        collapsable={false}
        style={[styles.panel, isStale && styles.stale, targetName === null && styles.dropTarget]}
      >
        {renderContent()}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: { flex: 1, minWidth: 0, minHeight: 0 },
  stale: { opacity: 0.5 },
  dropTarget: { backgroundColor: applyOpacity(colors.primary, 0.14) },
}));
