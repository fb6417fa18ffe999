import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { radius, space } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import { AppText } from '../ui/AppText';

export interface RowGroup {
  title: string;
  rows: { key: string; render(): ReactNode }[];
  /** Shown when there are no rows. */
  emptyText?: string;
}

type Entry =
  | { key: string; title: string }
  | { key: string; render(): ReactNode; isFirst: boolean; isLast: boolean };

/** A virtualised list of headings, each over a card of rows. */
export function GroupedList({ groups, header }: { groups: RowGroup[]; header?: ReactElement }) {
  const styles = useStyles();
  const entries = groups.flatMap(({ title, rows, emptyText }, groupIndex): Entry[] => {
    const renderEmptyText = () => (
      <AppText variant="caption" tone="muted" style={styles.emptyText}>
        {emptyText}
      </AppText>
    );
    const shownRows = rows.length > 0 ? rows : [{ key: 'empty', render: renderEmptyText }];
    return [
      { key: `title:${groupIndex}`, title },
      ...shownRows.map(({ key, render }, index) => ({
        key: `${groupIndex}:${key}`,
        render,
        isFirst: index === 0,
        isLast: index === shownRows.length - 1,
      })),
    ];
  });

  return (
    <FlashList
      data={entries}
      keyExtractor={({ key }) => key}
      getItemType={(entry) => ('title' in entry ? 'title' : 'row')}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={header}
      contentContainerStyle={styles.content}
      renderItem={({ item }) =>
        'title' in item ? (
          <AppText role="heading" variant="micro" tone="muted" isBold style={styles.title}>
            {item.title}
          </AppText>
        ) : (
          <View style={[styles.row, item.isFirst && styles.first, item.isLast && styles.last]}>
            {item.render()}
          </View>
        )
      }
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { paddingHorizontal: space.lg, paddingBottom: space.lg },
  title: {
    paddingTop: space.md,
    paddingBottom: space.sm,
    paddingHorizontal: space.xs,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
  row: {
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
  emptyText: { padding: space.md + 2 },
}));
