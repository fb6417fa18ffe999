import { useImperativeHandle, useMemo, useRef, useState, type ComponentRef, type Ref } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import type { FileActions } from '../../hooks/useFileActions';
import type { DropTarget, PanelHitTester } from '../../hooks/useFileDrag';
import { useFileSettingsStore } from '../../hooks/useStores';
import { describeError } from '../../services/describeError';
import { filterEntries, type FilePanel } from '../../services/files/FilePanel';
import type { ImageSource } from '../../services/files/ImageCache';
import { isImageEntry } from '../../services/files/listSiblingImages';
import { isTemporaryName } from '../../services/files/TemporaryFiles';
import { applyOpacity } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import { Dimmed } from '../ui/Dimmed';
import { LoadingView } from '../ui/StateView';
import { EntryList, type EntryListHandle } from './EntryList';
import { FilePanelHeader } from './FilePanelHeader';
import { PanelMessage } from './PanelMessage';

const NARROW_WIDTH = 280;

interface FilePanelViewProps {
  ref: Ref<PanelHitTester>;
  panel: FilePanel;
  actions: FileActions;
  imageSource: ImageSource;
  isStale: boolean;
  isCollapsed: boolean;
  canStack: boolean;
  isDragging: boolean;
  dropTarget: DropTarget | null;
  /** Called before the panel's selection changes. */
  onSelect(): void;
  onToggleCollapsed(): void;
}

export function FilePanelView({
  ref,
  panel,
  actions,
  imageSource,
  isStale,
  isCollapsed,
  canStack,
  isDragging,
  dropTarget,
  onSelect,
  onToggleCollapsed,
}: FilePanelViewProps) {
  const styles = useStyles();
  const { path, entries, status, error, filter, isGridPreferred } = useStore(panel.store);
  const { isHiddenShown } = useFileSettingsStore();
  const visibleEntries = useMemo(
    () => filterEntries(entries, filter, isHiddenShown),
    [entries, filter, isHiddenShown],
  );
  const hasImages = useMemo(() => entries.some(isImageEntry), [entries]);
  const isGrid = hasImages && isGridPreferred;
  const [width, setWidth] = useState(NARROW_WIDTH);
  const targetName = dropTarget?.side === panel.side ? dropTarget.directoryName : undefined;

  const panelRef = useRef<ComponentRef<typeof View>>(null);
  const listRef = useRef<EntryListHandle>(null);
  const listFrameRef = useRef<ComponentRef<typeof View>>(null);
  const frame = useRef({ x: 0, y: 0, width: 0, height: 0 });
  useImperativeHandle(ref, () => ({
    measureFrame: () =>
      (isCollapsed ? panelRef : listFrameRef).current?.measureInWindow(
        (x, y, width, height) => (frame.current = { x, y, width, height }),
      ),
    findEntry(windowX, windowY) {
      const [x, y] = [windowX - frame.current.x, windowY - frame.current.y];
      if (x < 0 || y < 0 || x > frame.current.width || y > frame.current.height) return undefined;
      return { entry: listRef.current?.findEntry(x, y) };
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
      <EntryList
        key={`${path} ${isGrid} ${filter ?? ''}`}
        ref={listRef}
        panel={panel}
        entries={visibleEntries}
        gridWidth={isGrid ? width : null}
        imageSource={isStale ? null : imageSource}
        isScrollEnabled={!isDragging}
        dropTargetName={targetName}
        onOpen={(entry) => actions.openEntry(panel.side, entry)}
        onToggle={(name) => {
          onSelect();
          panel.toggleSelection(name);
        }}
      />
    );
  }

  return (
    <View
      ref={panelRef}
      testID={`${panel.side}-panel`}
      collapsable={false}
      style={!isCollapsed && styles.panel}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
    >
      <FilePanelHeader
        {...{ panel, actions, canStack, isCollapsed, hasImages, onToggleCollapsed }}
        isNarrow={width < NARROW_WIDTH}
        isDropTarget={isCollapsed && targetName === null}
        onSelectAll={() => {
          onSelect();
          panel.setSelection(visibleEntries.map(({ name }) => name));
        }}
      />
      {!isCollapsed && (
        <View
          ref={listFrameRef}
          collapsable={false}
          style={[styles.panel, targetName === null && styles.dropTarget]}
        >
          <Dimmed isDimmed={isStale}>{renderContent()}</Dimmed>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: { flex: 1, minWidth: 0, minHeight: 0 },
  dropTarget: { backgroundColor: applyOpacity(colors.primary, 0.14) },
}));
