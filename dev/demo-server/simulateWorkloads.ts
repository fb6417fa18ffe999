import type { DemoHost } from './demoHost';

/** 'training' has eight GPUs, two of them free. 'none' has no GPU tool. */
export type WorkloadPreset = 'training' | 'none';

/** Installs the simulated tools and starts their processes. Resolves with a function that stops them. */
export async function simulateWorkloads(
  _host: DemoHost,
  _preset: WorkloadPreset,
): Promise<() => Promise<void>> {
  return async () => {};
}
