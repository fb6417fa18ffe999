import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { DemoHost } from './demoHost';
import { createJupyterPage, createTensorBoardPage } from './webServicePages';
import type { Simulation } from './workloads/toolFiles';

interface SimulatedService {
  program: string;
  /** Tried first. It differs from the real default, which stays free for the developer. */
  preferredPort: number;
  page: string;
  /** Required in the query where set. */
  token?: string;
}

/** A server that prints its port, and exits when its parent closes stdin. */
function createServerScript({ preferredPort, page, token }: SimulatedService): string {
  return `const { page, token } = ${JSON.stringify({ page, token })};
const server = require('node:http').createServer((request, response) => {
  const isAllowed = !token || request.url.includes('token=' + token);
  response.writeHead(isAllowed ? 200 : 403, { 'Content-Type': 'text/html; charset=utf-8' });
  response.end(isAllowed ? page : 'Token authentication is enabled');
});
server.on('listening', () => console.log(server.address().port));
server.once('error', () => server.listen(0, '127.0.0.1')).listen(${preferredPort}, '127.0.0.1');
process.stdin.on('end', () => process.exit()).resume();`;
}

/** Each service is a process of the demo user, so the app identifies it by its command line. */
async function startService(host: DemoHost, service: SimulatedService) {
  const scriptPath = path.join(host.binDirectory, service.program);
  await writeFile(scriptPath, createServerScript(service));
  const child = spawn(process.execPath, [scriptPath], {
    argv0: 'node',
    env: host.environment,
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  return { child, port: Number(String(await once(child.stdout, 'data'))) };
}

/** A Jupyter on a simulated compute node, which only the URL in its job's log leads to. */
export async function startNotebook(host: DemoHost): Promise<Simulation & { url: string }> {
  const token = randomBytes(24).toString('hex');
  const page = createJupyterPage();
  const { child, port } = await startService(host, {
    program: 'notebook-job',
    preferredPort: 0,
    page,
    token,
  });
  return {
    url: `http://127.0.0.1:${port}/lab?token=${token}`,
    update() {},
    stop: () => void child.kill(),
  };
}

/** Starts the demo's web services. Resolves with a function that stops them. */
export async function simulateWebServices(host: DemoHost): Promise<() => Promise<void>> {
  const token = randomBytes(24).toString('hex');
  const [jupyter, tensorBoard] = await Promise.all([
    startService(host, {
      program: 'jupyter-lab',
      preferredPort: 18_888,
      page: createJupyterPage(),
      token,
    }),
    startService(host, {
      program: 'tensorboard',
      preferredPort: 16_006,
      page: createTensorBoardPage(),
    }),
  ]);
  const runtimeDirectory = path.join(host.homeDirectory, '.local/share/jupyter/runtime');
  await mkdir(runtimeDirectory, { recursive: true });
  await writeFile(
    path.join(runtimeDirectory, `jpserver-${jupyter.child.pid}.json`),
    JSON.stringify({
      port: jupyter.port,
      token,
      base_url: '/',
      secure: false,
      root_dir: path.join(host.homeDirectory, 'llm'),
    }),
  );
  return async () => [jupyter, tensorBoard].forEach(({ child }) => child.kill());
}
