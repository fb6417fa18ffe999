import type { LogSource } from '../../../types/logSource';
import type { ProbeRunner } from '../../telemetry/engine/ProbeRunner';
import { listPathArguments } from '../jobNames';
import { isActive, isArrayTask, type JobRecord } from '../jobRecord';
import type { JobRepository } from '../jobRepository';
import { hasOwnRun } from '../jobStatus';
import type { Machine } from '../machineProbe';
import { LOSS } from '../output/metricNames';
import { listRemainingSources } from '../readEndedJobs';
import { applyCurves } from './applyCurves';
import { combineCurves, CurveBuffer, type JobCurves, type MetricValue } from './curvePoints';
import {
  createMetricSampleProbe,
  createMetricSearchProbe,
  type MetricFormat,
  type SampleCursor,
  type SearchScope,
} from './curveProbes';
import { parseMetricSample } from './parseMetricSample';

const MAX_FILE_COUNT = 4;
// A writer can create its file late, so the search is repeated at doubling intervals.
const FIRST_SEARCH_DELAY_MS = 20_000;
const CLOCK_TOLERANCE_SECONDS = 5;
const NO_CURVES: JobCurves = { curves: [], source: null };

/** Reads the curves of one job from its event files or CSV file, or else from its output. */
export class JobCurveReader {
  private readonly states = new Map<string, { cursor: SampleCursor; buffer: CurveBuffer }>();
  private nextSearchAt = 0;
  private searchDelayMs = FIRST_SEARCH_DELAY_MS;
  private finalCurves: JobCurves | null = null;

  constructor(
    private readonly jobId: string,
    private readonly repository: JobRepository,
  ) {}

  async readCurves(runner: ProbeRunner, machine: Machine): Promise<JobCurves> {
    const job = this.repository.listJobs().find(({ id }) => id === this.jobId);
    if (!job?.isOwn || !hasOwnRun(job)) return NO_CURVES;
    if (this.finalCurves) return this.finalCurves;
    const paths = await this.findMetricPaths(runner, job, machine);
    const format = paths[0]?.endsWith('.csv') ? 'csv' : 'events';
    let result = await this.readSources(
      runner,
      job,
      format,
      paths.map((path) => ({ kind: 'file', path })),
    );
    if (!result.curves.some(({ name }) => name === LOSS)) {
      const sources = listRemainingSources(job, this.repository.listJobs());
      const logResult = await this.readSources(runner, job, 'log', sources);
      if (logResult.curves.length > 0) result = logResult;
    }
    this.repository.updateJob(job.id, (latest) => applyCurves(latest, result.curves));
    if (!isActive(job)) this.finalCurves = result;
    return result;
  }

  private getScope(job: JobRecord): SearchScope[] {
    const gpuJob = this.repository.getDetails(job.id)?.gpuJob;
    if (job.directory === null) return [];
    const root = gpuJob?.container ? `/proc/${gpuJob.launcher.pid}/root` : '';
    return [
      {
        root,
        directory: job.directory,
        paths: listPathArguments(gpuJob?.command ?? ''),
        node: job.slurm?.taskCounts ? '' : job.slurm?.batchHost,
      },
    ];
  }

  private async findMetricPaths(
    runner: ProbeRunner,
    job: JobRecord,
    machine: Machine,
  ): Promise<string[]> {
    const [scope] = this.getScope(job);
    const startedAt = job.startedAt ?? job.seenAt;
    const endedAt = job.endedAt ?? Date.now();
    const isSettled = !isActive(job) && job.metricPaths.length > 0;
    // The tasks of an array share a directory and nodes, so only a task's log is surely its own.
    if (!scope || isArrayTask(job) || isSettled || Date.now() < this.nextSearchAt)
      return job.metricPaths;
    const getServerSeconds = (time: number) => (time - machine.clockOffsetMs) / 1000;
    const search = {
      job: scope,
      otherJobs: this.repository
        .listJobs()
        .filter(
          (other) =>
            other.id !== job.id &&
            other.state !== 'waiting' &&
            (other.endedAt ?? Infinity) > startedAt &&
            (other.startedAt ?? 0) < endedAt,
        )
        .flatMap((other) => this.getScope(other)),
      pids: job.pids,
      start: getServerSeconds(startedAt) - CLOCK_TOLERANCE_SECONDS,
      end: getServerSeconds(endedAt) + CLOCK_TOLERANCE_SECONDS,
    };
    const foundPaths = await runner.runProbe(createMetricSearchProbe(search, getRunningPid(job)));
    this.nextSearchAt = Date.now() + this.searchDelayMs;
    this.searchDelayMs *= 2;
    const metricPaths =
      foundPaths.length > 0 ? foundPaths.slice(0, MAX_FILE_COUNT) : job.metricPaths;
    this.repository.updateJob(job.id, (latest) => ({ ...latest, metricPaths }));
    return metricPaths;
  }

  private async readSources(
    runner: ProbeRunner,
    job: JobRecord,
    format: MetricFormat,
    sources: LogSource[],
  ): Promise<JobCurves> {
    const buffers: CurveBuffer[] = [];
    let curveSource: JobCurves['source'] = null;
    for (const source of sources) {
      const key = JSON.stringify(source);
      const previous = this.states.get(key);
      const path = source.kind === 'file' ? source.path : null;
      // A pane's history and a container's last lines shift, so they are read from their start.
      const cursor = (path !== null && previous?.cursor) || { offset: 0, checksum: 0 };
      const sample = await runner.runProbe(
        createMetricSampleProbe(format, source, cursor, getRunningPid(job)),
      );
      if (!sample) continue;
      const values = await parseMetricSample(format, sample.text, {
        path: path ?? '',
        knownTotalSteps: job.progress.totalSteps,
      });
      // Points that have left a pane's history are kept.
      const buffer =
        previous && (sample.isContinuation || path === null) ? previous.buffer : new CurveBuffer();
      if (!isFromLaterCommand(job, source, values)) await buffer.addValues(values);
      this.states.set(key, { cursor: sample.cursor, buffer });
      buffers.push(buffer);
      if (buffer.listSeries().length > 0) curveSource ??= { format, path };
    }
    return { curves: combineCurves(buffers), source: curveSource };
  }
}

/** The pane of an ended job still holds its run only if the last loss there is the job's. */
function isFromLaterCommand(job: JobRecord, source: LogSource, values: MetricValue[]): boolean {
  if (isActive(job) || source.kind !== 'tmux') return false;
  return values.filter(({ name }) => name === LOSS).at(-1)?.value !== job.progress.loss;
}

function getRunningPid(job: JobRecord): number | null {
  return isActive(job) ? (job.pids.at(-1) ?? null) : null;
}
