import { randomUUID } from 'node:crypto';
import { setMaxListeners } from 'node:events';
import http from 'node:http';

import { newWebSocketRpcSession, RpcTarget } from 'capnweb';
import { WebSocket as NodeWebSocket, WebSocketServer } from 'ws';

import { listenOnLoopback, LOOPBACK_ADDRESS } from '../network';
import type { BridgeServices } from './bridgeServices';
import { createBridgeServices } from './createBridgeServices';
import { exportValue } from './marshal';

// capnweb reads the WebSocket global, which Node 20 lacks.
Object.assign(globalThis, { WebSocket: NodeWebSocket });

export interface Bridge {
  /** Contains the per-run token. */
  url: string;
  stop(): void;
}

class BridgeApi extends RpcTarget {
  readonly #services: BridgeServices;

  constructor(services: BridgeServices) {
    super();
    this.#services = services;
  }

  getServices(): unknown {
    return exportValue(this.#services);
  }
}

/** Serves the adapters that need sockets or native crypto to pages from `allowedOrigin`. */
export async function startBridge(
  allowedOrigin: string,
  createServices = createBridgeServices,
): Promise<Bridge> {
  const tokenPath = `/${randomUUID()}`;
  const httpServer = http.createServer();
  const webSocketServer = new WebSocketServer({
    server: httpServer,
    verifyClient: ({ req }: { req: http.IncomingMessage }) =>
      req.headers.origin === allowedOrigin && req.url === tokenPath,
  });
  webSocketServer.on('connection', (webSocket) => {
    const abortController = new AbortController();
    setMaxListeners(0, abortController.signal);
    webSocket.on('close', () => abortController.abort());
    newWebSocketRpcSession(
      webSocket as unknown as WebSocket,
      new BridgeApi(createServices(abortController.signal)),
    );
  });

  const port = await listenOnLoopback(httpServer);
  return {
    url: `ws://${LOOPBACK_ADDRESS}:${port}${tokenPath}`,
    stop() {
      webSocketServer.clients.forEach((webSocket) => webSocket.terminate());
      httpServer.close();
    },
  };
}
