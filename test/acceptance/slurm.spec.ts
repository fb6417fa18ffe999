import { openMonitor } from '../support/openMonitor';
import { expect, pressButton, test } from '../support/previewTest';
import { expectTerminalText, runInTerminal } from '../support/terminalPage';

test.beforeEach(async ({ page, startServer, openApp }) => {
  await openApp([(await startServer({ name: 'cluster', workloads: 'slurm' })).login]);
  await openMonitor(page, 'Slurm', 'cluster');
});

test('one task of an array is cancelled after a confirmation', async ({ page }) => {
  await pressButton(page, 'Job sweep-lr, Waiting');
  await pressButton(page, /^Task 2\b/);
  await pressButton(page, /^Cancel$/);
  await expect(page.getByText('scancel 48213_2')).toBeVisible();
  await pressButton(page, 'Cancel task');
  await expect(
    page.getByText('Cancelled before it started').filter({ visible: true }).first(),
  ).toBeVisible();
});

test('a partition gives a shell from the command that it shows', async ({ page }) => {
  await pressButton(page, /^Partition a100, 3 of 64 free/);
  await page.getByRole('textbox', { name: 'GPUs' }).fill('2');
  await expect(page.getByText('--gres=gpu:a100:2 --time=1:00:00')).toBeVisible();
  await pressButton(page, 'Run in a terminal');
  await expectTerminalText(page, 'srun --partition=a100');
  await runInTerminal(page, 'printenv SLURM_JOB_ID');
  await expectTerminalText(page, /^48300$/m);
});

test('a notebook opens from the link in the log of its job', async ({ page }) => {
  await pressButton(page, 'Job notebook, Running');
  await pressButton(page, /^Open gpu05:/);
  await expect(page.locator('iframe[src*="/lab?token="]')).toBeVisible();
});
