export interface JobError {
  /** Such as "KeyError", or the name of a fatal signal. */
  type: string;
  message: string;
  kind: 'crashed' | 'outOfMemory' | 'stopped';
  /** The end of its traceback, with the exception as the last line. */
  lines: string[];
}

const MAX_TRACEBACK_LINE_COUNT = 40;

const TRACEBACK_PATTERN = /Traceback \(most recent call last\)|^\s+File ".*", line \d+/;
const EXCEPTION_PATTERN = /^(?:\w+\.)*([A-Z_]\w*|gaierror|timeout|error)(?:\(\w+\))?(?::\s*(.*))?$/;
const EXCEPTION_NAME_PATTERN = /(Error|Exception|Interrupt)$/;
// Python reports these and goes on.
const IGNORED_TRACEBACK_PATTERN = /^(Exception ignored|Exception in thread|--- Logging error)/;
// What a launcher raises for a failed rank, and what the other ranks raise once it has gone.
const SECONDARY_PATTERN =
  /^(ChildFailedError|ProcessRaisedException|ProcessExitedException|CalledProcessError|SignalException|Dist(Backend|Network|Store)Error|EngineDeadError|SystemExit)\b|Connection (closed|reset) by peer|NCCL communicator was aborted|Engine core initialization failed/;
const OUT_OF_MEMORY_PATTERN =
  /^(OutOfMemoryError|\w*MemoryError|ResourceExhaustedError)\b|out of memory|OUT_OF_MEMORY|_ALLOC_FAILED|OOM when|can't allocate memory|bad_alloc/i;
const RECOVERY_PATTERN = /\b(retrying|skipping|continuing|falling back|recovered)\b/i;
const INTERRUPT_PATTERN = /^KeyboardInterrupt|got signal: (1|2|15)\b|SIG(TERM|INT|HUP|KILL)\b/;

// What a shell, a runtime or the kernel prints when there is no traceback.
const FATAL_LINES: [pattern: RegExp, type: string, kind: JobError['kind']][] = [
  [/oom[-_]kill|^(CUDA|HIP) (error: )?out of memory/i, 'Out of memory', 'outOfMemory'],
  [/Segmentation fault|\bSIGSEGV\b/, 'Segmentation fault', 'crashed'],
  [/(^|\d\s+)Bus error|\bSIGBUS\b/, 'Bus error', 'crashed'],
  [/(^|\d\s+)Illegal instruction/, 'Illegal instruction', 'crashed'],
  [/(^|\d\s+)Aborted( {2}| \(core|$)|^terminate called|\bSIGABRT\b/, 'Aborted', 'crashed'],
  [
    /(^|\d\s+|\]\+?\s*)(Terminated|Killed|Hangup)( {2}|$)|\^C$|Detected KeyboardInterrupt/,
    'Signal',
    'stopped',
  ],
];

function classifyException(text: string): JobError['kind'] {
  if (OUT_OF_MEMORY_PATTERN.test(text)) return 'outOfMemory';
  const isSignal =
    INTERRUPT_PATTERN.test(text) && /^Keyboard/.test(text) !== SECONDARY_PATTERN.test(text);
  return isSignal ? 'stopped' : 'crashed';
}

/** Finds the error that a job's output ends with. */
export class ErrorReader {
  private traceback: string[] | null = null;
  private isTracebackIgnored = false;
  private rootError: JobError | null = null;
  private secondaryError: JobError | null = null;
  private survivedError: JobError | null = null;

  /** Returns true when the line is part of an error. */
  readLine(line: string, isLastLine: boolean): boolean {
    if (IGNORED_TRACEBACK_PATTERN.test(line)) return (this.isTracebackIgnored = true);
    if (TRACEBACK_PATTERN.test(line)) this.traceback ??= [];
    const [, type, message = ''] = EXCEPTION_PATTERN.exec(line) ?? [];
    const isBareException =
      type && EXCEPTION_NAME_PATTERN.test(type) && (isLastLine || OUT_OF_MEMORY_PATTERN.test(line));
    const lines = [...(this.traceback ?? []), line].slice(-MAX_TRACEBACK_LINE_COUNT);
    if (type && (this.traceback || isBareException)) {
      const text = `${type} ${message}`;
      const error = {
        type,
        message: message.replace(/^\[Errno \d+\] /, ''),
        lines,
        kind: classifyException(text),
      };
      if (!this.isTracebackIgnored) this.addError(error, SECONDARY_PATTERN.test(text));
      this.traceback = null;
      this.isTracebackIgnored = false;
      return true;
    }
    if (this.traceback && (/^[\s│╭╰]/.test(line) || TRACEBACK_PATTERN.test(line))) {
      this.traceback = lines;
      return true;
    }
    const wasUncaught = this.rootError?.lines.some((frame) => frame.endsWith('in <module>'));
    if (RECOVERY_PATTERN.test(line) && !wasUncaught) this.markSurvived();
    const [, signalName, kind] = FATAL_LINES.find(([pattern]) => pattern.test(line)) ?? [];
    // A signal that follows an exception is its consequence.
    if (signalName && kind && !this.rootError)
      this.addError({ type: signalName, message: line, lines: [line], kind }, kind === 'stopped');
    return kind !== undefined;
  }

  /** Call when the job has gone on working. */
  markSurvived(): void {
    this.survivedError = this.rootError ?? this.survivedError;
    this.rootError = this.secondaryError = this.traceback = null;
  }

  getError(): JobError | null {
    // One rank can print another step between a second rank's exception and the launcher's.
    const isLauncherFailure = this.secondaryError?.kind === 'crashed';
    return this.rootError ?? (isLauncherFailure ? this.survivedError : null) ?? this.secondaryError;
  }

  private addError(error: JobError, isSecondary: boolean): void {
    // A launcher interrupts the other ranks after one has failed.
    if (isSecondary || (error.kind === 'stopped' && this.rootError)) this.secondaryError ??= error;
    else this.rootError = error;
  }
}
