import { execFileSync, spawn, spawnSync } from 'node:child_process';
import {
  appendFileSync,
  closeSync,
  constants,
  existsSync,
  mkdirSync,
  openSync,
  readFileSync,
  utimesSync,
  write,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import type { DemoHost } from '../demoHost';
import { formatEventFileName } from './encodeEvents';
import {
  encodeTrainingEvents,
  EVALUATION_TRACEBACK,
  formatEvaluationOutput,
  formatTrainingOutput,
  getTrainingStep,
  STALLED_OUTPUT,
} from './formatJobOutput';
import { getStateDirectory, type Simulation } from './toolFiles';

export interface SimulatedJob extends Simulation {
  /** The process on a GPU. Null on another job's GPU, and once the process has ended. */
  getPid(gpuIndex: number): number | null;
}

const CRASH_DELAY_MS = 8000;
const STALL_MS = 14 * 60_000;
const TRAINING_ARGUMENTS = 'train.py --cfg 7b.yaml --output_dir runs/sft-7b';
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

/** With `crashes`, it fails soon after an app has first listed it, so that the app sees it end. */
export function startEvaluationJob(
  host: DemoHost,
  gpuIndex: number,
  crashes: boolean,
): SimulatedJob {
  const logPath = getLogPath(host, 'eval.log');
  const job = startLoggingJob(host, 'python eval.py --suite mmlu --bs 16', gpuIndex, logPath);
  const startedAt = Date.now();
  let crashAt = Infinity;
  return {
    ...job,
    update() {
      if (job.getPid(gpuIndex) === null) return;
      appendFileSync(logPath, formatEvaluationOutput((Date.now() - startedAt) / 1000));
      if (crashes && existsSync(path.join(getStateDirectory(host), 'listed')))
        crashAt = Math.min(crashAt, Date.now() + CRASH_DELAY_MS);
      if (Date.now() < crashAt) return;
      appendFileSync(logPath, EVALUATION_TRACEBACK);
      job.stop();
    },
  };
}

export function startStalledJob(host: DemoHost, gpuIndex: number): SimulatedJob {
  const logPath = getLogPath(host, 'prep.log');
  const job = startLoggingJob(host, 'python prep.py', gpuIndex, logPath);
  const lastOutputTime = new Date(Date.now() - STALL_MS);
  appendFileSync(logPath, STALLED_OUTPUT);
  utimesSync(logPath, lastOutputTime, lastOutputTime);
  return job;
}

function startLoggingJob(
  host: DemoHost,
  command: string,
  gpuIndex: number,
  logPath: string,
): SimulatedJob {
  const log = openSync(logPath, 'a');
  const job = startIdleJob(host, command, gpuIndex, log);
  closeSync(log);
  return job;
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
  const eventPath = path.join(host.homeDirectory, 'runs/sft-7b', formatEventFileName(pids[0] ?? 0));
  mkdirSync(path.dirname(eventPath), { recursive: true });
  let loggedStep = 0;
  return {
    getPid: (gpuIndex) => pids[gpuIndexes.indexOf(gpuIndex)] ?? null,
    update() {
      if (!pids.every(isProcessRunning)) pids = [];
      const [firstRankInput] = rankInputs;
      if (pids.length === 0 || firstRankInput === undefined) return;
      const seconds = (Date.now() - startedAt) / 1000;
      const output = formatTrainingOutput(seconds);
      appendFileSync(eventPath, encodeTrainingEvents(loggedStep, getTrainingStep(seconds)));
      loggedStep = getTrainingStep(seconds);
      // The write fails once a suspended rank has let its FIFO fill up. That output is dropped.
      write(firstRankInput, `printf %s "${output}"\n`, () => {});
    },
    stop: () => rankInputs.forEach((descriptor) => closeSync(descriptor)),
  };
}
