import Papa from 'papaparse';

import { flatMapInBatches, splitLines } from '../../telemetry/parseValues';
import { EVALUATION_PREFIX, isEvaluationWord, normalizeMetricName } from '../output/metricNames';
import { splitOutputLines } from '../output/outputLines';
import { parseProgressBar } from '../output/parseProgressBar';
import { ProgressReader } from '../output/ProgressReader';
import type { MetricValue } from './curvePoints';
import type { MetricFormat } from './curveProbes';
import { decodeEvent } from './decodeEvent';

// Decoding this many takes about 15 ms without a JIT.
const EVENT_BATCH_SIZE = 500;
const STEP_COLUMN_PATTERN = /^_?(global_)?(step|iter|iteration)s?$/;

function parseEvents(text: string, path: string): Promise<MetricValue[]> {
  // Keras and `add_scalars` write evaluation values to a directory of their own, with the same tags.
  const isEvaluation = isEvaluationWord(path.split('/').at(-2)?.split('_').at(-1) ?? '');
  const namesByTag = new Map<string, string>();
  function getName(tag: string): string {
    // A mean over an epoch stays apart from the value at each step.
    const name =
      namesByTag.get(tag) ?? normalizeMetricName(tag.replace(/_epoch$/, '_by_epoch'), isEvaluation);
    namesByTag.set(tag, name);
    return name;
  }
  return flatMapInBatches(
    splitLines(text),
    (line) => {
      const { step, values } = decodeEvent(
        Uint8Array.from(atob(line), (character) => character.charCodeAt(0)),
      );
      return values.flatMap(({ tag, value }): MetricValue[] =>
        // The Trainer ends with the mean loss of the whole run.
        value === null || tag === 'train/train_loss'
          ? []
          : [
              {
                name: getName(tag),
                axis: tag.startsWith('epoch_') ? 'epoch' : 'step',
                x: step,
                value,
              },
            ],
      );
    },
    EVENT_BATCH_SIZE,
  );
}

function parseCsv(text: string): Promise<MetricValue[]> {
  const [header = '', ...rows] = splitLines(text);
  const parseRow = (row: string) =>
    Papa.parse<string[]>(row.trim(), { delimiter: ',' }).data[0] ?? [];
  const names = parseRow(header).map((name) =>
    normalizeMetricName(name.trim().replace(/_epoch$/, '_by_epoch')),
  );
  const stepIndex = names.findIndex((name) => STEP_COLUMN_PATTERN.test(name));
  const xIndex = stepIndex >= 0 ? stepIndex : names.indexOf('epoch');
  const axis = stepIndex >= 0 ? 'step' : 'epoch';
  return flatMapInBatches(rows, (row) => {
    const values = parseRow(row).map((cell) => (cell.trim() === '' ? NaN : Number(cell)));
    const x = values[xIndex] ?? NaN;
    return names.flatMap((name, index): MetricValue[] =>
      index === xIndex || Number.isNaN(x) ? [] : [{ name, axis, x, value: values[index] ?? NaN }],
    );
  });
}

async function parseLog(text: string, knownTotalSteps: number | null): Promise<MetricValue[]> {
  const reader = new ProgressReader(knownTotalSteps);
  const lines = await flatMapInBatches(text.split('\n'), splitOutputLines);
  let lastX = 0;
  return flatMapInBatches(lines, (line) => {
    const metrics = [...reader.readLine(line, parseProgressBar(line))];
    const { step, epoch, epochFraction } = reader.getProgress();
    const position = step ?? (epoch === null ? null : epoch + (epochFraction ?? 0));
    if (position === null || metrics.length === 0) return [];
    // In a sample of the log, the counter before an evaluation can be that of its own bar.
    const isEvaluation = metrics.every(([name]) => name.startsWith(EVALUATION_PREFIX));
    lastX = isEvaluation ? Math.max(lastX, position) : position;
    return metrics.map(([name, value]): MetricValue => ({
      name,
      axis: step === null ? 'epoch' : 'step',
      x: lastX,
      value,
    }));
  });
}

/** Yields to the event loop between batches. */
export function parseMetricSample(
  format: MetricFormat,
  text: string,
  { path, knownTotalSteps }: { path: string; knownTotalSteps: number | null },
): Promise<MetricValue[]> {
  if (format === 'events') return parseEvents(text, path);
  return format === 'csv' ? parseCsv(text) : parseLog(text, knownTotalSteps);
}
