import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useLayoutEffect, useRef } from 'react';
import {
  Keyboard,
  ScrollView,
  StyleSheet,
  View,
  useWindowDimensions,
  type NativeScrollEvent,
} from 'react-native';
import { useStore } from 'zustand';

import type { LogViewerControls } from '../../hooks/useLogViewer';
import { MIN_STEP_ROW_COUNT } from '../../services/logs/LogWindow';
import { findRowIndex, type LogRow } from '../../services/logs/splitLogRows';
import { space } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { LOG_FONT_SIZE, LogRowView } from './LogRowView';

// Menlo's advance is 0.602 em, and that of Android's monospace font 0.6.
const CHARACTER_WIDTH = 0.61 * LOG_FONT_SIZE;
// A wider text view exceeds the texture size of some GPUs. Longer rows wrap at this length.
const MAX_COLUMN_COUNT = 400;
const END_THRESHOLD = 40;
const CONTEXT_ROW_COUNT = 6;
// About a third of a small phone's screen, so that wrapped rows cannot push the target off it.
const MAX_CONTEXT_BYTES = 300;
const decoder = new TextDecoder();

/** The first row to show, a little above the one at `offset`. */
function findContextIndex(rows: LogRow[], offset: number): number {
  const index = findRowIndex(rows, offset);
  const contextRows = rows.slice(Math.max(0, index - CONTEXT_ROW_COUNT), index);
  return index - contextRows.filter((row) => offset - row.offset <= MAX_CONTEXT_BYTES).length;
}

interface LogListProps extends LogViewerControls {
  rows: LogRow[];
  isWrapped: boolean;
}

/** Give it a new key for each jump: it scrolls to the jump's row when it mounts. */
export function LogList({ logWindow, search, rows, isWrapped }: LogListProps) {
  const { jump, size, hasEarlier, hasLater, isFollowing, isLoading } = useStore(logWindow.store);
  const { query, match } = useStore(search.store);
  const { fontScale, width: windowWidth } = useWindowDimensions();
  const list = useRef<FlashListRef<LogRow>>(null);
  const visibleOffset = useRef(jump.offset);
  const lastScrollY = useRef(0);
  const selectedRow = match && size !== null ? rows[findRowIndex(rows, match.offset)] : undefined;
  const isMatchLoaded = match !== null && match.offset >= (rows[0]?.offset ?? 0);
  // A short list is always at both edges, and would load a log of redraws without end.
  const loadsOnScroll = rows.length >= MIN_STEP_ROW_COUNT;
  const columnCount = rows.reduce((count, { data }) => Math.max(count, data.length), 0);
  const width =
    Math.min(columnCount, MAX_COLUMN_COUNT) * CHARACTER_WIDTH * fontScale + 2 * space.lg;

  // Rows change their height with the layout, so the list returns to the row that was being read.
  const layoutKey = [windowWidth, fontScale, isWrapped].join();
  const mountedLayoutKey = useRef(layoutKey);
  useLayoutEffect(() => {
    if (mountedLayoutKey.current === layoutKey) return;
    mountedLayoutKey.current = layoutKey;
    logWindow.restorePosition(visibleOffset.current);
  }, [layoutKey, logWindow]);

  function handleScroll({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent) {
    const index = (list.current?.getFirstVisibleIndex() ?? 0) + CONTEXT_ROW_COUNT;
    visibleOffset.current = rows[index]?.offset ?? visibleOffset.current;
    const isAtBottom =
      contentSize.height - layoutMeasurement.height - contentOffset.y < END_THRESHOLD;
    const isMovingUp = contentOffset.y < lastScrollY.current;
    lastScrollY.current = contentOffset.y;
    if (isMovingUp && !isAtBottom) logWindow.setFollowing(false);
    else if (isAtBottom && !match) logWindow.setFollowing(true);
  }

  const renderLoadButton = (label: string, onPress: () => void) => (
    <Button label={label} variant="plain" isBusy={isLoading} onPress={onPress} />
  );

  return (
    <ScrollView
      horizontal
      scrollEnabled={!isWrapped}
      contentContainerStyle={isWrapped ? styles.fixed : styles.growing}
    >
      <View style={isWrapped ? styles.fixed : [styles.growing, { width }]}>
        <FlashList
          ref={list}
          data={rows}
          extraData={[query, selectedRow]}
          keyExtractor={({ offset }) => String(offset)}
          initialScrollIndex={
            jump.offset === null ? undefined : findContextIndex(rows, jump.offset)
          }
          maintainVisibleContentPosition={{
            startRenderingFromBottom: jump.offset === null && loadsOnScroll,
          }}
          onContentSizeChange={() => isFollowing && list.current?.scrollToEnd({ animated: false })}
          onScroll={({ nativeEvent }) => handleScroll(nativeEvent)}
          onStartReached={() => loadsOnScroll && !isFollowing && void logWindow.loadEarlier()}
          onEndReached={() => loadsOnScroll && void logWindow.loadLater()}
          onScrollBeginDrag={() => Keyboard.dismiss()}
          contentContainerStyle={styles.content}
          ListHeaderComponent={
            hasEarlier
              ? renderLoadButton('Show earlier output', () => void logWindow.loadEarlier())
              : null
          }
          ListFooterComponent={
            hasLater
              ? renderLoadButton('Show later output', () => void logWindow.loadLater())
              : null
          }
          renderItem={({ item }) => (
            <LogRowView
              text={decoder.decode(item.data)}
              query={query}
              isSelected={isMatchLoaded && item === selectedRow}
            />
          )}
        />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  fixed: { flex: 1 },
  growing: { flexGrow: 1 },
  content: { paddingVertical: space.sm },
});
