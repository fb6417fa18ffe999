import { quoteShellArgument } from '../shell/quoteShellArgument';
import type { TerminalRequest } from '../terminal/paneLaunch';
import type { GpuTool } from '../telemetry/gpu/gpu';
import { buildLoginShellScript } from './buildLoginShellScript';
import type { SnapshotGpu } from './gpuSnapshot';

export const KFD_NODES_DIRECTORY = '/sys/class/kfd/kfd/topology/nodes';

// add_device DOMAIN LOCATION_ID. ROCm numbers the readable GPU nodes of the kernel's topology,
// whose order can differ from that of amd-smi and rocm-smi.
const ADD_AMD_DEVICE_FUNCTION = `add_device() {
  node=0; index=0
  while [ -d ${KFD_NODES_DIRECTORY}/$node ]; do
    file=${KFD_NODES_DIRECTORY}/$node/properties; node=$((node + 1))
    grep -qs '^simd_count [1-9]' $file || continue
    grep -qx "domain $1" $file && grep -qx "location_id $2" $file && { devices=$devices,$index; return; }
    index=$((index + 1))
  done
  echo 'ROCm does not list a GPU that you chose.'; exit 1
}`;

/** "0000:c3:00.0" becomes the arguments of `add_device`. An unknown address matches no node. */
function formatKfdLocation({ busId }: SnapshotGpu): string {
  const [domain, bus = NaN, device = NaN, pciFunction = NaN] = (busId ?? '')
    .split(/[:.]/)
    .map((part) => parseInt(part, 16));
  return `${domain} ${bus * 256 + device * 8 + pciFunction}`;
}

function buildSelectionLines(tool: GpuTool, gpus: SnapshotGpu[]): [name: string, lines: string[]] {
  if (tool === 'nvidia-smi') {
    // CUDA numbers devices fastest first, and nvidia-smi by bus. A UUID means the same to both.
    const uuids = gpus.map(({ uuid }) => uuid).join(',');
    return ['CUDA_VISIBLE_DEVICES', [`devices=${quoteShellArgument(uuids)}`]];
  }
  if (tool === 'xpu-smi') {
    return [
      'ZE_AFFINITY_MASK',
      [
        // Makes Level Zero number whole cards in PCI order, as xpu-smi does.
        'export ZE_ENABLE_PCI_ID_DEVICE_ORDER=1 ZE_FLAT_DEVICE_HIERARCHY=COMPOSITE',
        `devices=${gpus.map(({ index }) => index).join(',')}`,
      ],
    ];
  }
  return [
    'ROCR_VISIBLE_DEVICES',
    [
      // HIP would apply these to the devices that remain.
      'unset devices HIP_VISIBLE_DEVICES CUDA_VISIBLE_DEVICES',
      ADD_AMD_DEVICE_FUNCTION,
      ...gpus.map((gpu) => `add_device ${formatKfdLocation(gpu)}`),
      'devices=${devices#,}',
    ],
  ];
}

/** "GPU 6, 7". */
export function formatGpuIndexes(indexes: number[]): string {
  return `GPU ${indexes.join(', ')}`;
}

/** A login shell in which programs see exactly `gpus`. */
export function createGpuTerminalRequest(tool: GpuTool, gpus: SnapshotGpu[]): TerminalRequest {
  const [name, lines] = buildSelectionLines(tool, gpus);
  const title = formatGpuIndexes(gpus.map(({ index }) => index));
  return {
    title,
    isInheritedByTmux: true,
    script: [...lines, `export ${name}="$devices"`, buildLoginShellScript(name, title)].join('\n'),
  };
}
