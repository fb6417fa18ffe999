import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useIsHeightCompact } from '../../hooks/useIsHeightCompact';
import { usePromptStore, useSetting } from '../../hooks/useStores';
import { useIsActiveWindow, useWindowState } from '../../hooks/useWindowState';
import type { PaneGroup } from '../../services/terminal/PaneGroup';
import { computeFrames, getMinimumSize, type Size } from '../../services/terminal/paneLayout';
import { PaneDivider } from './PaneDivider';
import { PaneFrame } from './PaneFrame';
import { PANE_HEADER_HEIGHT } from './PaneHeader';

const MIN_COLUMN_COUNT = 20;
const MIN_ROW_COUNT = 4;
// A cell's size in font sizes, and the page's padding and scrollbar.
const CELL_RATIOS = { width: 0.6, height: 1.34 };
const PAGE_PADDING = { width: 16, height: 8 };

function getMinPaneSize(fontSize: number, hasHeader: boolean): Size {
  const textHeight = MIN_ROW_COUNT * CELL_RATIOS.height * fontSize;
  return {
    width: Math.round(MIN_COLUMN_COUNT * CELL_RATIOS.width * fontSize) + PAGE_PADDING.width,
    height: Math.ceil(textHeight) + PAGE_PADDING.height + (hasHeader ? PANE_HEADER_HEIGHT : 0),
  };
}

interface PaneGridProps {
  profileId: string;
  group: PaneGroup;
  isVisible: boolean;
}

/** Positions the panes as siblings, so that a change of layout never remounts a page. */
export function PaneGrid({ profileId, group, isVisible }: PaneGridProps) {
  const { panes, layout, focusedPaneId, isMaximized, isComposing, accessory, sheet } = useStore(
    group.store,
  );
  const hasPrompt = usePromptStore(({ prompts }) => prompts.length > 0);
  const hasWindowSheet = useWindowState((state) => state.sheet !== null);
  const isActiveWindow = useIsActiveWindow();
  const [size, setSize] = useState({ width: 0, height: 0 });
  const hasHeaders = !useIsHeightCompact();
  const minPaneSize = getMinPaneSize(useSetting('fontSize'), hasHeaders);
  const minSize = layout ? getMinimumSize(layout, minPaneSize) : minPaneSize;
  // The size is 0 before the first layout.
  const isCrowded =
    panes.length > 1 &&
    size.width > 0 &&
    (minSize.width > size.width || minSize.height > size.height);
  useEffect(() => group.store.setState({ isCrowded }), [group, isCrowded]);
  if (!layout) return null;

  const bounds = { left: 0, top: 0, ...size };
  const { paneFrames, dividers } = computeFrames(layout, bounds, minPaneSize);
  const showsOnePane = isMaximized || isCrowded;
  const hasOverlay = hasPrompt || hasWindowSheet || sheet !== null;
  const isKeyboardFree =
    isVisible && isActiveWindow && !hasOverlay && accessory !== 'search' && !isComposing;
  return (
    <View
      style={styles.grid}
      onLayout={({
        nativeEvent: {
          layout: { width, height },
        },
      }) => setSize({ width, height })}
    >
      {panes.map((pane) => {
        const isFocused = pane.id === focusedPaneId;
        return (
          <PaneFrame
            key={pane.id}
            profileId={profileId}
            group={group}
            hasHeader={hasHeaders}
            pane={pane}
            frame={
              isCrowded || (isMaximized && isFocused) ? bounds : (paneFrames.get(pane.id) ?? bounds)
            }
            isFocused={isFocused}
            isCovered={showsOnePane && !isFocused}
            isScreenVisible={isVisible}
            acceptsKeys={isFocused && isKeyboardFree}
          />
        );
      })}
      {!showsOnePane &&
        dividers.map((divider) => (
          <PaneDivider
            key={divider.id}
            divider={divider}
            onResize={(ratio) => group.resizeSplit(divider.id, ratio)}
          />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1, overflow: 'hidden' },
});
