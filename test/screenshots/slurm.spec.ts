import type { Page } from '@playwright/test';

import { installTool } from '../../dev/demo-server/workloads/toolFiles';
import { openMonitor } from '../support/openMonitor';
import { expect, pressButton, selectTab, test } from '../support/previewTest';
import { captureScreen, VIEWPORTS } from '../support/screenshots';

async function captureWhenShown(page: Page, text: string | RegExp, name: string) {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  await captureScreen(page, name);
}

test('a cluster', async ({ page, startServer, openApp }) => {
  const { login, host } = await startServer({ name: 'cluster', workloads: 'slurm' });
  await openApp([login]);
  await openMonitor(page, 'Slurm', 'cluster');
  await captureWhenShown(page, /^Time limit comes/, 'slurm-tab');
  await pressButton(page, /^Partition a100/);
  await captureWhenShown(page, /^srun --partition/, 'slurm-allocation');
  await pressButton(page, 'Cancel');
  await pressButton(page, /^Job pretrain-1b/);
  await captureWhenShown(page, /^60\/80/, 'slurm-running');
  await pressButton(page, 'Back');
  await pressButton(page, /^Job sweep-lr/);
  await captureWhenShown(page, 'Task 1', 'slurm-array');
  await pressButton(page, 'Cancel array');
  await captureWhenShown(page, 'Keep it', 'slurm-cancel');
  await pressButton(page, 'Keep it');
  await pressButton(page, 'Back');
  await pressButton(page, /^Job tokenize/);
  await captureWhenShown(page, 'Slurm job', 'slurm-ended');
  await pressButton(page, 'Back');

  installTool(host, 'srun', 'echo "srun: error: Access/permission denied" >&2; exit 1');
  await pressButton(page, /^Job notebook/);
  await captureWhenShown(page, /^Slurm did not let/, 'slurm-notebook');
  await pressButton(page, 'Back');
  installTool(
    host,
    'squeue',
    'echo "slurm_load_jobs error: Unable to contact slurm controller"; exit 1',
  );
  await pressButton(page, /^Refresh the cluster/);
  await captureWhenShown(page, 'Slurm does not answer', 'slurm-down');
  await selectTab(page, 'GPU');
  await captureWhenShown(page, 'Open Slurm', 'slurm-gpu-tab');
  await pressButton(page, 'Back');
  await captureWhenShown(page, /^7 of 100 GPUs free/, 'slurm-sessions');
  await pressButton(page, '7 of 100 GPUs free');
  await captureWhenShown(page, 'Slurm cluster', 'slurm-free-gpus');
});

test('a cluster on a tablet', async ({ page, startServer, openApp }) => {
  await openApp([(await startServer({ name: 'cluster', workloads: 'slurm' })).login]);
  await openMonitor(page, 'Slurm', 'cluster');
  await page.setViewportSize(VIEWPORTS[1366]);
  await expect(
    page
      .getByText(/^Time limit comes/)
      .filter({ visible: true })
      .first(),
  ).toBeVisible();
  await captureScreen(page, 'slurm-workspace', [820, 1366]);
});
