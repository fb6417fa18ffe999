import { z } from 'zod';

import { timestampSchema } from '../../types/profile';
import { formatDuration } from '../formatValues';

export const ALERT_METRICS = ['gpuTemp', 'vram', 'gpuIdle', 'mem', 'disk', 'llmDown'] as const;
export type AlertMetric = (typeof ALERT_METRICS)[number];

const MAX_DURATION_SECONDS = 86_400;

export const alertRuleSchema = z.object({
  profileId: z.uuid(),
  metric: z.enum(ALERT_METRICS),
  threshold: z.number(),
  durationSec: z.number().int().nonnegative(),
  enabled: z.boolean(),
  /** A muted rule still enters the history, but shows no banner. */
  isMuted: z.boolean(),
});

export const alertEventSchema = z.object({
  id: z.uuid(),
  profileId: z.uuid(),
  ruleMetric: z.enum(ALERT_METRICS),
  /** The worst reading when the alert fired. */
  value: z.number(),
  /** What crossed the threshold, such as "GPU 1" or "/data". */
  subjects: z.array(z.string()),
  at: timestampSchema,
  cleared: z.boolean(),
});

export type AlertRule = z.infer<typeof alertRuleSchema>;
export type AlertEvent = z.infer<typeof alertEventSchema>;

interface MetricDefinition {
  label: string;
  alertTitle: string;
  /** Null for a rule without a threshold. */
  unit: '°C' | '%' | null;
  firesBelowThreshold?: boolean;
  threshold: number;
  durationSec: number;
}

export const METRIC_DEFINITIONS: Record<AlertMetric, MetricDefinition> = {
  gpuTemp: {
    label: 'GPU temperature',
    alertTitle: 'GPU running hot',
    unit: '°C',
    threshold: 85,
    durationSec: 30,
  },
  vram: {
    label: 'VRAM',
    alertTitle: 'VRAM nearly full',
    unit: '%',
    threshold: 95,
    durationSec: 30,
  },
  gpuIdle: {
    label: 'Idle GPU',
    alertTitle: 'GPU idle',
    unit: '%',
    firesBelowThreshold: true,
    threshold: 5,
    durationSec: 600,
  },
  mem: {
    label: 'Memory',
    alertTitle: 'Memory nearly full',
    unit: '%',
    threshold: 90,
    durationSec: 30,
  },
  disk: {
    label: 'Disk',
    alertTitle: 'Disk nearly full',
    unit: '%',
    threshold: 90,
    durationSec: 30,
  },
  // Its readings are 1 for a server that is down, and 0 otherwise.
  llmDown: {
    label: 'LLM server down',
    alertTitle: 'LLM server down',
    unit: null,
    threshold: 0,
    durationSec: 30,
  },
};

export function findRule(
  savedRules: AlertRule[],
  profileId: string,
  metric: AlertMetric,
): AlertRule {
  const { threshold, durationSec } = METRIC_DEFINITIONS[metric];
  return (
    savedRules.find((rule) => rule.profileId === profileId && rule.metric === metric) ?? {
      profileId,
      metric,
      threshold,
      durationSec,
      enabled: true,
      isMuted: false,
    }
  );
}

export function createRuleFormSchema(metric: AlertMetric) {
  const maxThreshold = METRIC_DEFINITIONS[metric].unit === '°C' ? 150 : 100;
  const createNumberField = (pattern: RegExp, maximum: number, message: string) =>
    z
      .string()
      .trim()
      .regex(pattern, message)
      .transform((text) => Number(text.replace(',', '.')))
      .refine((value) => value <= maximum, message);
  return z.object({
    threshold: createNumberField(
      /^\d+([.,]\d+)?$/,
      maxThreshold,
      `Enter a number from 0 to ${maxThreshold}`,
    ),
    durationSec: createNumberField(
      /^\d+$/,
      MAX_DURATION_SECONDS,
      'Enter whole seconds, up to 86400',
    ),
  });
}

function formatMetricValue(metric: AlertMetric, value: number): string {
  return `${Number(value.toFixed(1))}${METRIC_DEFINITIONS[metric].unit === '%' ? '%' : '\u00a0°C'}`;
}

/** "Above 85 °C for 30 s". */
export function describeRule({ metric, threshold, durationSec }: AlertRule): string {
  const { unit, firesBelowThreshold } = METRIC_DEFINITIONS[metric];
  const condition = unit
    ? `${firesBelowThreshold ? 'Below' : 'Above'} ${formatMetricValue(metric, threshold)}`
    : 'Not answering';
  return durationSec === 0 ? condition : `${condition} for ${formatDuration(durationSec)}`;
}

/** "GPU 1, 2 · 87 °C". */
export function describeEvent({ ruleMetric, subjects, value }: AlertEvent): string {
  const subjectText = subjects.join(', ').replace(/, GPU /g, ', ');
  if (!METRIC_DEFINITIONS[ruleMetric].unit) return subjectText;
  return `${subjectText} · ${formatMetricValue(ruleMetric, value)}`;
}
