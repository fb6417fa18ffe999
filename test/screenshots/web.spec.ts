import net from 'node:net';

import type { Page } from '@playwright/test';

import { findFreePort, listenOnLoopback } from '../../dev/network';
import { longPressLink } from '../support/longPressLink';
import { connectToServer, expect, pressButton, selectTab, test } from '../support/previewTest';
import { captureScreen } from '../support/screenshots';
import { runInTerminal } from '../support/terminalPage';

const disconnectSession = (page: Page) =>
  page.evaluate('runtime.sessions.getSessions()[0].disconnect()');

async function addForward(page: Page, kind: string, bindPort: number, targetPort?: number) {
  await pressButton(page, 'Add forward');
  await page.getByRole('radio', { name: kind }).click();
  await page.getByLabel(/^Port on/).fill(String(bindPort));
  if (targetPort) await page.getByLabel('Target port').fill(String(targetPort));
  await pressButton(page, 'Save');
}

test('web services and the browser', async ({ page, openApp, startServer }) => {
  await openApp([(await startServer()).login]);
  await connectToServer(page);
  await expect(page.getByRole('button', { name: /^Open Jupyter/ })).toBeVisible();
  const listenScript = `for (let i = 0; i < 3; i++) net.createServer().listen(0, "127.0.0.1")`;
  await runInTerminal(page, `'${process.execPath}' -e '${listenScript}' &`);
  await runInTerminal(page, 'python3 -m http.server 0 --bind 127.0.0.1 &>/dev/null &');
  await expect(page.getByText(/^Web server started/)).toBeVisible({ timeout: 25_000 });
  await captureScreen(page, 'web-notice');
  await page.evaluate('runtime.notices.dismissNotice()');

  const closedPort = await findFreePort();
  await longPressLink(page, `http://localhost:${closedPort}/?run=7b`);
  await captureScreen(page, 'web-link-menu');
  await pressButton(page, 'Open via forward');
  await expect(page.getByText('The page did not load')).toBeVisible();
  await captureScreen(page, 'web-browser-error');
  await pressButton(page, 'Pin service');
  await pressButton(page, 'Close page');

  await selectTab(page, 'Web');
  await captureScreen(page, 'web-services');
  for (const name of ['Jupyter', 'TensorBoard']) {
    await pressButton(page, new RegExp(`^${name}, port`));
    await expect(page.frameLocator('[title="Web page"]').getByText('Simulated')).toBeVisible();
    await captureScreen(page, `web-browser-${name.toLowerCase()}`);
    await pressButton(page, 'Close page');
  }
  await pressButton(page, /^Port \d+$/);
  await captureScreen(page, 'web-other-port');
  await pressButton(page, 'Cancel');
  await disconnectSession(page);
  await captureScreen(page, 'web-services-offline');
  await pressButton(page, /^Jupyter, port/);
  await captureScreen(page, 'web-browser-offline');
  await page.evaluate(`runtime.web.store.setState({ activeRequestId: 'other' })`);
  await captureScreen(page, 'web-browser-replaced');
});

test('browser loading and after its session', async ({ page, openApp, startServer }) => {
  await openApp([(await startServer()).login]);
  await connectToServer(page);
  // An unanswered request holds the page in its loading state.
  await page.route(/token=/, () => {});
  await pressButton(page, /^Open Jupyter/);
  await expect(page.getByRole('progressbar', { name: 'Loading page' })).toBeVisible();
  await captureScreen(page, 'web-browser-loading');
  await page.evaluate('runtime.sessions.closeAllSessions()');
  await expect(page.getByText('The session has ended')).toBeVisible();
  await captureScreen(page, 'web-browser-ended');
});

test('web services of an idle server', async ({ page, openApp, startServer }) => {
  await openApp([(await startServer({ workloads: 'none' })).login]);
  await connectToServer(page);
  await selectTab(page, 'Web');
  await expect(page.getByText('No web services yet')).toBeVisible();
  await captureScreen(page, 'web-services-empty');

  const setReadings = (hostState: string) =>
    page.evaluate(`{
      dispatchEvent(new CustomEvent('stand-in:foreground', { detail: false }));
      runtime.sessions.listServices()[0].web.discovery.ports.store.setState({ value: null });
      runtime.sessions.listServices()[0].telemetry.engine.host.store.setState(${hostState});
    }`);
  await setReadings('{}');
  await captureScreen(page, 'web-services-loading');
  await setReadings(`{ error: { code: 'sessionLimit' } }`);
  await captureScreen(page, 'web-services-error');
  await setReadings(`({ value }) => ({ error: null, value: { ...value, kernelName: 'Darwin' } })`);
  await captureScreen(page, 'web-services-unsupported');
});

test('port forwards', async ({ page, openApp, startServer }) => {
  const target = net.createServer().unref();
  const targetPort = await listenOnLoopback(target);
  await openApp([(await startServer({ workloads: 'none' })).login]);
  await connectToServer(page);
  await selectTab(page, 'Ports');
  await captureScreen(page, 'forwards-empty');

  await addForward(page, 'Local', 70_000, 5432);
  await captureScreen(page, 'forwards-editor');
  const localPort = await findFreePort();
  await page.getByLabel(/^Port on/).fill(String(localPort));
  await page.getByLabel('Target port').fill(String(targetPort));
  await pressButton(page, 'Save');
  await expect(page.getByText(/^Running/)).toBeVisible();
  const client = net.connect(localPort, '127.0.0.1').on('error', () => {});
  await addForward(page, 'SOCKS5', await findFreePort());
  await pressButton(page, /^Stop SOCKS5/);
  await captureScreen(page, 'forwards');
  await addForward(page, 'Remote', targetPort, targetPort);
  await page.getByText(/already in use/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'forwards-error');
  await pressButton(page, /^Actions for Remote/);
  await captureScreen(page, 'forwards-menu');
  await pressButton(page, 'Cancel');
  await disconnectSession(page);
  await captureScreen(page, 'forwards-offline');
  client.destroy();
  target.close();
});
