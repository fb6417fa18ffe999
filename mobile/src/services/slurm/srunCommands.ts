import { z } from 'zod';

import type { SlurmDetails } from '../jobs/jobRecord';
import { quoteShellArgument } from '../shell/quoteShellArgument';
import type { TerminalRequest } from '../terminal/paneLaunch';
import type { GpuPool } from './partitionProbe';
import { buildSlurmEnvironment, type SlurmSetup } from './slurmSetup';

const LOGIN_SHELL_ARGUMENTS = '--pty "$SHELL" -l';
// Without a limit, srun retries for as long as the job has no room for a step.
const STEP_WAIT_SECONDS = 15;

/** The values of the form that requests GPUs. */
export function createAllocationSchema({ timeLimitSeconds }: GpuPool) {
  return z.object({
    gpuCount: z
      .string()
      .trim()
      .regex(/^[1-9]\d{0,2}$/, 'Enter a number, such as 1'),
    hours: z
      .string()
      .transform((text) => Number(text.replace(',', '.')))
      .refine((hours) => hours >= 0.01 && hours <= 8760, 'Enter hours, such as 2 or 0.5')
      .refine(
        (hours) => 60 * Math.round(60 * hours) <= (timeLimitSeconds ?? Infinity),
        'Longer than the partition allows',
      ),
    account: z.string().trim().regex(/^\S*$/, 'An account has no spaces'),
  });
}

export type StepTarget = Pick<SlurmDetails, 'rawJobId' | 'batchHost'>;
type Allocation = z.output<ReturnType<typeof createAllocationSchema>>;

export function getDefaultAllocation({ timeLimitSeconds }: GpuPool) {
  const hours = Math.min(1, Math.floor((timeLimitSeconds ?? Infinity) / 36) / 100);
  return { gpuCount: '1', hours: String(hours), account: '' };
}

/** Quotes only where needed, since the user reads the command. */
function formatOption(name: string, value: string): string {
  return `--${name}=${/^[\w.:@-]+$/.test(value) ? value : quoteShellArgument(value)}`;
}

export function formatAllocationCommand(pool: GpuPool, allocation: Allocation): string {
  const minutes = Math.round(60 * allocation.hours);
  const time = `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')}:00`;
  return [
    'srun',
    formatOption('partition', pool.partition),
    formatOption('gres', ['gpu', pool.model, allocation.gpuCount].filter(Boolean).join(':')),
    formatOption('time', time),
    ...(allocation.account ? [formatOption('account', allocation.account)] : []),
    LOGIN_SHELL_ARGUMENTS,
  ].join(' ');
}

/** Prints the command, so that a wait in the queue is not an empty screen. */
export function createAllocationRequest(
  setup: SlurmSetup,
  pool: GpuPool,
  allocation: Allocation,
): TerminalRequest {
  const command = formatAllocationCommand(pool, allocation);
  return {
    title: `srun ${pool.partition}`,
    script: `${buildSlurmEnvironment(setup)}
printf '%s\\n' ${quoteShellArgument(command)}
${command}`,
  };
}

/** A step beside the job's own, on the node that runs its script. */
export function formatStepCommand({ rawJobId, batchHost }: StepTarget): string {
  return [
    `srun ${formatOption('jobid', rawJobId)} --overlap --nodes=1 --ntasks=1`,
    ...(batchHost ? [formatOption('nodelist', batchHost)] : []),
    `--immediate=${STEP_WAIT_SECONDS}`,
  ].join(' ');
}

export function createJobShellRequest(
  setup: SlurmSetup,
  title: string,
  target: StepTarget,
): TerminalRequest {
  return {
    title,
    script: `${buildSlurmEnvironment(setup)}\n${formatStepCommand(target)} ${LOGIN_SHELL_ARGUMENTS}`,
  };
}
