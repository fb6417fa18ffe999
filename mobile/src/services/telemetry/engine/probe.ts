import { CodedError, type ErrorCode } from '../../../types/errors';
import type { ChangeUnit } from './outputChanges';

export const DEFAULT_MAX_OUTPUT_BYTES = 4 * 1024 * 1024;

const COMMAND_NOT_FOUND = 127;
const MAX_DETAIL_LENGTH = 400;

export interface CommandResult {
  /** stdout and stderr together. */
  output: string;
  exitCode: number;
}

/** Read-only POSIX `sh` commands that run in one round trip, and the parser of their output. */
export interface Probe<Value> {
  /** Letters and digits. A probe is not started while an overdue one with this name still runs. */
  name: string;
  /** They share one shell. Prefix the last with `exec` to save a process. */
  commands: string[];
  /** Receives one result per command. */
  parse(...results: CommandResult[]): Value | Promise<Value>;
  /** For all commands together. Default: 10 s. */
  timeoutMs?: number;
  maxOutputBytes?: number;
  /**
   * Runs in the channel's own shell, on the channel reserved for /proc, and cannot be killed.
   * Only for shell builtins that neither block nor exit.
   */
  isInline?: boolean;
  /**
   * Sends only what differs from the output that the same shell last had for `name`. `parse` still
   * gets the whole output, less its final newlines. Not for inline probes or endless output.
   */
  changeUnit?: ChangeUnit;
  /** Runs on any free shell, and does not wait for the login's PATH. For a first reading. */
  isEarly?: boolean;
}

/** A failure that a tool on the server reported. `detail` is the tool's own text. */
export class ToolError extends CodedError {
  readonly detail: string;

  constructor(code: ErrorCode, output = '') {
    const detail = output.trim().slice(-MAX_DETAIL_LENGTH);
    super(code, `Remote tool failed: code=${code} output=${detail}`);
    this.detail = detail;
  }
}

export type ErrorPatterns = [pattern: RegExp, code: ErrorCode][];

/** The error for a failed command: the code of the first pattern that matches its output. */
export function createToolError(result: CommandResult, patterns: ErrorPatterns = []): ToolError {
  const code = patterns.find(([pattern]) => pattern.test(result.output))?.[1];
  if (code) return new ToolError(code, result.output);
  return result.exitCode === COMMAND_NOT_FOUND
    ? new ToolError('toolNotFound')
    : new ToolError('toolFailed', result.output);
}

/** Throws a `ToolError` unless the command exited with 0. */
export function requireOutput(result: CommandResult, patterns?: ErrorPatterns): string {
  if (result.exitCode !== 0) throw createToolError(result, patterns);
  return result.output;
}
