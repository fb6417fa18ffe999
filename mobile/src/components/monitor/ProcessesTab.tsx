import { FlashList } from '@shopify/flash-list';
import { useDeferredValue, useMemo, useState } from 'react';
import { Keyboard } from 'react-native';

import { useRuntime } from '../../hooks/useRuntime';
import { useReading } from '../../hooks/useTelemetry';
import { formatCount } from '../../services/formatValues';
import { formatMemory, formatQuantity, joinLabels } from '../../services/telemetry/formatReadings';
import type { ProcessDetails } from '../../services/telemetry/processes/processDetailsProbe';
import {
  selectProcessRows,
  type ProcessRow,
  type ProcessSortKey,
  type ProcessTable,
} from '../../services/telemetry/processes/readProcessTable';
import { space } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import { AppText } from '../ui/AppText';
import { BottomSheet } from '../ui/BottomSheet';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { CodeBlock } from '../ui/CodeBlock';
import { SearchField } from '../ui/SearchField';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Column } from '../ui/Stack';
import { StateView } from '../ui/StateView';
import { Touchable } from '../ui/Touchable';
import type { MonitorTabProps } from './monitorTabProps';
import { ReadingView } from './ReadingView';

const SORT_OPTIONS: { value: ProcessSortKey; label: string }[] = [
  { value: 'cpu', label: 'CPU' },
  { value: 'memory', label: 'Memory' },
  { value: 'pid', label: 'PID' },
  { value: 'command', label: 'Name' },
];

function ProcessItem({ row, onPress }: { row: ProcessRow; onPress(): void }) {
  const styles = useStyles();
  const { pid, user, command } = row.details;
  const cpu = formatQuantity(row.cpuPct, '%', true);
  const memory = formatMemory(row.residentBytes);
  return (
    <Touchable
      label={`Process ${pid}, ${command.slice(0, 80)}${row.isZombie ? ', zombie' : ''}, CPU ${cpu}, ${memory}`}
      onPress={onPress}
      style={styles.row}
    >
      <Column isFlexible>
        <AppText variant="caption" isMonospace numberOfLines={1}>
          {command}
        </AppText>
        <AppText variant="micro" tone="muted" numberOfLines={1}>
          {joinLabels(user, `PID ${pid}`, row.isZombie && 'Zombie')}
        </AppText>
      </Column>
      <Column style={styles.metrics}>
        <AppText variant="caption" isMonospace isBold tone={row.cpuPct ? 'primary' : 'muted'}>
          {cpu}
        </AppText>
        <AppText variant="micro" tone="muted" isMonospace>
          {memory}
        </AppText>
      </Column>
    </Touchable>
  );
}

function ProcessList({
  table,
  onSelect,
}: {
  table: ProcessTable;
  onSelect(details: ProcessDetails): void;
}) {
  const styles = useStyles();
  const [query, setQuery] = useState('');
  const [sortKey, setSortKey] = useState<ProcessSortKey>('cpu');
  const deferredQuery = useDeferredValue(query);
  const rows = useMemo(
    () => selectProcessRows(table, deferredQuery, sortKey),
    [table, deferredQuery, sortKey],
  );
  return (
    <>
      <Column gap="sm" style={styles.controls}>
        <SearchField label="Search processes" value={query} onChangeText={setQuery} />
        <SegmentedControl<ProcessSortKey>
          label="Sort by"
          options={SORT_OPTIONS}
          value={sortKey}
          onChange={setSortKey}
        />
      </Column>
      {rows.length === 0 ? (
        <StateView
          icon="search"
          tone="muted"
          title="No matching process"
          message="Search by command, user or PID."
        />
      ) : (
        <FlashList
          data={rows}
          keyExtractor={({ details }) => String(details.pid)}
          renderItem={({ item }) => (
            <ProcessItem row={item} onPress={() => onSelect(item.details)} />
          )}
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          onScrollBeginDrag={() => Keyboard.dismiss()}
          ListFooterComponent={
            <AppText variant="micro" tone="muted" style={styles.count}>
              {formatCount(rows.length, 'process', 'processes')} · 100% is one core
            </AppText>
          }
        />
      )}
    </>
  );
}

export function ProcessesTab({ profileId, telemetry }: MonitorTabProps) {
  const { monitorActions } = useRuntime();
  const [selected, setSelected] = useState<ProcessDetails | null>(null);
  const row = useReading(telemetry.processes).value?.rows.get(selected?.pid ?? -1);
  const hasEnded = row?.details.startTime !== selected?.startTime;
  return (
    <>
      <ReadingView
        profileId={profileId}
        poller={telemetry.processes}
        loadingLabel="Listing processes"
      >
        {(table) => <ProcessList table={table} onSelect={setSelected} />}
      </ReadingView>
      {selected && (
        <BottomSheet
          title={`Process ${selected.pid}`}
          subtitle={`${selected.name} · ${selected.user}`}
          dismissLabel="Close"
          onDismiss={() => setSelected(null)}
          footer={
            !hasEnded &&
            !row?.isZombie && (
              <Button
                label="Kill process"
                icon="x-octagon"
                variant="destructive"
                onPress={() => {
                  setSelected(null);
                  void monitorActions.killProcess(telemetry, selected);
                }}
              />
            )
          }
        >
          {hasEnded && <Callout message="This process has ended." />}
          {!hasEnded && row?.isZombie && (
            <Callout
              title="Zombie"
              message={`It has already exited and uses no memory. It stays listed until its parent, PID ${row.details.parentPid}, collects it or ends.`}
            />
          )}
          <CodeBlock label="Command" text={selected.command} />
        </BottomSheet>
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  controls: { paddingHorizontal: space.lg, paddingVertical: space.xs },
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    marginHorizontal: space.lg,
    paddingVertical: space.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  metrics: { alignItems: 'flex-end' },
  count: { padding: space.lg, textAlign: 'center' },
}));
