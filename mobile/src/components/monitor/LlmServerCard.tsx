import { describeError } from '../../services/describeError';
import { formatPercent, formatQuantity, joinLabels } from '../../services/telemetry/formatReadings';
import { LLM_KINDS } from '../../services/telemetry/llm/llmKinds';
import type { LlmMetrics } from '../../services/telemetry/llm/llmMetrics';
import type { LlmHealth, LlmServer } from '../../services/telemetry/llm/readLlmServer';
import type { Tone } from '../../theme/themes';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { FigureGrid } from '../ui/FigureGrid';
import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/Stack';
import { StatusLabel, TitleRow, UsageRow } from './metricViews';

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

function getHint({ health, error, kind, metrics, models }: LlmServer): string | null {
  if (error !== null) return describeError(error, { feature: 'telemetry' }).message;
  if (health === 'down') return 'Its process or container has stopped.';
  if (health === 'notReady') return 'It is loading a model, or its engine has failed.';
  if (health === 'unauthorized') return 'Set its API key to see everything it reports.';
  if (health === 'healthy' && models.length === 0) return 'It has no models.';
  if (metrics === null && kind === 'llamacpp') return 'Start it with --metrics to see throughput.';
  if (metrics === null && kind === 'sglang')
    return 'Start it with --enable-metrics to see throughput.';
  return null;
}

function formatMetrics(metrics: LlmMetrics): Record<string, string | undefined> {
  const formatMetric = (value: number | null | undefined, unit = '', hasFraction = false) =>
    value === undefined ? undefined : formatQuantity(value, unit, hasFraction);
  return {
    'Output tok/s': formatMetric(metrics.outputTokensPerSecond, '', true),
    'Prompt tok/s': formatMetric(metrics.promptTokensPerSecond, '', true),
    'First token': formatMetric(metrics.firstTokenMs, ' ms'),
    'Requests/s': formatMetric(metrics.requestsPerSecond, '', true),
    Running: formatMetric(metrics.runningCount),
    Queued: formatMetric(metrics.queuedCount),
    Failed: formatMetric(metrics.failureCount),
  };
}

export function LlmServerCard({ server, onShowMenu }: { server: LlmServer; onShowMenu(): void }) {
  const { port, containerName, health, models, metrics } = server;
  const hint = getHint(server);
  const metricTexts = metrics && formatMetrics(metrics);
  return (
    <Card>
      <Row gap="xs">
        <Column isFlexible>
          <TitleRow title={getLlmServerName(server)} />
          <AppText variant="micro" tone="muted" isMonospace numberOfLines={1}>
            {joinLabels(`:${port}`, containerName)}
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
      {metricTexts && Object.values(metricTexts).some(Boolean) && (
        <FigureGrid figures={metricTexts} />
      )}
      {metrics?.kvCachePct !== undefined && (
        <UsageRow
          label="KV cache"
          tone="vram"
          value={formatPercent(metrics.kvCachePct)}
          percent={metrics.kvCachePct}
        />
      )}
      {hint !== null && (
        <AppText variant="caption" tone="muted">
          {hint}
        </AppText>
      )}
    </Card>
  );
}
