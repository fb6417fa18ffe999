import { readFileSync } from 'node:fs';
import path from 'node:path';

import { shareFileToApp } from '../support/filesPage';
import { expect, pressButton, test } from '../support/previewTest';

test('a shared file is uploaded to the confirmed server and directory', async ({
  page,
  openApp,
  startServer,
}) => {
  const { login, host } = await startServer({ workloads: 'none' });
  await openApp([login]);
  await shareFileToApp(page, 'notes.txt', 'shared text');
  await pressButton(page, 'train-01');
  await pressButton(page, 'Trust');
  await pressButton(page, 'llm');
  await pressButton(page, 'Upload here');
  await expect(page.getByText('Uploaded 1 file').first()).toBeVisible();
  expect(readFileSync(path.join(host.homeDirectory, 'llm/notes.txt'), 'utf8')).toBe('shared text');
});

test('a share waits for the app lock', async ({ page, openApp }) => {
  await openApp();
  await page.evaluate('runtime.appLock.store.setState({ isLocked: true })');
  await shareFileToApp(page, 'notes.txt', 'shared text');
  expect(await page.evaluate('runtime.adapters.cacheFiles.listPaths()')).toEqual([]);
  await page.evaluate('runtime.appLock.store.setState({ isLocked: false })');
  await expect(page.getByText('Upload to a server')).toBeVisible();
});

test('a cancelled share leaves no copy', async ({ page, openApp }) => {
  await openApp();
  await shareFileToApp(page, 'notes.txt', 'shared text');
  await pressButton(page, 'Cancel');
  await expect.poll(() => page.evaluate('runtime.adapters.cacheFiles.listPaths()')).toEqual([]);
});
