import { rm } from 'node:fs/promises';
import net from 'node:net';
import path from 'node:path';

import SshServer from 'ssh2/lib/server.js';

import { generateKeyPair, generatePassword } from '../credentials';
import { listenOnLoopback, LOOPBACK_ADDRESS } from '../network';
import type { DemoLogin } from '../previewParameters';
import { stopTmuxServers } from '../stopTmuxServers';
import { createDemoFiles } from './createDemoFiles';
import { createDemoHost } from './createDemoHost';
import type { DemoHost } from './demoHost';
import { handleAuthentication } from './handleAuthentication';
import { handleForwards } from './handleForwards';
import { handleSession } from './handleSession';
import { isolateListeners } from './isolateListeners';
import { simulateWebServices } from './simulateWebServices';
import { simulateWorkloads, type WorkloadPreset } from './simulateWorkloads';

export interface DemoServerOptions {
  name?: string;
  username?: string;
  workloads?: WorkloadPreset;
}

export interface DemoServer {
  login: DemoLogin;
  host: DemoHost;
  getPublicHostKey(): string;
  /** Later connections see a new host key. */
  replaceHostKey(): void;
  dropConnections(): void;
  stop(): Promise<void>;
}

/** An SSH server on loopback, with a real shell in a temporary home directory. */
export async function startDemoServer({
  name = 'train-01',
  username = 'ml',
  workloads = 'training',
}: DemoServerOptions = {}): Promise<DemoServer> {
  const host = await createDemoHost(name, username);
  await createDemoFiles(host.homeDirectory);
  isolateListeners(host);
  const stopWorkloads = await simulateWorkloads(host, workloads);
  const stopWebServices = workloads.startsWith('training')
    ? await simulateWebServices(host)
    : undefined;
  const account = { username, password: generatePassword(), homeDirectory: host.homeDirectory };
  const sockets = new Set<net.Socket>();
  let hostKey = generateKeyPair();

  const tcpServer = net.createServer({ noDelay: true }, (socket) => {
    sockets.add(socket);
    socket.on('close', () => sockets.delete(socket));
    new SshServer({ hostKeys: [hostKey.private] }, (connection) => {
      connection.on('error', () => socket.destroy());
      connection.on('authentication', (context) => handleAuthentication(context, account));
      connection.on('session', (accept) => handleSession(accept(), host));
      handleForwards(connection);
    }).injectSocket(socket);
  });
  const port = await listenOnLoopback(tcpServer);
  const dropConnections = () => sockets.forEach((socket) => socket.destroy());

  return {
    login: { name, host: LOOPBACK_ADDRESS, port, username, password: account.password },
    host,
    getPublicHostKey: () => hostKey.public,
    replaceHostKey() {
      hostKey = generateKeyPair();
    },
    dropConnections,
    async stop() {
      tcpServer.close();
      dropConnections();
      await Promise.all([stopWorkloads(), stopWebServices?.()]);
      stopTmuxServers(path.dirname(host.homeDirectory));
      await rm(path.dirname(host.homeDirectory), { recursive: true, force: true, maxRetries: 5 });
    },
  };
}
