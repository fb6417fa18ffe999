import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import net from 'node:net';
import path from 'node:path';

import type { Page } from '@playwright/test';

import { findFreePort, listenOnLoopback } from '../../dev/network';
import { createViewportScript } from '../../mobile/src/platform/forwards/createViewportScript';
import { connectToServer, expect, pressButton, selectTab, test } from '../support/previewTest';
import { expectTerminalText, runInTerminal } from '../support/terminalPage';
import { longPressLink } from '../support/longPressLink';

const PAGE_FRAME = 'iframe[title="Web page"]';

/** Replaces `python -m http.server PORT`, so that this suite needs no Python. */
const HTTP_SERVER_SCRIPT = `require('node:http')
  .createServer((request, response) =>
    response.writeHead(200, { 'Content-Type': 'text/html' }).end('<h1>Training report</h1>'))
  .listen(process.argv[2], '127.0.0.1', () => console.log('Serving HTTP'));`;

/** A developer's own Jupyter may hold the preferred port. */
async function selectPort(preferredPort: number): Promise<number> {
  const server = net.createServer();
  const port = await listenOnLoopback(server, preferredPort).catch(() => null);
  await once(server.close(), 'close');
  return port ?? findFreePort();
}

test('acceptance check 6: a new HTTP server opens in the app from the Web tab', async ({
  page,
  openApp,
  startServer,
}) => {
  const { login, host } = await startServer({ workloads: 'none' });
  writeFileSync(path.join(host.homeDirectory, 'http.server'), HTTP_SERVER_SCRIPT);
  await openApp([login]);
  await connectToServer(page);
  await selectTab(page, 'Web');
  await expect(page.getByText('No web services yet')).toBeVisible();

  await selectTab(page, 'Terminal');
  const port = await selectPort(8888);
  await runInTerminal(page, `'${process.execPath}' http.server ${port}`);
  await expectTerminalText(page, 'Serving HTTP');
  await selectTab(page, 'Web');
  await expect(page.getByText(`Web server started on train-01, port ${port}`)).toBeVisible({
    timeout: 10_000,
  });
  await pressButton(page, 'Dismiss notice');
  await pressButton(page, `Web server, port ${port}`);
  await expect(page.frameLocator(PAGE_FRAME).getByText('Training report')).toBeVisible();
});

test('Jupyter opens signed in from its chip', async ({ page, openApp, startServer }) => {
  await openApp([(await startServer()).login]);
  await connectToServer(page);
  await pressButton(page, /^Open Jupyter/);
  await expect(page.frameLocator(PAGE_FRAME).getByText('analysis.ipynb')).toBeVisible();
});

test('a terminal link opens through a forward', async ({ page, openApp, startServer }) => {
  await openApp([(await startServer()).login]);
  await connectToServer(page);
  const label = await page.getByRole('button', { name: /^Open TensorBoard/ }).textContent();
  await longPressLink(page, `http://0.0.0.0:${label?.split(':')[1]}/a?run=1`);
  await pressButton(page, 'Open via forward');
  await expect(page.frameLocator(PAGE_FRAME).getByText('train/loss')).toBeVisible();
  await expect(page.locator(PAGE_FRAME)).toHaveAttribute('src', /127\.0\.0\.1:\d+\/a\?run=1$/);
});

test('a Jupyter download link opens the file', async ({ page, openApp, startServer }) => {
  await openApp([(await startServer()).login]);
  await connectToServer(page);
  await pressButton(page, /^Open Jupyter/);
  await page.frameLocator(PAGE_FRAME).getByText('Download metrics.csv').click();
  await expect(page.getByText(/^step,loss/)).toBeVisible();
});

test.describe('TensorBoard', () => {
  const getLayoutWidth = (page: Page) =>
    page
      .frameLocator(PAGE_FRAME)
      .locator('html')
      .evaluate((element) => element.clientWidth);

  test.beforeEach(async ({ page, openApp, startServer }) => {
    await openApp([(await startServer()).login]);
    await connectToServer(page);
    await pressButton(page, /^Open TensorBoard/);
  });

  test('says that its download was not saved', async ({ page }) => {
    await page.frameLocator(PAGE_FRAME).getByText('Download CSV').dispatchEvent('click');
    await expect(page.getByText(/download was not saved/)).toBeVisible();
  });

  test('starts in the desktop layout', async ({ page }) => {
    await expect.poll(() => getLayoutWidth(page)).toBeGreaterThan(1000);
  });

  test('remembers the layout switch', async ({ page }) => {
    await pressButton(page, 'Page layout');
    await page.getByRole('switch', { name: 'Desktop layout' }).first().click();
    await pressButton(page, 'Done');
    await pressButton(page, 'Close page');
    await pressButton(page, /^Open TensorBoard/);
    await expect(page.frameLocator(PAGE_FRAME).getByText('train/loss')).toBeAttached();
    expect(await getLayoutWidth(page)).toBeLessThan(400);
  });
});

test('the viewport script widens a mobile page and restores it', async ({ browser }) => {
  const page = await browser.newPage({ viewport: { width: 390, height: 800 }, isMobile: true });
  await page.setContent('<meta name="viewport" content="width=device-width"><p>Chart</p>');
  const layoutWidths = [];
  for (const isDesktopLayout of [true, false]) {
    await page.evaluate(createViewportScript(isDesktopLayout, 390));
    layoutWidths.push(await page.evaluate('document.documentElement.clientWidth'));
  }
  await page.close();
  expect(layoutWidths).toEqual([1100, 390]);
});
