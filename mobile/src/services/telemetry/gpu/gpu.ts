export type GpuTool = 'nvidia-smi' | 'amd-smi' | 'rocm-smi' | 'xpu-smi';

export type ThrottleReason = 'thermal' | 'powerLimit' | 'powerSupply' | 'hardware' | 'clockSetting';

export interface GpuProcess {
  /** In a container this can be a PID of the host. */
  pid: number | null;
  name: string | null;
  memUsed: number | null;
}

/** Memory is in bytes. Null means that the tool did not report the value. */
export interface Gpu {
  index: number;
  name: string;
  uuid: string | null;
  busId: string | null;
  util: number | null;
  memUsed: number | null;
  memTotal: number | null;
  tempC: number | null;
  powerWatts: number | null;
  powerLimitWatts: number | null;
  isMigEnabled: boolean;
  throttleReasons: ThrottleReason[];
  /** The tool's error for a GPU that it cannot reach. */
  fault: string | null;
  processes: GpuProcess[] | null;
}

export interface GpuReport {
  tool: GpuTool;
  gpus: Gpu[];
  driverVersion: string | null;
  /** Processes that the tool lists without their GPU. */
  unassignedProcesses: GpuProcess[];
}

// Without persistence mode, each of a probe's calls can take 6 s on a multi-GPU host.
export const GPU_TIMEOUT_MS = 20_000;

const FREE_MAX_UTILISATION = 5;
// An idle driver and a desktop session hold a little memory.
const FREE_MAX_MEMORY_FRACTION = 0.1;

export function createGpu(index: number, fields: Partial<Gpu>): Gpu {
  return {
    index,
    name: 'GPU',
    uuid: null,
    busId: null,
    util: null,
    memUsed: null,
    memTotal: null,
    tempC: null,
    powerWatts: null,
    powerLimitWatts: null,
    isMigEnabled: false,
    throttleReasons: [],
    fault: null,
    processes: null,
    ...fields,
  };
}

/** What a live GPU and a stored one have in common. */
export type GpuStatus = Pick<Gpu, 'index' | 'name' | 'fault' | 'util' | 'memUsed' | 'memTotal'> & {
  processes: unknown[] | null;
};

/** A GPU with a fault, unknown readings or any compute process is not free. */
export function isGpuFree({ fault, util, memUsed, memTotal, processes }: GpuStatus): boolean {
  if (util === null || memUsed === null || memTotal === null || processes?.length !== 0)
    return false;
  return !fault && util < FREE_MAX_UTILISATION && memUsed < memTotal * FREE_MAX_MEMORY_FRACTION;
}

/** "NVIDIA H100 80GB HBM3" becomes "H100". */
export function shortenGpuName(name: string): string {
  const model = /\[((?:Radeon|Instinct)[^\]/]*)/.exec(name)?.[1] ?? name;
  return model
    .replace(/^(NVIDIA |AMD |Intel\(R\) )?(GeForce |Tesla |Instinct |Data Center GPU )?/, '')
    .replace(/[ -](SXM\d?-|PCIE-)?\d+GB.*$/i, '')
    .trim();
}

/** "8 × H100", or "2 GPUs" for mixed models. */
export function summarizeGpuModels(gpus: GpuStatus[]): string {
  const names = new Set(gpus.filter(({ fault }) => !fault).map(({ name }) => shortenGpuName(name)));
  const [name = 'GPU'] = names;
  if (names.size > 1) return `${gpus.length} GPUs`;
  return gpus.length === 1 ? name : `${gpus.length} × ${name}`;
}
