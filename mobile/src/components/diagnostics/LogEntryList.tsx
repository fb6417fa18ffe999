import { StyleSheet } from 'react-native';

import type { LogEntry } from '../../services/diagnostics/logEntry';
import { formatDate } from '../../services/formatDates';
import { CONTENT_COLUMN_STYLE, space } from '../../theme/tokens';
import { Callout } from '../ui/Callout';
import { GroupedList, type RowGroup } from '../ui/GroupedList';
import { Column } from '../ui/Stack';
import { LogEntryRow } from './LogEntryRow';

/** Newest first. */
function groupEntriesByDate(entries: LogEntry[]): RowGroup[] {
  const groups: RowGroup[] = [];
  for (const [index, entry] of [...entries.entries()].reverse()) {
    const title = formatDate(entry.at);
    const row = { key: String(index), render: () => <LogEntryRow entry={entry} /> };
    const lastGroup = groups.at(-1);
    if (lastGroup?.title === title) lastGroup.rows.push(row);
    else groups.push({ title, rows: [row] });
  }
  return groups;
}

export function LogEntryList({ entries }: { entries: LogEntry[] }) {
  return (
    <Column isFlexible style={styles.list}>
      <GroupedList
        groups={groupEntriesByDate(entries)}
        header={
          <Callout
            icon="shield"
            message="The log stays on this device unless you share it. It has server names and addresses, but no passwords, keys, commands or terminal text."
          />
        }
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  list: { ...CONTENT_COLUMN_STYLE, paddingTop: space.sm },
});
