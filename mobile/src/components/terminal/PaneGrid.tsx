import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { usePromptStore } from '../../hooks/useStores';
import { useIsActiveWindow, useWindowState } from '../../hooks/useWindowState';
import type { PaneGroup } from '../../services/terminal/PaneGroup';
import { computeFrames } from '../../services/terminal/paneLayout';
import { PaneDivider } from './PaneDivider';
import { PaneFrame } from './PaneFrame';

/** Positions the panes as siblings, so that a change of layout never remounts a page. */
export function PaneGrid({ group, isVisible }: { group: PaneGroup; isVisible: boolean }) {
  const { panes, layout, focusedPaneId, isMaximized, accessory, sheet } = useStore(group.store);
  const hasPrompt = usePromptStore(({ prompts }) => prompts.length > 0);
  const hasWindowSheet = useWindowState((state) => state.sheet !== null);
  const isActiveWindow = useIsActiveWindow();
  const [size, setSize] = useState({ width: 0, height: 0 });
  if (!layout) return null;

  const bounds = { left: 0, top: 0, ...size };
  const { paneFrames, dividers } = computeFrames(layout, bounds);
  const hasOverlay = hasPrompt || hasWindowSheet || sheet !== null;
  const isKeyboardFree = isVisible && isActiveWindow && !hasOverlay && accessory !== 'search';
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
            group={group}
            pane={pane}
            frame={isMaximized && isFocused ? bounds : (paneFrames.get(pane.id) ?? bounds)}
            isFocused={isFocused}
            isCovered={isMaximized && !isFocused}
            isScreenVisible={isVisible}
            acceptsKeys={isFocused && isKeyboardFree}
          />
        );
      })}
      {!isMaximized &&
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
