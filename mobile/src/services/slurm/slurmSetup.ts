import { z } from 'zod';

import { quoteShellArgument } from '../shell/quoteShellArgument';
import type { ErrorPatterns, Probe } from '../telemetry/engine/probe';

/** Paths and job names can contain any printable delimiter. */
export const FIELD_SEPARATOR = '\x1f';
/** Slurm's clients wait 10 s by default for each attempt to reach the controller. */
export const CONTROLLER_TIMEOUT_MS = 40_000;
export const MAX_LISTING_BYTES = 16 * 1024 ** 2;
export const LINES_PER_BATCH = 500;
export const CONTROLLER_ERROR_PATTERNS: ErrorPatterns = [
  [/Unable to contact slurm controller|Socket timed out|backup controller/i, 'slurmUnavailable'],
];

/** What a shell that is not a login shell needs in order to run Slurm's commands. */
export const slurmSetupSchema = z.object({
  /** Such as "24.05". */
  version: z.string(),
  binDirectory: z.string(),
  /** Empty unless the site sets SLURM_CONF. */
  configPath: z.string(),
});

export type SlurmSetup = z.infer<typeof slurmSetupSchema>;

/** Resolves with null without a configured Slurm client. It does not contact the controller. */
export const slurmSetupProbe: Probe<SlurmSetup | null> = {
  name: 'slurmSetup',
  commands: [
    'command -v sinfo || exit 127',
    `[ -n "$SLURM_CONF" ] || SLURM_CONF=$(echo env | timeout -s KILL 5 "$SHELL" -l 2>/dev/null | sed -n '/^SLURM_CONF=/{s///p;q;}')
[ -n "$SLURM_CONF" ] && export SLURM_CONF; echo "$SLURM_CONF"`,
    'sinfo --version',
  ],
  parse(programPath, configPath, versionResult) {
    const version = /^slurm\S* (\d+\.\d+)/m.exec(versionResult.output)?.[1];
    if (!version) return null;
    return {
      version,
      binDirectory: programPath.output.trim().replace(/\/sinfo$/, ''),
      configPath: configPath.output.trim(),
    };
  },
};

export function buildSlurmEnvironment({ binDirectory, configPath }: SlurmSetup): string {
  const configAssignment = configPath && ` SLURM_CONF=${quoteShellArgument(configPath)}`;
  return `export PATH="$PATH":${quoteShellArgument(binDirectory)}${configAssignment}`;
}

/**
 * Runs `command` without the user's default filters, with times in Unix seconds and with
 * untruncated task lists. The subshell keeps the variables from other probes.
 */
export function buildSlurmCommand(setup: SlurmSetup, command: string): string {
  return String.raw`(${buildSlurmEnvironment(setup)} SLURM_TIME_FORMAT=%s SLURM_BITSTR_LEN=0
unset SLURM_CLUSTERS $(env | sed -nE 's/^(S(QUEUE|INFO|ACCT|CANCEL)_[A-Z_]+)=.*/\1/p')
exec ${command})`;
}

/** The value of `--Format` that prints `fields` untruncated, between separators. */
export function formatFieldList(fields: readonly string[]): string {
  return quoteShellArgument(`${fields.join(`:${FIELD_SEPARATOR},`)}:`);
}
