import { z } from 'zod';

import { timestampSchema } from '../../types/profile';
import { requireOutput, type Probe } from '../telemetry/engine/probe';
import { flatMapInBatches } from '../telemetry/parseValues';
import { parseGres, type GpuCount } from './parseGres';
import { parseDurationSeconds } from './parseSlurmValues';
import {
  buildSlurmCommand,
  CONTROLLER_ERROR_PATTERNS,
  CONTROLLER_TIMEOUT_MS,
  FIELD_SEPARATOR,
  formatFieldList,
  LINES_PER_BATCH,
  MAX_LISTING_BYTES,
  slurmSetupSchema,
  type SlurmSetup,
} from './slurmSetup';

// StateLong calls a reserved node that runs a job "mixed".
const FIRST_VERSION_WITH_STATE_FLAGS = 21.08;
// A node that is powered down to save energy starts for a job. Any other flag withholds the node.
const USABLE_STATE =
  /^(idle|mixed)(\+(cloud|dynamic\w*|completing|powered_down|powering_up))*[~#+]?$/;

/** The GPUs of one model in one partition. */
const gpuPoolSchema = z.object({
  partition: z.string(),
  model: z.string(),
  isUp: z.boolean(),
  timeLimitSeconds: z.number().nullable(),
  totalCount: z.number(),
  freeCount: z.number(),
  maxFreePerNode: z.number(),
});

/** The last reading of a cluster's GPUs. Its own counts include each node once. */
export const clusterSnapshotSchema = z.object({
  seenAt: timestampSchema,
  /** True when a later attempt to read the cluster failed. */
  isOutdated: z.boolean(),
  setup: slurmSetupSchema,
  /** The first and last GPU node and their number. Equal for two login nodes of one cluster. */
  inventoryKey: z.string(),
  pools: z.array(gpuPoolSchema),
  totalCount: z.number(),
  freeCount: z.number(),
});

export type GpuPool = z.infer<typeof gpuPoolSchema>;
export type ClusterSnapshot = z.infer<typeof clusterSnapshotSchema>;

/** GPUs that are in use without a model are taken from the node's models in order. */
function countUnusedGpus(gres: string, gresUsed: string): (GpuCount & { unusedCount: number })[] {
  const counts = new Map<string, number>();
  // A node can list a model once for each socket.
  for (const { model, count } of parseGres(gres))
    counts.set(model, (counts.get(model) ?? 0) + count);
  const usedGpus = parseGres(gresUsed);
  const sumUsed = (isIncluded: (model: string) => boolean) =>
    usedGpus.reduce((sum, { model, count }) => sum + (isIncluded(model) ? count : 0), 0);
  let unassignedCount = sumUsed((model) => !counts.has(model));
  return [...counts].map(([model, count]) => {
    const remainingCount = Math.max(0, count - sumUsed((usedModel) => usedModel === model));
    const takenCount = Math.min(remainingCount, unassignedCount);
    unassignedCount -= takenCount;
    return { model, count, unusedCount: remainingCount - takenCount };
  });
}

async function parseNodes(output: string, setup: SlurmSetup): Promise<ClusterSnapshot> {
  const pools = new Map<string, GpuPool>();
  const totalCounts = new Map<string, number>();
  const freeCounts = new Map<string, number>();
  await flatMapInBatches(
    output.split('\n'),
    (line) => {
      const [node, name = '', availability, timeLimit, state = '', cpus = '', ...cells] =
        line.split(FIELD_SEPARATOR);
      const [memory, usedMemory, gres = '', gresUsed = ''] = cells;
      const partition = name.replace(/\*$/, '');
      const isUp = availability === 'up';
      // A job also needs a core and some memory. `cpus` is "allocated/idle/other/total".
      const isUsable =
        isUp &&
        USABLE_STATE.test(state) &&
        cpus.split('/')[1] !== '0' &&
        !(Number(usedMemory) >= Number(memory));
      for (const { model, count, unusedCount } of countUnusedGpus(gres, gresUsed)) {
        const freeCount = isUsable ? unusedCount : 0;
        const pool = pools.get(`${partition} ${model}`) ?? {
          ...{ partition, model, isUp, timeLimitSeconds: parseDurationSeconds(timeLimit) },
          ...{ totalCount: 0, freeCount: 0, maxFreePerNode: 0 },
        };
        pool.totalCount += count;
        pool.freeCount += freeCount;
        pool.maxFreePerNode = Math.max(pool.maxFreePerNode, freeCount);
        pools.set(`${partition} ${model}`, pool);
        totalCounts.set(`${node} ${model}`, count);
        if (isUsable) freeCounts.set(`${node} ${model}`, freeCount);
      }
      return [];
    },
    LINES_PER_BATCH,
  );
  const sumValues = (counts: Map<string, number>) =>
    [...counts.values()].reduce((sum, count) => sum + count, 0);
  const nodeKeys = [...totalCounts.keys()];
  return {
    seenAt: Date.now(),
    isOutdated: false,
    setup,
    inventoryKey: [nodeKeys[0], nodeKeys.at(-1), nodeKeys.length].join(),
    pools: [...pools.keys()].sort().flatMap((key) => pools.get(key) ?? []),
    totalCount: sumValues(totalCounts),
    freeCount: sumValues(freeCounts),
  };
}

export function createPartitionProbe(setup: SlurmSetup): Probe<ClusterSnapshot> {
  const hasStateFlags = Number(setup.version) >= FIRST_VERSION_WITH_STATE_FLAGS;
  const fields = formatFieldList([
    ...['NodeList', 'Partition', 'Available', 'Time'],
    hasStateFlags ? 'StateComplete' : 'StateLong',
    ...['CPUsState', 'Memory', 'AllocMem', 'Gres', 'GresUsed'],
  ]);
  return {
    name: 'slurmNodes',
    commands: [buildSlurmCommand(setup, `sinfo --Node --noheader --Format ${fields}`)],
    timeoutMs: CONTROLLER_TIMEOUT_MS,
    maxOutputBytes: MAX_LISTING_BYTES,
    parse: (result) => parseNodes(requireOutput(result, CONTROLLER_ERROR_PATTERNS), setup),
  };
}
