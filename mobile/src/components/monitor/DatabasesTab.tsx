import { useState } from 'react';

import { useRuntime } from '../../hooks/useRuntime';
import { useIsConnected } from '../../hooks/useSession';
import { usePolledReading, useReading } from '../../hooks/useTelemetry';
import { describeError } from '../../services/describeError';
import { formatDuration } from '../../services/formatValues';
import type { DatabaseStatus } from '../../services/telemetry/databases/databaseStatus';
import {
  formatNumber,
  formatPercent,
  joinLabels,
  UNKNOWN_TEXT,
} from '../../services/telemetry/formatReadings';
import { DATABASE_KINDS, type DatabaseKind } from '../../services/telemetry/monitorSettings';
import { getPercent } from '../../services/telemetry/parseValues';
import { getErrorCode } from '../../types/errors';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { CodeBlock } from '../ui/CodeBlock';
import { FigureGrid } from '../ui/FigureGrid';
import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/Stack';
import { CardGrid } from './CardGrid';
import { DatabaseSettingsSheet } from './DatabaseSettingsSheet';
import { StatusLabel, TitleRow, UsageRow } from './metricViews';
import type { MonitorTabProps } from './monitorTabProps';
import { DisconnectedView, StaleFrame } from './ReadingView';

const DATABASES = {
  postgres: { title: 'PostgreSQL', client: 'psql', rateLabel: 'Commits/s' },
  mysql: { title: 'MySQL / MariaDB', client: 'mariadb or mysql', rateLabel: 'Queries/s' },
};

function DatabaseMetrics({ status, rateLabel }: { status: DatabaseStatus; rateLabel: string }) {
  const { connectionCount, maxConnectionCount, uptimeSeconds, cacheHitPct } = status;
  const formatOptional = (value?: number | null) =>
    value === undefined ? undefined : formatNumber(value);
  return (
    <>
      <FigureGrid
        figures={{
          [rateLabel]: formatNumber(status.operationsPerSecond, true),
          'Cache hits': cacheHitPct === undefined ? undefined : formatPercent(cacheHitPct),
          Running: formatOptional(status.runningThreadCount),
          'Slow queries': formatOptional(status.slowQueryCount),
          Uptime: uptimeSeconds === null ? UNKNOWN_TEXT : formatDuration(uptimeSeconds),
        }}
      />
      <UsageRow
        label="Connections"
        value={`${formatNumber(connectionCount)} / ${formatNumber(maxConnectionCount)}`}
        percent={getPercent(connectionCount, maxConnectionCount)}
      />
    </>
  );
}

function DatabaseErrorView({
  error,
  client,
  onRetry,
}: {
  error: unknown;
  client: string;
  onRetry(): void;
}) {
  const { title, message, detail } = describeError(error, { feature: 'telemetry' });
  const isToolMissing = getErrorCode(error) === 'toolNotFound';
  return (
    <>
      <Column gap="xs">
        <AppText isBold tone={isToolMissing ? 'muted' : 'warning'}>
          {title}
        </AppText>
        <AppText variant="caption" tone="muted">
          {isToolMissing
            ? `It needs ${client}. If the database runs in a container, choose that in the settings.`
            : message}
        </AppText>
      </Column>
      {detail !== null && <CodeBlock text={detail} />}
      {!isToolMissing && <Button label="Try again" variant="secondary" onPress={onRetry} />}
    </>
  );
}

function DatabaseCard({
  kind,
  onEdit,
  profileId,
  telemetry,
}: MonitorTabProps & { kind: DatabaseKind; onEdit(): void }) {
  const { title, client, rateLabel } = DATABASES[kind];
  const poller = telemetry.databases[kind];
  const { value, error } = usePolledReading(poller);
  const { container } = useRuntime().monitorSettings.getSettings(profileId)[kind];
  const status = error === null ? value : null;
  const subtitle = joinLabels(
    status?.version,
    container?.name,
    !value && error === null && 'Connecting…',
  );
  return (
    <Card>
      <Row gap="xs">
        <Column isFlexible>
          <TitleRow title={title} />
          {subtitle !== '' && (
            <AppText variant="micro" tone="muted" isMonospace numberOfLines={1}>
              {subtitle}
            </AppText>
          )}
        </Column>

        {status && <StatusLabel tone="success" text={status.isReplica ? 'Replica' : 'Up'} />}
        <IconButton
          icon="sliders"
          size={18}
          tone="muted"
          label={`${title} settings`}
          onPress={onEdit}
        />
      </Row>
      {status && <DatabaseMetrics status={status} rateLabel={rateLabel} />}
      {error !== null && (
        <DatabaseErrorView error={error} client={client} onRetry={() => void poller.restart()} />
      )}
    </Card>
  );
}

export function DatabasesTab(props: MonitorTabProps) {
  const [editedKind, setEditedKind] = useState<DatabaseKind | null>(null);
  const isConnected = useIsConnected(props.profileId);
  const postgres = useReading(props.telemetry.databases.postgres);
  const mysql = useReading(props.telemetry.databases.mysql);
  const updatedAt = Math.max(postgres.updatedAt ?? 0, mysql.updatedAt ?? 0);
  const cards = (
    <CardGrid>
      {DATABASE_KINDS.map((kind) => (
        <DatabaseCard key={kind} {...props} kind={kind} onEdit={() => setEditedKind(kind)} />
      ))}
    </CardGrid>
  );
  return (
    <>
      {isConnected && cards}
      {!isConnected && updatedAt === 0 && <DisconnectedView />}
      {!isConnected && updatedAt > 0 && (
        <StaleFrame updatedAt={updatedAt} cause="Not connected">
          {cards}
        </StaleFrame>
      )}
      {editedKind && (
        <DatabaseSettingsSheet
          {...props}
          kind={editedKind}
          title={DATABASES[editedKind].title}
          onDismiss={() => setEditedKind(null)}
        />
      )}
    </>
  );
}
