import { describeTelemetryError } from '../../services/telemetry/describeTelemetryError';
import { formatPercent, formatQuantity, joinFacts } from '../../services/telemetry/formatReadings';
import { LLM_KINDS } from '../../services/telemetry/llm/llmKinds';
import type { LlmMetrics } from '../../services/telemetry/llm/llmMetrics';
import type { LlmHealth, LlmServer } from '../../services/telemetry/llm/readLlmServer';
import type { Tone } from '../../theme/themes';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/Stack';
import { FigureGrid, StatusLabel, TitleRow, UsageRow } from './figures';

const MAX_SHOWN_MODEL_COUNT = 20;

const HEALTH_LABELS: Record<LlmHealth, { text: string; tone: Tone }> = {
  healthy: { text: 'Healthy', tone: 'success' },
  notReady: { text: 'Not ready', tone: 'warning' },
  unauthorized: { text: 'Needs a key', tone: 'warning' },
  down: { text: 'Down', tone: 'error' },
  unknown: { text: 'Unknown', tone: 'muted' },
};

export function getLlmServerName({ kind }: LlmServer): string {
  return kind ? LLM_KINDS[kind].label : 'LLM server';
}

function getAdvice({ health, error, kind, metrics, models }: LlmServer): string | null {
  if (error !== null) return describeTelemetryError(error).message;
  if (health === 'down') return 'Its process or container has stopped.';
  if (health === 'notReady') return 'It is loading a model, or its engine has failed.';
  if (health === 'unauthorized') return 'Set its API key to see everything it reports.';
  if (health === 'healthy' && models.length === 0) return 'It has no models.';
  if (metrics === null && kind === 'llamacpp') return 'Start it with --metrics to see throughput.';
  if (metrics === null && kind === 'sglang')
    return 'Start it with --enable-metrics to see throughput.';
  return null;
}

function formatFigures(metrics: LlmMetrics): Record<string, string | undefined> {
  const formatFigure = (value: number | null | undefined, unit = '', hasFraction = false) =>
    value === undefined ? undefined : formatQuantity(value, unit, hasFraction);
  return {
    'Output tok/s': formatFigure(metrics.outputTokensPerSecond, '', true),
    'Prompt tok/s': formatFigure(metrics.promptTokensPerSecond, '', true),
    'First token': formatFigure(metrics.firstTokenMs, ' ms'),
    'Requests/s': formatFigure(metrics.requestsPerSecond, '', true),
    Running: formatFigure(metrics.runningCount),
    Queued: formatFigure(metrics.queuedCount),
    Failed: formatFigure(metrics.failureCount),
  };
}

export function LlmServerCard({ server, onShowMenu }: { server: LlmServer; onShowMenu(): void }) {
  const { port, containerName, health, models, metrics } = server;
  const advice = getAdvice(server);
  const figures = metrics && formatFigures(metrics);
  return (
    <Card>
      <Row gap="xs">
        <Column isFlexible>
          <TitleRow title={getLlmServerName(server)} />
          <AppText variant="micro" tone="muted" isMonospace numberOfLines={1}>
            {joinFacts(`:${port}`, containerName)}
          </AppText>
        </Column>
        <StatusLabel {...HEALTH_LABELS[health]} />
        <IconButton
          icon="more-horizontal"
          tone="muted"
          label={`Actions for port ${port}`}
          onPress={onShowMenu}
        />
      </Row>
      {models.slice(0, MAX_SHOWN_MODEL_COUNT).map(({ name, description, placement }) => (
        <Row key={name}>
          <Column isFlexible>
            <AppText variant="caption" isMonospace numberOfLines={1} ellipsizeMode="head">
              {name}
            </AppText>
            {description !== null && (
              <AppText variant="micro" tone="muted">
                {description}
              </AppText>
            )}
          </Column>
          {placement !== null && <Chip label={placement} tone="success" />}
        </Row>
      ))}
      {models.length > MAX_SHOWN_MODEL_COUNT && (
        <AppText variant="caption" tone="muted">
          and {models.length - MAX_SHOWN_MODEL_COUNT} more
        </AppText>
      )}
      {figures && Object.values(figures).some(Boolean) && <FigureGrid figures={figures} />}
      {metrics?.kvCachePct !== undefined && (
        <UsageRow
          label="KV cache"
          tone="vram"
          value={formatPercent(metrics.kvCachePct)}
          percent={metrics.kvCachePct}
        />
      )}
      {advice !== null && (
        <AppText variant="caption" tone="muted">
          {advice}
        </AppText>
      )}
    </Card>
  );
}
