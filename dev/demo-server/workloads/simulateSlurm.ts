import { appendFileSync, mkdirSync, utimesSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { DemoHost } from '../demoHost';
import { formatPretrainingOutput, PRETRAINING_SECONDS } from './formatJobOutput';
import { simulateGpus } from './simulateGpus';
import { formatNodeRow, formatQueueRow, type NodeRow, type QueueRow } from './slurmListings';
import { getStateDirectory, installTool, writeStateFile, type Simulation } from './toolFiles';

const HOUR_SECONDS = 3600;

const createNodes = (
  first: number,
  usedCounts: number[],
  node: Omit<NodeRow, 'name' | 'usedCount'>,
) =>
  usedCounts.map((usedCount, index) => ({
    ...node,
    name: `gpu${String(first + index).padStart(2, '0')}`,
    usedCount,
  }));

const NODES: NodeRow[] = [
  ...createNodes(1, [8, 8, 6, 8, 7, 8, 8, 8], {
    partition: 'a100*',
    timeLimit: '2-00:00:00',
    model: 'a100',
    gpuCount: 8,
  }),
  ...createNodes(9, [8, 8, 8, 8], {
    partition: 'h100',
    timeLimit: '1-00:00:00',
    model: 'h100',
    gpuCount: 8,
  }),
  ...createNodes(13, [0], { partition: 'short', timeLimit: '30:00', model: 'l40s', gpuCount: 4 }),
];

// A line of "cancelled" is "JOB_ID UNIX_SECONDS". The numbered fields are those of QUEUE_FIELDS.
const SQUEUE_SCRIPT = String.raw`list_jobs() {
  awk -F '\037' -v OFS='\037' 'FILENAME ~ /cancelled$/ { split($0, words, " "); times[words[1]] = words[2]; next }
  $5 ~ /RUNNING|PENDING/ && (time = times[$2] times[$2 "_" $3]) { $5 = "CANCELLED"; $17 = time } 1' "$state/cancelled" "$state/squeue.txt"
}
case $* in *--Format*) list_jobs;;
*) echo 'JOBID      PARTITION NAME         STATE'
  list_jobs | awk -F '\037' '$5 ~ /RUNNING|PENDING/ { printf "%-10s %-9s %-12s %s\n", $2 ($3 == "N/A" ? "" : "_" $3), $7, $25, $5 }';;
esac`;

const SINFO_SCRIPT = String.raw`case $* in
*--version*) echo 'slurm 24.05.4';;
*--Format*) exec cat "$state/sinfo.txt";;
*) awk -F '\037' '{ print $1, $2, $5, $10 }' "$state/sinfo.txt";;
esac`;

// A step runs on this machine, where only it finds the GPU tool.
const SRUN_SCRIPT = `while case $1 in -*) true;; *) false;; esac; do
  case $1 in --jobid=48190) export SLURM_STEP_GPUS=0,1,2,3;; --jobid=*) export SLURM_STEP_GPUS=0;; esac
  shift
done
export SLURM_JOB_ID=48300 PATH="$state/../node/bin:$PATH"
exec "$@"`;

function createQueue({ homeDirectory, environment }: DemoHost, now: number): QueueRow[] {
  const createJob = (JobID: number, Name: string, row: QueueRow): QueueRow => ({
    ...{ JobID, Name, UserName: environment.USER, Partition: 'a100', TimeLimit: '1-00:00:00' },
    ...{ WorkDir: homeDirectory, Command: `${homeDirectory}/${Name}.sbatch` },
    STDOUT: `${homeDirectory}/logs/%x-%j.out`,
    ...row,
  });
  const createRun = (node: string, startedAgo: number, endsIn: number): QueueRow => ({
    ...{ State: 'RUNNING', NodeList: node, BatchHost: node },
    ...{ StartTime: now - startedAgo, EndTime: now + endsIn },
  });
  return [
    createJob(48190, 'pretrain-1b', {
      ...createRun('gpu07', PRETRAINING_SECONDS, 12 * HOUR_SECONDS - PRETRAINING_SECONDS),
      ...{ NodeList: 'gpu[07-08]', TimeLimit: '12:00:00', 'tres-alloc': 'gres/gpu:a100=8' },
    }),
    createJob(48207, 'notebook', {
      ...createRun('gpu05', HOUR_SECONDS, 3 * HOUR_SECONDS),
      ...{ TimeLimit: '4:00:00', 'tres-alloc': 'gres/gpu:a100=1' },
    }),
    ...Array.from({ length: 16 }, (_value, index) =>
      createJob(48214 + index, 'sweep-lr', {
        ...{ ArrayJobID: 48213, ArrayTaskID: index + 1, State: 'PENDING', Reason: 'Priority' },
        ...{ Partition: 'h100', StartTime: now + 2400, 'tres-per-job': 'gres/gpu:h100:8' },
      }),
    ),
    createJob(48102, 'tokenize', {
      ...createRun('gpu03', 3 * HOUR_SECONDS, 41 * 60 - 3 * HOUR_SECONDS),
      State: 'OUT_OF_MEMORY',
    }),
  ];
}

/** Installs the commands of a Slurm login node. `notebookUrl` appears in the log of one job. */
export async function simulateSlurm(host: DemoHost, notebookUrl: string): Promise<Simulation> {
  const startedAt = Date.now();
  writeStateFile(
    host,
    'squeue.txt',
    createQueue(host, Math.floor(startedAt / 1000)).map(formatQueueRow),
  );
  writeStateFile(host, 'sinfo.txt', NODES.map(formatNodeRow));
  writeStateFile(host, 'cancelled', []);
  installTool(host, 'squeue', SQUEUE_SCRIPT);
  installTool(host, 'sinfo', SINFO_SCRIPT);
  installTool(host, 'srun', SRUN_SCRIPT);
  installTool(host, 'scancel', 'for id; do :; done; echo "$id $(date +%s)" >>"$state/cancelled"');
  installTool(host, 'sacct', 'echo "Slurm accounting storage is disabled" >&2; exit 1');

  const getLogPath = (name: string) => path.join(host.homeDirectory, 'logs', name);
  const trainingLogPath = getLogPath('pretrain-1b-48190.out');
  mkdirSync(getLogPath(''), { recursive: true });
  writeFileSync(trainingLogPath, formatPretrainingOutput(0, PRETRAINING_SECONDS));
  writeFileSync(
    getLogPath('notebook-48207.out'),
    `Jupyter Server is running at:\n    ${notebookUrl}\n`,
  );

  const failedLogPath = getLogPath('tokenize-48102.out');
  const failedAt = new Date(startedAt - 1000 * (3 * HOUR_SECONDS - 41 * 60));
  writeFileSync(
    failedLogPath,
    'Loading shard 212\nslurmstepd: error: Detected 1 oom_kill event in StepId=48102.batch.\n',
  );
  utimesSync(failedLogPath, failedAt, failedAt);

  const node = { ...host, binDirectory: path.join(host.binDirectory, '../node/bin') };
  for (const directory of [node.binDirectory, getStateDirectory(node)])
    mkdirSync(directory, { recursive: true });
  const gpus = await simulateGpus(node, {
    name: 'NVIDIA A100-SXM4-80GB',
    memoryMebibytes: 81_920,
    powerLimitWatts: 400,
    loads: [0, 1, 2, 3].map((rank) => ({ utilisation: 96, memoryMebibytes: 61_200 - 150 * rank })),
    startJobs: async () => [{ getPid: (index) => 70_100 + index, update() {}, stop() {} }],
  });

  let loggedSeconds = PRETRAINING_SECONDS;
  return {
    update() {
      gpus.update();
      const seconds = PRETRAINING_SECONDS + (Date.now() - startedAt) / 1000;
      appendFileSync(trainingLogPath, formatPretrainingOutput(loggedSeconds, seconds));
      loggedSeconds = seconds;
    },
    stop: gpus.stop,
  };
}
