import { useRef, useState } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useStore } from 'zustand';

import { getOppositeSide, type FileActions } from '../../hooks/useFileActions';
import { useFileDrag, type PanelHitTester } from '../../hooks/useFileDrag';
import { useFileSettingsStore } from '../../hooks/useStores';
import type { FileWorkspace } from '../../store/session/createFileWorkspace';
import { createThemedStyles } from '../../theme/useTheme';
import type { FileSide } from '../../types/files';
import { DragPreview } from './DragPreview';
import { FilePanelView } from './FilePanelView';

const MIN_SIDE_BY_SIDE_WIDTH = 520;

interface FilePanelsProps {
  workspace: FileWorkspace;
  actions: FileActions;
  isConnected: boolean;
  /** Two stacked panels would show only a row or two each. */
  isShort: boolean;
}

export function FilePanels({ workspace, actions, isConnected, isShort }: FilePanelsProps) {
  const styles = useStyles();
  const settings = useFileSettingsStore();
  const [canStack, setCanStack] = useState(true);
  const { panels, layoutStore, imageSources } = workspace;
  const isDeviceEmpty = useStore(
    panels.local.store,
    ({ path, entries }) => entries.length === 0 && (path ?? '/') === '/',
  );
  const isStacked = canStack && !settings.isSideBySide;
  const hasOneOpenPanel = isShort && isStacked;
  const defaultSide = (isDeviceEmpty && !settings.isSideBySide) || hasOneOpenPanel ? 'local' : null;
  const { collapsedSide = defaultSide } = useStore(layoutStore);
  const isSideBySide = collapsedSide === null && !isStacked;
  const remoteRef = useRef<PanelHitTester>(null);
  const localRef = useRef<PanelHitTester>(null);
  const { gesture, drag, pointer } = useFileDrag(workspace, actions, {
    remote: remoteRef,
    local: localRef,
  });

  const getPanelProps = (side: FileSide) => ({
    panel: panels[side],
    imageSource: imageSources[side],
    isCollapsed: collapsedSide === side,
    actions,
    canStack,
    isDragging: drag !== null,
    dropTarget: drag?.target ?? null,
    // Only one panel has a selection, so the selection bar is never ambiguous.
    onSelect: () => panels[getOppositeSide(side)].setSelection([]),
    onToggleCollapsed() {
      const otherSide = hasOneOpenPanel ? getOppositeSide(side) : null;
      const nextSide = collapsedSide === side ? otherSide : side;
      if (nextSide) panels[nextSide].setSelection([]);
      layoutStore.setState({ collapsedSide: nextSide });
    },
  });

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        collapsable={false}
        style={[styles.panels, isSideBySide && styles.sideBySide]}
        onLayout={({ nativeEvent }) =>
          setCanStack(nativeEvent.layout.width < MIN_SIDE_BY_SIDE_WIDTH)
        }
      >
        <FilePanelView ref={remoteRef} isStale={!isConnected} {...getPanelProps('remote')} />
        {isSideBySide && <View style={styles.separator} />}
        <FilePanelView ref={localRef} isStale={false} {...getPanelProps('local')} />
        {drag && <DragPreview drag={drag} pointer={pointer} />}
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panels: { flex: 1, minHeight: 0 },
  sideBySide: { flexDirection: 'row' },
  separator: { width: 1, backgroundColor: colors.border },
}));
