import type { Page } from '@playwright/test';

import { installTool } from '../../dev/demo-server/workloads/toolFiles';
import { fillChartHistory } from '../support/fillChartHistory';
import { openMonitor } from '../support/openMonitor';
import { expect, pressButton, selectTab, test } from '../support/previewTest';
import { captureScreen } from '../support/screenshots';

async function captureWhenShown(page: Page, text: string | RegExp, name: string) {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  await captureScreen(page, `monitor-${name}`);
}

test('monitor tabs', async ({ page, startServer, openApp }) => {
  await openApp([(await startServer()).login]);
  await openMonitor(page, 'GPU');
  await expect(page.getByText(/^Utilisation \d/)).toBeVisible();
  await fillChartHistory(page);
  await captureWhenShown(page, 'sft-7b', 'gpu');
  await pressButton(page, 'Job sft-7b, Running');
  await pressButton(page, 'Kill');
  await captureWhenShown(page, /receives SIGTERM/, 'kill');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Back');
  await selectTab(page, 'System');
  await captureWhenShown(page, /B\/s/, 'system');
  await page
    .getByText(/ free of /)
    .first()
    .scrollIntoViewIfNeeded();
  await captureScreen(page, 'monitor-disks');
  await selectTab(page, 'LLM');
  await captureWhenShown(page, 'llama3.1:8b', 'llm');
  await selectTab(page, 'Containers');
  await captureWhenShown(page, /RAM 18.4/, 'containers');
  await pressButton(page, 'vllm, running');
  await captureWhenShown(page, 'Open a shell', 'container-menu');
  await pressButton(page, 'Open log');
  await captureWhenShown(page, /startup complete/, 'container-logs');
  await pressButton(page, 'Back');
  await pressButton(page, 'vllm, running');
  await pressButton(page, 'Open a shell');
  await captureWhenShown(page, /^\d vllm|^vllm$/, 'container-shell');
  await selectTab(page, 'Monitor');
  await selectTab(page, 'Kubernetes');
  await captureWhenShown(page, 'gpu-01', 'kubernetes');
  await selectTab(page, 'Databases');
  await captureWhenShown(page, /MariaDB 11/, 'databases');
  await pressButton(page, 'PostgreSQL settings');
  await captureWhenShown(page, 'Client runs in', 'database-settings');
  await pressButton(page, 'Cancel');
  await selectTab(page, 'Processes');
  await page.getByRole('searchbox').fill('.py --');
  await captureWhenShown(page, /100% is one core/, 'processes');

  await pressButton(page, /^Alerts/);
  await pressButton(page, 'GPU temperature, On');
  await page.getByLabel('Threshold (°C)').fill('65');
  await page.getByLabel('Duration (seconds)').fill('0');
  await captureWhenShown(page, 'Watch this', 'alert-rule');
  await pressButton(page, 'Save');
  await captureWhenShown(page, 'GPU running hot', 'alerts');
  await page.evaluate('runtime.alerts.store.setState({ banners: [] })');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await captureWhenShown(page, '2 GPUs free', 'profile-card');
});

test('monitor error states', async ({ page, startServer, openApp }) => {
  const server = await startServer({ workloads: 'none' });
  const installFailingTool = (name: string, output: string) =>
    installTool(server.host, name, `echo "${output}"; exit 1`);
  installFailingTool('nvidia-smi', 'Failed to initialize NVML: Driver/library version mismatch');
  installFailingTool('docker', 'permission denied while trying to connect to the docker API');
  installFailingTool('psql', 'psql: error: fe_sendauth: no password supplied');
  await openApp([server.login]);
  await openMonitor(page, 'GPU');
  await captureWhenShown(page, /Reboot the server/, 'driver-mismatch');
  await selectTab(page, 'Containers');
  await captureWhenShown(page, /docker group/, 'permission-denied');
  await selectTab(page, 'Kubernetes');
  await captureWhenShown(page, 'Tool not found on server', 'tool-not-found');
  await selectTab(page, 'Databases');
  await captureWhenShown(page, 'Login refused', 'login-refused');
  await selectTab(page, 'LLM');
  await captureWhenShown(page, 'Add a server', 'llm-empty');
  await pressButton(page, 'Add a server');
  await pressButton(page, 'Save');
  await captureWhenShown(page, /Enter a port/, 'llm-form');
  await pressButton(page, 'Cancel');
  await selectTab(page, 'System');
  await page.evaluate('runtime.sessions.getSessions()[0].disconnect()');
  await captureWhenShown(page, /last read/, 'stale');
  await selectTab(page, 'Processes');
  await captureWhenShown(page, 'Reconnect to see live readings.', 'disconnected');
});
