import { getErrorCode } from '../../../types/errors';
import { ToolError, type Probe } from '../engine/probe';
import type { ProbeRunner } from '../engine/ProbeRunner';
import { createAmdSmiProbe } from './amdSmiProbe';
import type { GpuReport, GpuTool } from './gpu';
import { nvidiaSmiProbe } from './nvidiaSmiProbe';
import { rocmSmiProbe } from './rocmSmiProbe';
import { createXpuSmiProbe } from './xpuSmiProbe';

/** In order of preference. */
const PROBE_FACTORIES: Record<GpuTool, (previous: GpuReport | null) => Probe<GpuReport>> = {
  'nvidia-smi': () => nvidiaSmiProbe,
  'amd-smi': createAmdSmiProbe,
  'rocm-smi': () => rocmSmiProbe,
  'xpu-smi': createXpuSmiProbe,
};

/** Reads from the first tool that lists a GPU. Without `installedTools`, each one is tried. */
export async function readGpus(
  runner: ProbeRunner,
  installedTools?: string[],
  previous: GpuReport | null = null,
): Promise<GpuReport> {
  if (previous) return runner.runProbe(PROBE_FACTORIES[previous.tool](previous));
  let firstError: ToolError | undefined;
  for (const [tool, createProbe] of Object.entries(PROBE_FACTORIES)) {
    if (installedTools && !installedTools.includes(tool)) continue;
    try {
      return await runner.runProbe(createProbe(null));
    } catch (error) {
      if (!(error instanceof ToolError)) throw error;
      if (getErrorCode(error) !== 'toolNotFound') firstError ??= error;
    }
  }
  throw firstError ?? new ToolError('toolNotFound');
}
