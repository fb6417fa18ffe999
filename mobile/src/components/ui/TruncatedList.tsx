import { useIsFocused } from '@react-navigation/native';
import { Fragment, useState } from 'react';

import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { ListSection } from './ListSection';
import { SheetList, type SheetListProps } from './SheetList';
import { Column } from './Stack';

const MAX_INLINE_ITEM_COUNT = 10;

interface TruncatedListProps<Item> extends Omit<SheetListProps<Item>, 'header' | 'footer'> {
  /** The title of the sheet. */
  title: string;
}

function AllItemsButton<Item>({ title, ...listProps }: TruncatedListProps<Item>) {
  const [isOpen, setIsOpen] = useState(false);
  // An item can open another screen, which the sheet would cover.
  const isFocused = useIsFocused();
  return (
    <>
      <Button
        label={`Show all ${listProps.items.length}`}
        variant="plain"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && isFocused && (
        <BottomSheet
          title={title}
          dismissLabel="Close"
          isScrollable={false}
          onDismiss={() => setIsOpen(false)}
        >
          <SheetList {...listProps} />
        </BottomSheet>
      )}
    </>
  );
}

/** A list of unbounded length inside scrolling content: its first items, and a sheet with all. */
export function TruncatedList<Item>(props: TruncatedListProps<Item>) {
  const { items, getKey, renderItem, gap } = props;
  if (items.length === 0) return null;
  const rows = items
    .slice(0, MAX_INLINE_ITEM_COUNT)
    .map((item, index) => <Fragment key={getKey(item, index)}>{renderItem(item)}</Fragment>);
  if (items.length > rows.length) rows.push(<AllItemsButton key="allItems" {...props} />);
  return gap ? <Column gap={gap}>{rows}</Column> : <ListSection>{rows}</ListSection>;
}
