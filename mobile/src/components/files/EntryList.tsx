import { FlashList } from '@shopify/flash-list';
import { useImperativeHandle, useRef, type Ref } from 'react';
import { RefreshControl } from 'react-native';
import { useStore } from 'zustand';

import { useNow } from '../../hooks/useNow';
import type { FilePanel, PanelEntry } from '../../services/files/FilePanel';
import type { ImageSource } from '../../services/files/ImageCache';
import { useTheme } from '../../theme/useTheme';
import { FileRow, useFileRowHeight, type EntryViewProps } from './FileRow';
import { FileTile } from './FileTile';

const MIN_TILE_WIDTH = 104;
const TILE_CAPTION_HEIGHT = 17;

export interface EntryListHandle {
  /** Takes a point relative to the list's frame. */
  findEntry(x: number, y: number): PanelEntry | undefined;
}

interface EntryListProps extends Pick<EntryViewProps, 'onOpen' | 'onToggle'> {
  ref: Ref<EntryListHandle>;
  panel: FilePanel;
  entries: PanelEntry[];
  /** Null for a list of rows. */
  gridWidth: number | null;
  imageSource: ImageSource | null;
  isScrollEnabled: boolean;
  dropTargetName: string | null | undefined;
}

/** Remount it to return to the top. */
export function EntryList({
  ref,
  panel,
  entries,
  gridWidth,
  imageSource,
  isScrollEnabled,
  dropTargetName,
  onOpen,
  onToggle,
}: EntryListProps) {
  const { colors } = useTheme();
  const now = useNow(60_000);
  const { status, selectedNames } = useStore(panel.store);
  const rowHeight = useFileRowHeight();
  const columnCount = Math.max(1, Math.floor((gridWidth ?? 0) / MIN_TILE_WIDTH));
  const tileWidth = gridWidth === null ? Infinity : gridWidth / columnCount;
  const height = gridWidth === null ? rowHeight : Math.round(tileWidth) + TILE_CAPTION_HEIGHT;

  const scrollOffset = useRef(0);
  useImperativeHandle(ref, () => ({
    findEntry: (x, y) =>
      entries[
        Math.floor((y + scrollOffset.current) / height) * columnCount + Math.floor(x / tileWidth)
      ],
  }));

  function renderEntry({ item: entry }: { item: PanelEntry }) {
    const isSelected = selectedNames.has(entry.name);
    const props = {
      entry,
      height,
      isSelected,
      isDropTarget: dropTargetName === entry.name,
      onOpen,
      onToggle,
    };
    if (gridWidth === null) return <FileRow {...props} now={now} />;
    return <FileTile {...props} directory={panel.getDirectory()} imageSource={imageSource} />;
  }

  return (
    <FlashList
      data={entries}
      numColumns={columnCount}
      // A tile downloads its image as soon as it is drawn.
      drawDistance={gridWidth === null ? undefined : 0}
      // A tile that waits to be recycled still holds its image.
      maxItemsInRecyclePool={gridWidth === null ? undefined : 2 * columnCount}
      keyExtractor={({ name }) => name}
      scrollEnabled={isScrollEnabled}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      onScroll={({ nativeEvent }) => (scrollOffset.current = nativeEvent.contentOffset.y)}
      refreshControl={
        <RefreshControl
          refreshing={status === 'refreshing'}
          tintColor={colors.muted}
          onRefresh={() => void panel.refreshEntries()}
        />
      }
      renderItem={renderEntry}
    />
  );
}
