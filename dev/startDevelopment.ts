import { spawn, type ChildProcess } from 'node:child_process';
import path from 'node:path';

import { startBridge } from './bridge/startBridge';
import { EXPO_CLI, EXPO_ENVIRONMENT } from './expoEnvironment';
import { findFreePort, LOOPBACK_ADDRESS } from './network';
import { encodePreviewParameters } from './previewParameters';
import { startDemoServers } from './startDemoServers';
import { startSyncServer } from './startSyncServer';

const METRO_PORT = Number(process.env.METRO_PORT ?? 8081);
const NODE_ARGUMENTS = [
  '--dns-result-order=ipv4first',
  `--require=${require.resolve('./definePromiseWithResolvers.js')}`,
];

function startExpo(projectDirectory: string, expoArguments: string[]): ChildProcess {
  return spawn(process.execPath, [...NODE_ARGUMENTS, EXPO_CLI, 'start', ...expoArguments], {
    cwd: path.join(__dirname, '..', projectDirectory),
    env: EXPO_ENVIRONMENT,
    stdio: ['ignore', 'inherit', 'inherit'],
  });
}

async function main(): Promise<void> {
  const previewPort = await findFreePort();
  const previewOrigin = `http://${LOOPBACK_ADDRESS}:${previewPort}`;
  const bridge = await startBridge(previewOrigin);
  const demoServers = await startDemoServers();
  const syncServer = process.env.DATABASE_URL ? await startSyncServer(process.env) : undefined;
  const bundlers = [
    startExpo('mobile', ['--dev-client', '--port', String(METRO_PORT)]),
    startExpo('dev/preview', ['--localhost', '--port', String(previewPort)]),
  ];

  let isStopping = false;
  async function stopServices(exitCode: number): Promise<void> {
    if (isStopping) return;
    isStopping = true;
    bundlers.forEach((bundler) => bundler.kill());
    bridge.stop();
    await syncServer?.server.close();
    await Promise.all(demoServers.map((server) => server.stop()));
    process.exit(exitCode);
  }
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => void stopServices(0));
  for (const bundler of bundlers)
    bundler.on('exit', (exitCode) => void stopServices(exitCode ?? 0));

  const logins = demoServers.map(({ login }) => login);
  const fragment = encodePreviewParameters({
    bridgeUrl: bridge.url,
    syncUrl: syncServer?.url,
    logins,
  });
  console.log(`\nPreview:        ${previewOrigin}/${fragment}`);
  console.log(`\nFresh install:  ${previewOrigin}/?empty${fragment}`);
  console.log(`\nMetro for the development build: http://localhost:${METRO_PORT}`);
  for (const { name, username, host, port, password } of logins) {
    console.log(`Demo server ${name}: ssh -p ${port} ${username}@${host}  password: ${password}`);
  }
  console.log(`Sync: ${syncServer?.url ?? 'a fake store; set DATABASE_URL for the real server'}`);
  console.log('Press Ctrl-C to stop.\n');
}

void main();
