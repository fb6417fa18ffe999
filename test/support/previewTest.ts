import { test as baseTest, expect, type Page } from '@playwright/test';

import { createBridgeServices } from '../../dev/bridge/createBridgeServices';
import {
  startDemoServer,
  type DemoServer,
  type DemoServerOptions,
} from '../../dev/demo-server/startDemoServer';
import type { DemoLogin } from '../../dev/previewParameters';
import { stopAccountProcesses } from './accountProcesses';
import { servePreview } from './previewBuild';
import { restrictToOwnListeners } from './restrictToOwnListeners';

interface PreviewFixtures {
  /** Set it for a real sshd, which shows the app every listener of this machine. */
  isRestrictedToOwnListeners: boolean;
  /** Starts a demo server that stops with the test. */
  startServer(options?: DemoServerOptions): Promise<DemoServer>;
  /** Opens a fresh installation that has `logins` as its profiles, in `targetPage` or the test's page. */
  openApp(logins?: DemoLogin[], targetPage?: Page): Promise<void>;
}

function createRestrictedServices(signal: AbortSignal) {
  const services = createBridgeServices(signal);
  return { ...services, sshTransport: restrictToOwnListeners(services.sshTransport) };
}

export const test = baseTest.extend<PreviewFixtures>({
  isRestrictedToOwnListeners: [false, { option: true }],

  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
  async startServer({}, provide) {
    const servers: DemoServer[] = [];
    await provide(async (options) => {
      const server = await startDemoServer(options);
      servers.push(server);
      return server;
    });
    await Promise.all(servers.map((server) => server.stop()));
    await Promise.all(servers.map(({ host }) => stopAccountProcesses(host.homeDirectory)));
  },

  async openApp({ page, isRestrictedToOwnListeners }, provide) {
    const preview = await servePreview(
      isRestrictedToOwnListeners ? createRestrictedServices : createBridgeServices,
    );
    const pageErrors: Error[] = [];
    await provide(async (logins = [], targetPage = page) => {
      targetPage.on('pageerror', (error) => pageErrors.push(error));
      await targetPage.goto(preview.getUrl(logins));
      await expect(targetPage.getByRole('heading', { name: 'Sessions' })).toBeVisible();
    });
    // Checked before the teardown below breaks the page's connections.
    const uncaughtErrors = [...pageErrors];
    preview.stop();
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
  await pressButton(page, `${name}, Not connected`);
  await pressButton(page, 'Trust');
  await expect(page.getByLabel('Status: Connected').filter({ visible: true }).last()).toBeVisible();
}

/** From a server's screen: closes its session and returns to Sessions. */
export async function disconnectFromServer(page: Page, name = 'train-01'): Promise<void> {
  await pressButton(page, 'Back');
  await pressButton(page, `Actions for ${name}`);
  await pressButton(page, 'Disconnect');
  await expect(page.getByRole('button', { name: `${name}, Not connected` })).toBeVisible();
}

export async function selectTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name, exact: true }).click();
}
