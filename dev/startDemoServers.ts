import { startDemoServer, type DemoServer } from './demo-server/startDemoServer';

/** The servers that `npm run dev` lists in the preview. */
export function startDemoServers(): Promise<DemoServer[]> {
  return Promise.all([
    startDemoServer({ workloads: 'trainingWithCrash' }),
    startDemoServer({ name: 'inference', username: 'ops', workloads: 'inference' }),
    startDemoServer({ name: 'cluster', workloads: 'slurm' }),
  ]);
}
