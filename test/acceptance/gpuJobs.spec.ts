import { readFileSync } from 'node:fs';
import path from 'node:path';

import { getStateDirectory } from '../../dev/demo-server/workloads/toolFiles';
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
  const gpuRows = readFileSync(path.join(getStateDirectory(gpuServer.host), 'gpus.csv'), 'utf8');
  const expectedUuid = /^7, (GPU-[\w-]+),/m.exec(gpuRows)![1];
  await expectTerminalText(page, new RegExp(`^${expectedUuid}$`, 'm'));
});

test('a job shows its progress and its curve', async ({ page, startServer, openApp }) => {
  await openApp([(await startServer()).login]);
  await openMonitor(page, 'GPU');
  await pressButton(page, 'Job sft-7b, Running');
  await expect(page.getByText('63%', { exact: true })).toBeVisible();
  await expect(page.getByText('From TensorBoard · runs/sft-7b')).toBeVisible();
});

test('a killed job is listed as stopped', async ({ page, startServer, openApp }) => {
  await openApp([(await startServer()).login]);
  await connectToServer(page);
  await pressButton(page, 'Back');
  await pressButton(page, 'Job sft-7b, Running');
  await pressButton(page, 'Kill');
  await page
    .getByRole('alertdialog')
    .or(page.getByRole('dialog'))
    .getByRole('button', { name: 'Kill' })
    .click();
  await pressButton(page, 'Back');
  await expect(page.getByRole('button', { name: 'Job sft-7b, Stopped' })).toBeVisible();
});
