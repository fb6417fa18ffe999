import { View } from 'react-native';

import { useOpenDiskUsage } from '../../hooks/useOpenDiskUsage';
import { usePolledReading, useReading } from '../../hooks/useTelemetry';
import { describeError } from '../../services/describeError';
import { SAMPLE_INTERVAL_MS } from '../../services/telemetry/engine/Poller';
import { formatBytes, formatCount, formatDuration } from '../../services/formatValues';
import type { ServerTelemetry } from '../../services/telemetry/createServerTelemetry';
import type { Reading } from '../../services/telemetry/engine/Poller';
import {
  formatDiskSpace,
  formatMemoryUsage,
  formatPercent,
  formatQuantity,
  UNKNOWN_TEXT,
} from '../../services/telemetry/formatReadings';
import { getPercent } from '../../services/telemetry/parseValues';
import type { SystemSample } from '../../services/telemetry/system/systemProbe';
import { MIN_TOUCH_SIZE, space } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Stack';
import { Touchable } from '../ui/Touchable';
import { TruncatedList } from '../ui/TruncatedList';
import { PropertyRow, Gauge, TitleRow, UsageRow } from './metricViews';

interface TelemetryProps {
  telemetry: ServerTelemetry;
}
interface SampleProps {
  sample: SystemSample;
}

function Note({ text }: { text: string }) {
  return (
    <AppText variant="caption" tone="muted">
      {text}
    </AppText>
  );
}

/** Says why a card has no current value. */
function ReadingCaption({ reading, subject }: { reading: Reading<unknown>; subject: string }) {
  if (reading.error === null) return reading.value === null ? <Note text="Reading…" /> : null;
  return (
    <AppText variant="caption" tone="warning">
      {subject}: {describeError(reading.error, { feature: 'telemetry' }).title.toLowerCase()}
    </AppText>
  );
}

export function CpuCard({ telemetry, sample }: TelemetryProps & SampleProps) {
  const styles = useStyles();
  const host = useReading(telemetry.engine.host).value;
  const cores = usePolledReading(telemetry.activity).value?.cores ?? [];
  const quota = host?.cgroup.coreCount;
  const coreCount = quota ? Number(quota.toFixed(1)) : host?.coreCount;
  const coreText = coreCount ? formatCount(coreCount, 'core') : undefined;
  const loadText = sample.loadAverages.map((load) => load?.toFixed(2) ?? UNKNOWN_TEXT).join(' ');
  return (
    <Card>
      <Row gap="md">
        <Gauge label="CPU" percent={sample.cpuPct} />
        <Column isFlexible>
          <TitleRow title="CPU" note={quota ? `limit of ${coreText}` : coreText} />
          <PropertyRow label="Load" value={loadText} />
          <PropertyRow label="Uptime" value={formatDuration(sample.uptimeSeconds)} />
        </Column>
      </Row>
      {cores.length > 1 && (
        <View accessible role="img" aria-label="Use of each core" style={styles.cores}>
          {cores.map(({ usedPct }, index) => (
            <View key={index} style={[styles.core, cores.length > 32 && styles.smallCore]}>
              <View style={[styles.coreFill, { height: `${usedPct ?? 0}%` }]} />
            </View>
          ))}
        </View>
      )}
    </Card>
  );
}

export function MemoryCard({ sample }: SampleProps) {
  const { memUsed, memTotal, swapUsed, swapTotal, isMemoryLimited } = sample;
  return (
    <Card>
      <TitleRow title="Memory" note={isMemoryLimited ? 'container limit' : undefined} />
      <UsageRow
        label="RAM"
        tone="vram"
        value={formatMemoryUsage(memUsed, memTotal)}
        percent={getPercent(memUsed, memTotal)}
      />
      {swapTotal === 0 ? (
        <PropertyRow label="Swap" value="off" />
      ) : (
        <UsageRow
          label="Swap"
          tone="info"
          value={formatMemoryUsage(swapUsed, swapTotal)}
          percent={getPercent(swapUsed, swapTotal)}
        />
      )}
    </Card>
  );
}

export function DisksCard({ profileId, telemetry }: TelemetryProps & { profileId: string }) {
  const styles = useStyles();
  const openDiskUsage = useOpenDiskUsage();
  const local = usePolledReading(telemetry.disks, SAMPLE_INTERVAL_MS);
  const network = usePolledReading(telemetry.networkDisks);
  const disks = [local, network].flatMap(({ value, error }) =>
    (value ?? []).map((disk) => ({ disk, isKnown: error === null })),
  );
  return (
    <Card>
      <TitleRow title="Disks" />
      <TruncatedList
        title="Disks"
        items={disks}
        getKey={({ disk }) => disk.path}
        gap="md"
        renderItem={({ disk, isKnown }) => (
          <Touchable
            label={`What uses space on ${disk.path}`}
            accessibilityHint={isKnown ? formatDiskSpace(disk) : undefined}
            onPress={() => openDiskUsage(profileId, disk.path)}
            style={styles.disk}
          >
            <Column isFlexible gap="xs">
              <UsageRow
                label={disk.path}
                percent={isKnown ? disk.usedPct : null}
                value={isKnown ? formatPercent(Math.ceil(disk.usedPct)) : UNKNOWN_TEXT}
              />
              {isKnown && (
                <AppText variant="micro" tone="muted">
                  {formatDiskSpace(disk)}
                </AppText>
              )}
            </Column>
            <Icon name="chevron-right" size={18} tone="muted" />
          </Touchable>
        )}
      />
      {local.value !== null && disks.length === 0 && <Note text="No writable disk is mounted." />}
      <ReadingCaption reading={local} subject="Local disks" />
      {network.error !== null && <ReadingCaption reading={network} subject="Network mounts" />}
    </Card>
  );
}

function formatRate(bytesPerSecond: number | null): string {
  return bytesPerSecond === null ? UNKNOWN_TEXT : `${formatBytes(bytesPerSecond)}/s`;
}

export function NetworkCard({ telemetry }: TelemetryProps) {
  const activity = useReading(telemetry.activity);
  return (
    <Card>
      <TitleRow title="Network" />
      <TruncatedList
        title="Network"
        items={activity.value?.interfaces ?? []}
        getKey={({ name }) => name}
        gap="md"
        renderItem={({ name, receivedPerSecond, sentPerSecond }) => (
          <PropertyRow
            label={name}
            value={`↓ ${formatRate(receivedPerSecond)}  ↑ ${formatRate(sentPerSecond)}`}
          />
        )}
      />
      {activity.value?.interfaces.length === 0 && <Note text="No interface has carried traffic." />}
      <ReadingCaption reading={activity} subject="Network" />
    </Card>
  );
}

export function SensorsCard({ sample }: SampleProps) {
  const sensors = Object.entries(sample.temps);
  return (
    <Card>
      <TitleRow title="Temperatures" />
      <TruncatedList
        title="Temperatures"
        items={sensors}
        getKey={([label]) => label}
        gap="md"
        renderItem={([label, temperature]) => (
          <PropertyRow label={label} value={formatQuantity(temperature, ' °C')} />
        )}
      />
      {sensors.length === 0 && <Note text="This server exposes no thermal sensors." />}
    </Card>
  );
}

export function UsersCard({ telemetry }: TelemetryProps) {
  const activity = useReading(telemetry.activity);
  const users = activity.value?.users;
  return (
    <Card>
      <TitleRow title="Logged-in users" />
      <TruncatedList
        title="Logged-in users"
        items={users ?? []}
        getKey={({ name }) => name}
        gap="md"
        renderItem={({ name, sessionCount }) => (
          <PropertyRow label={name} value={formatCount(sessionCount, 'session')} />
        )}
      />
      {users?.length === 0 && <Note text="No login is recorded." />}
      {users === null && <Note text="who: tool not found on server" />}
      <ReadingCaption reading={activity} subject="Users" />
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  disk: { flexDirection: 'row', alignItems: 'center', gap: space.sm, minHeight: MIN_TOUCH_SIZE },
  cores: { flexDirection: 'row', flexWrap: 'wrap', gap: 3 },
  core: {
    flexGrow: 1,
    minWidth: 5,
    height: 22,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: 3,
    backgroundColor: colors.border,
  },
  smallCore: { flexGrow: 0, width: 7, height: 14, borderRadius: 1 },
  coreFill: { backgroundColor: colors.primary },
}));
