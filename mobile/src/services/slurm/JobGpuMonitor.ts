import { createStore } from 'zustand/vanilla';

import { CodedError, getErrorCode } from '../../types/errors';
import type { SshConnection } from '../../types/ssh';
import { quoteShellArgument } from '../shell/quoteShellArgument';
import { EMPTY_READING, SAMPLE_INTERVAL_MS, type Reading } from '../telemetry/engine/Poller';
import { ToolError, type Probe } from '../telemetry/engine/probe';
import { ProbeRunner } from '../telemetry/engine/ProbeRunner';
import type { Gpu, GpuReport } from '../telemetry/gpu/gpu';
import { readGpus } from '../telemetry/gpu/readGpus';
import { wrapPosixScript } from '../terminal/paneLaunch';
import { buildSlurmEnvironment, type SlurmSetup } from './slurmSetup';
import { formatStepCommand, type StepTarget } from './srunCommands';

// After a dropped link, sshd can keep srun's input open for hours. The step ends without it.
const STEP_IDLE_SECONDS = 45;
const STEP_SCRIPT = `exec sh < <(while IFS= read -r -t ${STEP_IDLE_SECONDS} line; do printf '%s\\n' "$line"; done 2>/dev/null)`;
const MAX_ERROR_LENGTH = 2000;

const stepGpusProbe: Probe<number[]> = {
  name: 'slurmStepGpus',
  commands: ['echo "$SLURM_STEP_GPUS"'],
  timeoutMs: 25_000,
  parse: ({ output }) => output.match(/\d+/g)?.map(Number) ?? [],
};

/** Where Slurm confines devices, the tool lists only the job's GPUs, and numbers them from 0. */
function selectJobGpus({ gpus }: GpuReport, indexes: number[]): Gpu[] {
  const jobGpus = gpus.filter(({ index }) => indexes.includes(index));
  return gpus.length > indexes.length && jobGpus.length > 0 ? jobGpus : gpus;
}

/** Reads the GPUs of a running job through one step, until it is disposed or a reading fails. */
export class JobGpuMonitor {
  readonly store = createStore<Reading<Gpu[]>>(() => EMPTY_READING);
  private runner: ProbeRunner | null = null;
  private timer: ReturnType<typeof setTimeout> | undefined;

  /** Replaces any earlier step. */
  start(connection: SshConnection, setup: SlurmSetup, target: StepTarget): void {
    this.stop();
    this.store.setState({ error: null });
    const command = wrapPosixScript(
      `${buildSlurmEnvironment(setup)}\nexec ${formatStepCommand(target)} --job-name=tensorside --unbuffered bash --norc -c ${quoteShellArgument(STEP_SCRIPT)}`,
    );
    let errorText = '';
    const runner = new ProbeRunner(
      createStepConnection(connection, command, (text) => {
        errorText = (errorText + text).slice(-MAX_ERROR_LENGTH);
      }),
      1,
    );
    this.runner = runner;
    const previousReadingTime = this.store.getState().updatedAt;
    this.pollGpus(runner).catch((error: unknown) => {
      if (this.runner !== runner) return;
      const isStepGone = errorText.includes('srun:') || getErrorCode(error) === 'shellUnavailable';
      const stepError =
        this.store.getState().updatedAt === previousReadingTime
          ? new ToolError('slurmStepRefused', errorText)
          : new ToolError('slurmStepEnded');
      this.stop();
      this.store.setState({ error: isStepGone ? stepError : error });
    });
  }

  /** Closing the channel ends the input of the step's shell, and so the step. */
  stop(): void {
    clearTimeout(this.timer);
    this.runner?.dispose();
    this.runner = null;
  }

  private async pollGpus(runner: ProbeRunner): Promise<void> {
    const indexes = await runner.runProbe(stepGpusProbe);
    let report = await readGpus(runner);
    while (this.runner === runner) {
      this.store.setState({ value: selectJobGpus(report, indexes), updatedAt: Date.now() });
      await new Promise((resolve) => (this.timer = setTimeout(resolve, SAMPLE_INTERVAL_MS)));
      report = await readGpus(runner, undefined, report);
    }
  }
}

/** A connection whose one exec channel runs `command`. A second channel would be a second step. */
function createStepConnection(
  connection: SshConnection,
  command: string,
  onErrorText: (text: string) => void,
): SshConnection {
  let hasOpened = false;
  return {
    ...connection,
    async openExec(_command, options) {
      if (hasOpened) throw new CodedError('channelClosed', 'Job step has ended');
      hasOpened = true;
      const channel = await connection.openExec(command, options);
      return {
        ...channel,
        listen: (listener) =>
          channel.listen({
            ...listener,
            onErrorData: (data) => onErrorText(new TextDecoder().decode(data)),
          }),
      };
    },
  };
}
