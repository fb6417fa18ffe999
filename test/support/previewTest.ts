import { createReadStream } from 'node:fs';
import http from 'node:http';
import path from 'node:path';

import { test as baseTest, expect, type Page } from '@playwright/test';

import { startBridge } from '../../dev/bridge/startBridge';
import {
  startDemoServer,
  type DemoServer,
  type DemoServerOptions,
} from '../../dev/demo-server/startDemoServer';
import { listenOnLoopback, LOOPBACK_ADDRESS } from '../../dev/network';
import { encodePreviewParameters, type DemoLogin } from '../../dev/previewParameters';

const PREVIEW_DIRECTORY = path.join(__dirname, '../../dev/preview/dist');

interface PreviewFixtures {
  /** Starts a demo server that stops with the test. */
  startServer(options?: DemoServerOptions): Promise<DemoServer>;
  /** Opens a fresh installation that has `logins` as its profiles, in `targetPage` or the test's page. */
  openApp(logins?: DemoLogin[], targetPage?: Page): Promise<void>;
}

function createPreviewServer(): http.Server {
  return http.createServer((request, response) => {
    const { pathname } = new URL(request.url ?? '/', 'http://localhost');
    if (pathname === '/') response.setHeader('Content-Type', 'text/html');
    createReadStream(path.join(PREVIEW_DIRECTORY, pathname === '/' ? 'index.html' : pathname))
      .on('error', () => response.writeHead(404).end())
      .pipe(response);
  });
}

export const test = baseTest.extend<PreviewFixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
  async startServer({}, provide) {
    const servers: DemoServer[] = [];
    await provide(async (options) => {
      const server = await startDemoServer(options);
      servers.push(server);
      return server;
    });
    await Promise.all(servers.map((server) => server.stop()));
  },

  async openApp({ page }, provide) {
    const previewServer = createPreviewServer();
    const origin = `http://${LOOPBACK_ADDRESS}:${await listenOnLoopback(previewServer)}`;
    const bridge = await startBridge(origin);
    const pageErrors: Error[] = [];
    await provide(async (logins = [], targetPage = page) => {
      targetPage.on('pageerror', (error) => pageErrors.push(error));
      await targetPage.goto(
        `${origin}/${encodePreviewParameters({ bridgeUrl: bridge.url, logins })}`,
      );
      await expect(targetPage.getByRole('heading', { name: 'Sessions' })).toBeVisible();
    });
    // Checked before the teardown below breaks the page's connections.
    const uncaughtErrors = [...pageErrors];
    bridge.stop();
    previewServer.close();
    expect(uncaughtErrors).toEqual([]);
  },
});

export { expect };

/** Presses the visible button whose label is exactly `label`, or matches it. */
export async function pressButton(page: Page, label: string | RegExp): Promise<void> {
  await page.getByRole('button', { name: label, exact: true }).last().click();
}

/** From Sessions: opens a server for the first time and trusts its host key. */
export async function connectToServer(page: Page, name = 'train-01'): Promise<void> {
  await pressButton(page, `${name}, Offline`);
  await pressButton(page, 'Trust');
  await expect(page.getByLabel('Status: Connected').filter({ visible: true }).last()).toBeVisible();
}

/** From a server's screen: closes its session and returns to Sessions. */
export async function disconnectFromServer(page: Page, name = 'train-01'): Promise<void> {
  await pressButton(page, 'Back');
  await pressButton(page, `Actions for ${name}`);
  await pressButton(page, 'Disconnect');
  await expect(page.getByRole('button', { name: `${name}, Offline` })).toBeVisible();
}

export async function selectTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name, exact: true }).click();
}
