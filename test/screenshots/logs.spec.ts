import { appendFileSync } from 'node:fs';
import path from 'node:path';

import { openDemoRuns } from '../support/filesPage';
import { connectToServer, expect, pressButton, test } from '../support/previewTest';
import { captureScreen } from '../support/screenshots';

const formatLine = (index) =>
  index % 12 === 5
    ? `22:43:${10 + index} WARNING overflow, loss scale now 16384\n`
    : `22:43:${10 + index} step ${12_000 + 10 * index}  loss 1.8${index}  lr 1.1e-4\n`;

test('log viewer', async ({ page, openApp, startServer }) => {
  const server = await startServer();
  appendFileSync(
    path.join(server.host.homeDirectory, 'llm/runs/train.log'),
    `${Array.from({ length: 40 }, (_value, index) => formatLine(index)).join('')}\x1b[32msaved\x1b[0m ckpt/step-12400\nFileNotFoundError: [Errno 2] No such file or directory: 'data/mmlu/dev'\n`,
  );
  await openApp([server.login]);
  await connectToServer(page);
  await openDemoRuns(page);
  await pressButton(page, 'train.log');
  await expect(page.getByLabel('Following')).toBeVisible();
  await captureScreen(page, 'log-following');
  await page.getByRole('searchbox', { name: 'Search the whole log' }).fill('overflow');
  await page.keyboard.press('Enter');
  await expect(page.getByText('3 of 3')).toBeVisible();
  await pressButton(page, 'Previous match');
  await captureScreen(page, 'log-search');
  await pressButton(page, 'Wrap lines');
  await pressButton(page, 'Last error');
  await expect(page.getByText('Error 1 of 1')).toBeVisible();
  await captureScreen(page, 'log-last-error');
});
