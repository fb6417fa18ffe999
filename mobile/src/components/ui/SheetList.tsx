import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { space } from '../../theme/tokens';
import { GroupedRow } from './ListSection';

/** Fills the tallest sheet. */
const INITIAL_ITEM_COUNT = 25;
/** The mounted range, in heights of the list. */
const WINDOW_SIZE = 5;

export interface SheetListProps<Item> {
  items: Item[];
  getKey(item: Item, index: number): string;
  renderItem(item: Item): ReactNode;
  /** The space between items. Without it, the items are the rows of one card. */
  gap?: keyof typeof space;
  header?: ReactElement;
  footer?: ReactElement;
}

/**
 * The virtualised content of a `BottomSheet` with `isScrollable={false}`. It is a FlatList, because
 * FlashList cannot take the height of its content.
 */
export function SheetList<Item>({
  items,
  getKey,
  renderItem,
  gap,
  header,
  footer,
}: SheetListProps<Item>) {
  return (
    <FlatList
      data={items}
      keyExtractor={getKey}
      initialNumToRender={INITIAL_ITEM_COUNT}
      windowSize={WINDOW_SIZE}
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={header}
      ListHeaderComponentStyle={items.length > 0 && styles.header}
      ListFooterComponent={footer}
      ListFooterComponentStyle={styles.footer}
      renderItem={({ item, index }) =>
        gap ? (
          <View style={index > 0 && { paddingTop: space[gap] }}>{renderItem(item)}</View>
        ) : (
          <GroupedRow isFirst={index === 0} isLast={index === items.length - 1}>
            {renderItem(item)}
          </GroupedRow>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: space.md },
  footer: { paddingTop: space.sm },
});
