import { execFileSync, spawn, spawnSync } from 'node:child_process';
import {
  closeSync,
  constants,
  existsSync,
  mkdirSync,
  openSync,
  readFileSync,
  write,
  writeFileSync,
  writeSync,
} from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import type { DemoHost } from '../demoHost';
import { formatEvaluationOutput, formatTrainingOutput } from './formatJobOutput';
import { getStateDirectory, type Simulation } from './toolFiles';

export interface SimulatedJob extends Simulation {
  /** The process on a GPU. Null on another job's GPU, and once the process has ended. */
  getPid(gpuIndex: number): number | null;
}

const EVALUATION_SECONDS = 90;
const EVALUATION_SUITES = ['mmlu', 'gsm8k', 'humaneval'];
const TRAINING_ARGUMENTS = 'train.py --cfg 7b.yaml';
const START_TIMEOUT_MS = 10_000;

/** A stand-in for the GPU's device node, which the app expects a GPU process to hold open. */
function getDevicePath(host: DemoHost, gpuIndex: number): string {
  const directory = path.join(getStateDirectory(host), 'dev');
  mkdirSync(directory, { recursive: true });
  return path.join(directory, `nvidia${gpuIndex}`);
}

function getLogPath(host: DemoHost, name: string): string {
  const directory = path.join(host.homeDirectory, 'logs');
  mkdirSync(directory, { recursive: true });
  return path.join(directory, name);
}

/** An idle process with the command line `command`. `output` is a descriptor for its stdout. */
export function startIdleJob(
  host: DemoHost,
  command: string,
  gpuIndex: number,
  output: number | 'ignore' = 'ignore',
): SimulatedJob {
  const device = openSync(getDevicePath(host, gpuIndex), 'w');
  // The shell waits on stdin, so it also ends when this process does.
  const child = spawn('/bin/bash', {
    argv0: command,
    cwd: host.homeDirectory,
    env: host.environment,
    stdio: ['pipe', output, output, device],
  });
  closeSync(device);
  const isRunning = () => child.exitCode === null && child.signalCode === null;
  return {
    getPid: (index) => (index === gpuIndex && isRunning() ? (child.pid ?? null) : null),
    update() {},
    stop: () => void child.kill('SIGKILL'),
  };
}

/** Short runs that write to a log file, one after another, so that a job ends between two connections. */
export function startEvaluationJobs(host: DemoHost, gpuIndex: number): SimulatedJob {
  function startRun(runIndex: number) {
    const suite = EVALUATION_SUITES[runIndex % EVALUATION_SUITES.length] ?? '';
    const log = openSync(getLogPath(host, `eval-${suite}.log`), 'w');
    const job = startIdleJob(host, `python eval.py --suite ${suite}`, gpuIndex, log);
    return { runIndex, suite, log, job, startedAt: Date.now() };
  }
  function stopRun(): void {
    run.job.stop();
    closeSync(run.log);
  }
  let run = startRun(0);
  return {
    getPid: (index) => run.job.getPid(index),
    update() {
      if (run.job.getPid(gpuIndex) === null) return;
      const seconds = Math.min(EVALUATION_SECONDS, (Date.now() - run.startedAt) / 1000);
      writeSync(run.log, formatEvaluationOutput(run.suite, seconds, EVALUATION_SECONDS));
      if (seconds < EVALUATION_SECONDS) return;
      stopRun();
      run = startRun(run.runIndex + 1);
    },
    stop: stopRun,
  };
}

/** Each rank runs the commands that arrive on the FIFO of its GPU, and ends when that closes. */
function buildLauncherScript(host: DemoHost, gpuIndexes: number[], pidsPath: string): string {
  const rankLines = gpuIndexes.map((index) => {
    const devicePath = getDevicePath(host, index);
    return `(exec -a 'python ${TRAINING_ARGUMENTS}' /bin/bash <'${devicePath}') & pids="$pids $!"`;
  });
  return [
    `trap 'kill $(jobs -p); wait; exit' TERM HUP INT`,
    ...rankLines,
    `echo $pids >'${pidsPath}.new'; mv '${pidsPath}.new' '${pidsPath}'`,
    // As torchrun does, the launcher ends every rank when one has ended.
    'wait -n; kill $(jobs -p) 2>/dev/null; wait',
  ].join('\n');
}

function isProcessRunning(pid: number): boolean {
  try {
    // Signal 0 only tests whether the process exists.
    return process.kill(pid, 0);
  } catch {
    return false;
  }
}

/** A launcher with one rank per GPU: in the demo's tmux server, or with a log file without tmux. */
export async function startTrainingJob(
  host: DemoHost,
  gpuIndexes: number[],
): Promise<SimulatedJob> {
  const scriptPath = path.join(getStateDirectory(host), 'launcher.sh');
  const pidsPath = path.join(getStateDirectory(host), 'rank-pids');
  const devicePaths = gpuIndexes.map((index) => getDevicePath(host, index));
  execFileSync('mkfifo', devicePaths);
  const rankInputs = devicePaths.map((devicePath) =>
    openSync(devicePath, constants.O_RDWR | constants.O_NONBLOCK),
  );
  writeFileSync(scriptPath, buildLauncherScript(host, gpuIndexes, pidsPath));

  const launcherName = `torchrun --nproc-per-node ${gpuIndexes.length} ${TRAINING_ARGUMENTS}`;
  const command = `exec -a '${launcherName}' /bin/bash <'${scriptPath}'`;
  const options = { cwd: host.homeDirectory, env: host.environment, stdio: 'ignore' } as const;
  if (spawnSync('tmux', ['-u', 'new-session', '-d', '-s', 'llm', command], options).status !== 0) {
    spawn('/bin/bash', ['-c', `${command} >'${getLogPath(host, 'train.log')}' 2>&1`], options);
  }
  const deadline = Date.now() + START_TIMEOUT_MS;
  while (!existsSync(pidsPath) && Date.now() < deadline) await sleep(5);

  let pids = readFileSync(pidsPath, 'utf8').trim().split(' ').map(Number);
  const startedAt = Date.now();
  return {
    getPid: (gpuIndex) => pids[gpuIndexes.indexOf(gpuIndex)] ?? null,
    update() {
      if (!pids.every(isProcessRunning)) pids = [];
      const [firstRankInput] = rankInputs;
      if (pids.length === 0 || firstRankInput === undefined) return;
      const output = formatTrainingOutput((Date.now() - startedAt) / 1000);
      // The write fails once a suspended rank has let its FIFO fill up. That output is dropped.
      write(firstRankInput, `printf %s "${output}"\n`, () => {});
    },
    stop: () => rankInputs.forEach((descriptor) => closeSync(descriptor)),
  };
}
