import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTENT_COLUMN_STYLE, space } from '../../theme/tokens';
import { Column } from './Stack';

interface ScreenListProps<Item> {
  items: Item[];
  renderItem(item: Item): ReactElement;
  header?: ReactElement;
  footer?: ReactElement;
  bottomPadding?: number;
}

/** A virtualised column of cards, laid out as `ScreenScrollView` is. */
export function ScreenList<Item extends { id: string }>({
  items,
  renderItem,
  header,
  footer,
  bottomPadding = space.xxl,
}: ScreenListProps<Item>) {
  const { bottom } = useSafeAreaInsets();
  return (
    <Column isFlexible style={styles.list}>
      <FlashList
        data={items}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <Column style={styles.item}>{renderItem(item)}</Column>}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={styles.header}
        ListFooterComponent={footer}
        contentContainerStyle={{ ...styles.content, paddingBottom: bottom + bottomPadding }}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  list: CONTENT_COLUMN_STYLE,
  content: { paddingHorizontal: space.lg, paddingTop: space.sm },
  header: { paddingBottom: space.sm },
  item: { paddingBottom: space.md },
});
