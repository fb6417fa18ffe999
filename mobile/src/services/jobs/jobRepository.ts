import type { SlurmJob } from '../slurm/slurmJob';
import type { GpuJob } from './groupJobs';
import type { JobRecord } from './jobRecord';
import type { Machine } from './machineProbe';
import type { JobError } from './output/ErrorReader';

/** The parts of a job that can hold tokens. They are read from the server and never stored. */
export interface JobDetails {
  /** As last listed by the GPU tool. */
  gpuJob?: GpuJob;
  /** The lines of a Slurm array. */
  tasks?: SlurmJob[];
  lastLines?: string[];
  error?: JobError | null;
}

/** The jobs of one server. */
export interface JobRepository {
  listJobs(): JobRecord[];
  /** Adds or replaces records. Call `recordMachine` first. */
  saveJobs(jobs: JobRecord[]): void;
  /** Does nothing for an unknown id. */
  updateJob(id: string, update: (job: JobRecord) => JobRecord): void;
  /** Saves the jobs that have just ended, and announces each once. */
  recordEnds(jobs: JobRecord[]): void;
  /** Announces a reboot. */
  recordMachine(machine: Machine): void;
  getDetails(id: string): JobDetails | undefined;
  updateDetails(id: string, details: JobDetails): void;
}
