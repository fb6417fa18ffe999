import { openMonitor } from '../support/openMonitor';
import {
  connectToServer,
  disconnectFromServer,
  expect,
  pressButton,
  test,
} from '../support/previewTest';
import { expectTerminalText, runInTerminal } from '../support/terminalPage';

test('a terminal opened from Free GPUs sees exactly the chosen GPU', async ({
  page,
  startServer,
  openApp,
}) => {
  const gpuServer = await startServer();
  const busyServer = await startServer({ name: 'inference', workloads: 'inference' });
  await openApp([gpuServer.login, busyServer.login]);
  for (const name of ['train-01', 'inference']) {
    await connectToServer(page, name);
    await disconnectFromServer(page, name);
  }

  await pressButton(page, /^Find a free GPU|GPUs free$/);
  await pressButton(page, 'Check all');
  await expect(page.getByText('2 servers with GPUs')).toBeVisible();
  await page.getByRole('checkbox', { name: /^train-01 GPU 7, Free/ }).click();
  await pressButton(page, 'Open terminal');
  await expectTerminalText(page, 'CUDA_VISIBLE_DEVICES is set to GPU 7.');
  await runInTerminal(page, 'printenv CUDA_VISIBLE_DEVICES');
  await expectTerminalText(page, /^GPU-5e1f0c77-83d2-4b6a-9c41-7a0d2e6f91b3$/m);
});

test('a job shows its progress', async ({ page, startServer, openApp }) => {
  await openApp([(await startServer()).login]);
  await openMonitor(page, 'GPU');
  await expect(page.getByText(/^63% · 3 h \d+ min left$/)).toBeVisible();
  await expect(page.getByText(/^mmlu · step \d+\/1400$/)).toBeVisible();
});

test.describe('a job that ended while disconnected', () => {
  test.beforeEach(async ({ page, startServer, openApp }) => {
    await openApp([(await startServer()).login]);
    await openMonitor(page, 'GPU');
    const killButton = page.getByRole('button', { name: /^Kill launcher/ });
    const launcherPid = Number((await killButton.getAttribute('aria-label'))?.split(' ').at(-1));
    await disconnectFromServer(page);
    process.kill(launcherPid);
    await pressButton(page, 'train-01, Offline');
  });

  test('is reported on connect', async ({ page }) => {
    await expect(page.getByText('python train.py ended')).toBeVisible();
  });

  test('can be dismissed', async ({ page }) => {
    await pressButton(page, 'Dismiss job changes');
    await expect(page.getByText('Since you were last here')).toBeHidden();
  });
});
