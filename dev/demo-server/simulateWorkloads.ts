import { mkdir } from 'node:fs/promises';

import type { DemoHost } from './demoHost';
import { startNotebook } from './simulateWebServices';
import { isolateMachine } from './workloads/isolateMachine';
import { simulateCluster } from './workloads/simulateCluster';
import { simulateDatabases } from './workloads/simulateDatabases';
import { simulateDocker, type SimulatedContainer } from './workloads/simulateDocker';
import { simulateGpus, type GpuConfiguration } from './workloads/simulateGpus';
import {
  startEvaluationJob,
  startIdleJob,
  startStalledJob,
  startTrainingJob,
} from './workloads/simulateJobs';
import { simulateLlmServers } from './workloads/simulateLlmServers';
import { simulateSlurm } from './workloads/simulateSlurm';
import { getStateDirectory, SIMULATION_TICK_MS, type Simulation } from './workloads/toolFiles';

/**
 * 'training' has eight GPUs, two of them free, and in 'trainingWithCrash' one of its jobs fails.
 * 'inference' has two GPUs. 'slurm' is a cluster's login node. 'none' has no tool at all.
 */
export type WorkloadPreset = 'training' | 'trainingWithCrash' | 'inference' | 'slurm' | 'none';

const VLLM_COMMAND = 'VLLM::EngineCore';
const TRAINING_GPU_INDEXES = [0, 1, 2, 3];

export const GPU_CONFIGURATIONS = {
  training: {
    name: 'NVIDIA H100 80GB HBM3',
    memoryMebibytes: 81_559,
    powerLimitWatts: 700,
    loads: [
      ...TRAINING_GPU_INDEXES.map((rank) => ({
        utilisation: 97,
        memoryMebibytes: 73_110 - 170 * rank,
      })),
      { utilisation: 78, memoryMebibytes: 69_400 },
      { utilisation: 64, memoryMebibytes: 28_930 },
      null,
      null,
    ],
    startJobs: async (host, hasCrash = false) => [
      await startTrainingJob(host, TRAINING_GPU_INDEXES),
      startIdleJob(host, VLLM_COMMAND, 4),
      startEvaluationJob(host, 5, hasCrash),
      startStalledJob(host, 5),
    ],
  },
  inference: {
    name: 'NVIDIA L40S',
    memoryMebibytes: 46_068,
    powerLimitWatts: 350,
    loads: [
      { utilisation: 78, memoryMebibytes: 41_250 },
      { utilisation: 55, memoryMebibytes: 6480 },
    ],
    startJobs: async (host) => [
      startIdleJob(host, VLLM_COMMAND, 0),
      startIdleJob(host, 'ollama runner', 1),
    ],
  },
} satisfies Record<string, GpuConfiguration>;

function createContainers(vllmPort: number, ollamaPort: number): SimulatedContainer[] {
  return [
    {
      name: 'vllm',
      image: 'vllm/vllm-openai:v0.11.0',
      project: 'serving',
      ports: [vllmPort, 8000],
      cpuPercent: 212,
      memory: '18.4GiB',
      logLines: [
        'INFO Loading weights took 41.07 seconds',
        'INFO GPU KV cache size: 412,688 tokens',
        'INFO Application startup complete.',
        'INFO Avg generation throughput: 1284.3 tokens/s, Running: 24 reqs, Waiting: 3 reqs',
      ],
    },
    {
      name: 'ollama',
      image: 'ollama/ollama:0.12.6',
      project: 'serving',
      ports: [ollamaPort, 11434],
      cpuPercent: 38,
      memory: '2.1GiB',
      logLines: ['level=INFO msg="llama runner started in 2.51 seconds"'],
    },
    {
      name: 'redis',
      image: 'redis:7.4',
      cpuPercent: 0.8,
      memory: '96.5MiB',
      logLines: ['* Ready to accept connections tcp'],
    },
    {
      name: 'tokenize-shards',
      image: 'pytorch/pytorch:2.8.0-cuda12.8-cudnn9-runtime',
      isStopped: true,
      cpuPercent: 740,
      memory: '31.2GiB',
      logLines: ['Wrote 512 shards to /data/tokens'],
    },
  ];
}

/** Installs the simulated tools and starts their processes. Resolves with a function that stops them. */
export async function simulateWorkloads(
  host: DemoHost,
  preset: WorkloadPreset,
): Promise<() => Promise<void>> {
  await mkdir(getStateDirectory(host));
  isolateMachine(host);
  if (preset === 'none') return async () => {};
  if (preset === 'slurm') {
    const notebook = await startNotebook(host);
    return runSimulations([notebook, await simulateSlurm(host, notebook.url)]);
  }

  const llmServers = await simulateLlmServers();
  const simulations = [
    llmServers,
    await simulateGpus(
      host,
      GPU_CONFIGURATIONS[preset === 'inference' ? preset : 'training'],
      preset === 'trainingWithCrash',
    ),
    simulateDocker(host, createContainers(llmServers.vllmPort, llmServers.ollamaPort)),
    simulateDatabases(host),
  ];
  simulateCluster(host);
  return runSimulations(simulations);
}

function runSimulations(simulations: Simulation[]): () => Promise<void> {
  const updateSimulations = () => simulations.forEach((simulation) => simulation.update());
  updateSimulations();
  const timer = setInterval(updateSimulations, SIMULATION_TICK_MS);
  return async () => {
    clearInterval(timer);
    simulations.forEach((simulation) => simulation.stop());
  };
}
