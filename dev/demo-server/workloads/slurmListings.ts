import { QUEUE_FIELDS } from '../../../mobile/src/services/slurm/jobProbes';
import { FIELD_SEPARATOR } from '../../../mobile/src/services/slurm/slurmSetup';

export type QueueRow = Partial<Record<(typeof QUEUE_FIELDS)[number], string | number>>;

export interface NodeRow {
  name: string;
  partition: string;
  timeLimit: string;
  model: string;
  gpuCount: number;
  usedCount: number;
  state?: string;
}

/** A line of squeue, in the format that the app asks for. */
export function formatQueueRow(row: QueueRow): string {
  const values: QueueRow = { ArrayJobID: row.JobID, BatchFlag: 1, exit_code: 0, ...row };
  return QUEUE_FIELDS.map((field) => values[field] ?? 'N/A').join(FIELD_SEPARATOR);
}

/** A line of sinfo, in the format that the app asks for. */
export function formatNodeRow(node: NodeRow): string {
  const { name, partition, timeLimit, model, gpuCount, usedCount } = node;
  const state = node.state ?? (usedCount === 0 ? 'idle' : 'mixed');
  return [
    ...[name, partition, 'up', timeLimit, state, `${8 * usedCount}/${96 - 8 * usedCount}/0/96`],
    ...[1_024_000, 64_000 * usedCount, `gpu:${model}:${gpuCount}(S:0-1)`],
    `gpu:${model}:${usedCount}(IDX:${usedCount > 0 ? `0-${usedCount - 1}` : 'N/A'})`,
  ].join(FIELD_SEPARATOR);
}
