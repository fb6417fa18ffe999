import { execFileSync } from 'node:child_process';
import { createReadStream } from 'node:fs';
import http from 'node:http';
import path from 'node:path';

import { createBridgeServices } from '../../dev/bridge/createBridgeServices';
import { startBridge } from '../../dev/bridge/startBridge';
import { EXPO_CLI, EXPO_ENVIRONMENT } from '../../dev/expoEnvironment';
import { listenOnLoopback, LOOPBACK_ADDRESS } from '../../dev/network';
import { encodePreviewParameters, type DemoLogin } from '../../dev/previewParameters';

const PREVIEW_DIRECTORY = path.join(__dirname, '../../dev/preview');

export function exportPreview(): void {
  execFileSync(process.execPath, [EXPO_CLI, 'export', '--platform', 'web', '--no-minify'], {
    cwd: PREVIEW_DIRECTORY,
    env: EXPO_ENVIRONMENT,
    encoding: 'utf8',
  });
}

/** Serves the exported preview, with a bridge for its stand-ins. */
export async function servePreview(createServices = createBridgeServices) {
  const server = http.createServer((request, response) => {
    const { pathname } = new URL(request.url ?? '/', 'http://localhost');
    if (pathname === '/') response.setHeader('Content-Type', 'text/html');
    createReadStream(
      path.join(PREVIEW_DIRECTORY, 'dist', pathname === '/' ? 'index.html' : pathname),
    )
      .on('error', () => response.writeHead(404).end())
      .pipe(response);
  });
  const origin = `http://${LOOPBACK_ADDRESS}:${await listenOnLoopback(server)}`;
  const bridge = await startBridge(origin, createServices);
  return {
    getUrl: (logins: DemoLogin[]) =>
      `${origin}/${encodePreviewParameters({ bridgeUrl: bridge.url, logins })}`,
    stop() {
      bridge.stop();
      server.close();
    },
  };
}
