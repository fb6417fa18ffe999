import { createToolError, type ErrorPatterns, type Probe } from '../engine/probe';
import { MEBIBYTE, parseNumber, scaleValue, splitLines } from '../parseValues';
import { GPU_TIMEOUT_MS, type GpuProcess, type GpuReport } from './gpu';
import { NVIDIA_GPU_FIELDS, parseNvidiaGpus } from './parseNvidiaGpus';

const FORMAT_OPTION = '--format=csv,noheader,nounits';
const CORRUPTED_INFOROM_EXIT_CODE = 14;
const ERROR_PATTERNS: ErrorPatterns = [
  [/version mismatch/i, 'driverMismatch'],
  [
    /couldn't communicate with the NVIDIA driver|Driver Not Loaded|libnvidia-ml/i,
    'driverNotLoaded',
  ],
  [/Insufficient Permissions|access blocked/i, 'gpuPermissionDenied'],
  [/No devices were found/i, 'noGpus'],
];

function parseProcesses(output: string, uuid: string | null): GpuProcess[] {
  return splitLines(output).flatMap((line) => {
    const [rowUuid, pid, memory, ...nameCells] = line.split(', ');
    if (rowUuid !== uuid) return [];
    const name = nameCells.join(', ').trim();
    return {
      pid: parseNumber(pid),
      name: /^(\[.*\])?$/.test(name) ? null : name,
      memUsed: scaleValue(parseNumber(memory), MEBIBYTE),
    };
  });
}

export const nvidiaSmiProbe: Probe<GpuReport> = {
  name: 'nvidiaSmi',
  timeoutMs: GPU_TIMEOUT_MS,
  changeUnit: 'field',
  commands: [
    // Some drivers print only the fault when one GPU is lost; the others then answer one by one.
    `query='nvidia-smi --query-gpu=${NVIDIA_GPU_FIELDS.join(',')} ${FORMAT_OPTION}'
$query || { exit_code=$?; [ $exit_code = 15 ] || [ $exit_code = 255 ] && for path in /proc/driver/nvidia/gpus/*:*; do [ -e "$path" ] && $query -i "\${path##*/}"; done; (exit $exit_code); }`,
    `exec nvidia-smi --query-compute-apps=gpu_uuid,pid,used_gpu_memory,process_name ${FORMAT_OPTION}`,
  ],
  parse(gpuResult, processResult) {
    const gpus = parseNvidiaGpus(gpuResult.output);
    if (gpus.length === 0) throw createToolError(gpuResult, ERROR_PATTERNS);
    const isListComplete = [0, CORRUPTED_INFOROM_EXIT_CODE].includes(processResult.exitCode);
    return {
      tool: 'nvidia-smi',
      driverVersion: gpus.find(({ driverVersion }) => driverVersion)?.driverVersion ?? null,
      unassignedProcesses: [],
      gpus: gpus.map((gpu) => {
        const processes = parseProcesses(processResult.output, gpu.uuid);
        return { ...gpu, processes: isListComplete || processes.length > 0 ? processes : null };
      }),
    };
  },
};
