import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { RefreshControl, StyleSheet } from 'react-native';

import { space } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { AppText } from './AppText';
import { GroupedRow, SectionNote, SectionTitle } from './ListSection';
import { Column } from './Stack';

export interface RowGroup {
  title: string;
  /** Replaces the plain title. */
  heading?: ReactElement;
  /** Shown under the title. */
  note?: string;
  rows: { key: string; render(): ReactNode }[];
  /** Shown as the only row when there are no rows. */
  emptyText?: string;
}

interface GroupedListProps {
  groups: RowGroup[];
  /** Draws a card for each row, instead of one for each group. */
  hasCardPerRow?: boolean;
  header?: ReactElement;
  footer?: ReactElement;
  /** The safe-area inset, for a list that reaches the bottom of the window. */
  bottomInset?: number;
  isRefreshing?: boolean;
  /** Enables pull to refresh. */
  onRefresh?(): void;
}

type ListItem =
  | { type: 'heading'; key: string; group: RowGroup }
  | { type: 'row'; key: string; render(): ReactNode; isFirst: boolean; isLast: boolean };

function getVisibleRows({ rows, emptyText }: RowGroup): RowGroup['rows'] {
  if (rows.length > 0 || emptyText === undefined) return rows;
  const render = () => (
    <AppText variant="caption" tone="muted" style={styles.emptyText}>
      {emptyText}
    </AppText>
  );
  return [{ key: 'empty', render }];
}

function flattenGroups(groups: RowGroup[]): ListItem[] {
  return groups.flatMap((group, groupIndex): ListItem[] => [
    { type: 'heading', key: `heading:${groupIndex}`, group },
    ...getVisibleRows(group).map(({ key, render }, index, rows): ListItem => ({
      type: 'row',
      key: `${groupIndex}:${key}`,
      render,
      isFirst: index === 0,
      isLast: index === rows.length - 1,
    })),
  ]);
}

/** A virtualised sequence of `ListSection`s, for groups whose length is unbounded. */
export function GroupedList({
  groups,
  hasCardPerRow,
  header,
  footer,
  bottomInset = 0,
  isRefreshing = false,
  onRefresh,
}: GroupedListProps) {
  const { colors } = useTheme();
  const items = useMemo(() => flattenGroups(groups), [groups]);

  function renderItem({ item }: { item: ListItem }) {
    if (item.type === 'heading') {
      return (
        <Column style={!item.group.heading && styles.heading}>
          {item.group.heading ?? <SectionTitle>{item.group.title}</SectionTitle>}
          {item.group.note !== undefined && <SectionNote>{item.group.note}</SectionNote>}
        </Column>
      );
    }
    const { isFirst, isLast } = hasCardPerRow ? { isFirst: true, isLast: true } : item;
    return (
      <Column style={hasCardPerRow && styles.separateCard}>
        <GroupedRow isFirst={isFirst} isLast={isLast}>
          {item.render()}
        </GroupedRow>
      </Column>
    );
  }

  return (
    <FlashList
      data={items}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      renderItem={renderItem}
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={
        onRefresh && (
          <RefreshControl
            refreshing={isRefreshing}
            tintColor={colors.muted}
            onRefresh={onRefresh}
          />
        )
      }
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      contentContainerStyle={{ paddingHorizontal: space.lg, paddingBottom: bottomInset + space.lg }}
    />
  );
}

const styles = StyleSheet.create({
  heading: { gap: 2, paddingTop: space.md, paddingBottom: space.sm },
  separateCard: { paddingBottom: space.sm },
  emptyText: { padding: space.md + 2 },
});
