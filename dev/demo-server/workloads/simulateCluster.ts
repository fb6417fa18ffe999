import type { DemoHost } from '../demoHost';
import { installTool, writeStateFile } from './toolFiles';

function createNode(name: string, gpuCount: number, product?: string) {
  return {
    metadata: { name, labels: { 'nvidia.com/gpu.product': product } },
    status: {
      allocatable: { 'nvidia.com/gpu': String(gpuCount) },
      conditions: [{ type: 'Ready', status: 'True' }],
    },
  };
}

function createDeployment(
  namespace: string,
  name: string,
  replicas: number,
  readyReplicas?: number,
) {
  return { metadata: { namespace, name }, spec: { replicas }, status: { readyReplicas } };
}

function createPod(
  namespace: string,
  name: string,
  gpuCount: number,
  status: object,
  nodeName?: string,
) {
  const containers = [{ resources: { limits: { 'nvidia.com/gpu': String(gpuCount) } } }];
  return { metadata: { namespace, name }, spec: { nodeName, containers }, status };
}

const RUNNING = { phase: 'Running', containerStatuses: [{ ready: true, state: { running: {} } }] };
const CRASHING = {
  phase: 'Running',
  containerStatuses: [{ restartCount: 14, state: { waiting: { reason: 'CrashLoopBackOff' } } }],
};
const UNSCHEDULABLE = {
  phase: 'Pending',
  conditions: [
    { reason: 'Unschedulable', message: '0/3 nodes are available: 3 Insufficient nvidia.com/gpu.' },
  ],
};

const RESOURCES = {
  nodes: [
    createNode('control-01', 0),
    createNode('gpu-01', 8, 'NVIDIA-H100-80GB-HBM3'),
    createNode('gpu-02', 2, 'NVIDIA-L40S'),
  ],
  deployments: [
    createDeployment('serving', 'embedder', 2, 2),
    createDeployment('serving', 'reranker', 1),
  ],
  pods: [
    createPod('serving', 'embedder-7c9d6-4xk2p', 1, RUNNING, 'gpu-02'),
    createPod('serving', 'embedder-7c9d6-m8w5t', 1, RUNNING, 'gpu-02'),
    createPod('serving', 'reranker-5b8f4-q7n3z', 0, CRASHING, 'gpu-02'),
    createPod('research', 'finetune-13b-0', 4, RUNNING, 'gpu-01'),
    createPod('research', 'sweep-lr-0', 8, UNSCHEDULABLE),
  ],
};

/** Installs a `kubectl` that lists a fixed cluster. */
export function simulateCluster(host: DemoHost): void {
  for (const [resource, items] of Object.entries(RESOURCES)) {
    writeStateFile(host, `${resource}.json`, [JSON.stringify({ items })]);
  }
  installTool(
    host,
    'kubectl',
    `case $1 in\nconfig) echo demo;;\nget) exec cat "$state/$2.json";;\n*) echo "kubectl $1 is not simulated" >&2; exit 1;;\nesac`,
  );
}
