import type { DemoHost } from './demoHost';

/** Starts the demo's web services. Resolves with a function that stops them. */
export async function simulateWebServices(_host: DemoHost): Promise<() => Promise<void>> {
  return async () => {};
}
