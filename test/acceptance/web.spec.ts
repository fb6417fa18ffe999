import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import net from 'node:net';
import path from 'node:path';

import { findFreePort, listenOnLoopback } from '../../dev/network';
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
