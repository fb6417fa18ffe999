import type { Page } from '@playwright/test';

import { startSyncServer } from '../../dev/startSyncServer';
import { createTestDatabase } from '../support/createTestDatabase';
import { expect, pressButton, test } from '../support/previewTest';

const LOGIN = {
  name: 'train-01',
  host: 'gpu.example',
  port: 22,
  username: 'ml',
  password: 'not-synced',
};

async function turnOnSync(page: Page, url: string, code?: string): Promise<void> {
  await pressButton(page, 'Settings');
  await pressButton(page, 'Sync, Off');
  await page.getByLabel('Sync server').fill(url);
  if (code) {
    await page.getByRole('radio', { name: 'I have a code' }).click();
    await page.getByLabel('Sync code').fill(code);
  }
  await pressButton(page, 'Turn on sync');
  await expect(page.getByText('Synced just now')).toBeVisible();
}

test('acceptance check 11: a second device gets profiles and snippets, and no keys', async ({
  page,
  browser,
  openApp,
}) => {
  const database = await createTestDatabase();
  const { server, url } = await startSyncServer({ DATABASE_URL: database.url });
  const secondPage = await browser.newPage();
  try {
    await openApp([LOGIN]);
    await page.evaluate(
      `runtime.snippets.saveSnippet({ title: 'Watch GPUs', command: 'nvidia-smi -l', scope: 'global' })`,
    );
    await pressButton(page, 'Keys');
    await pressButton(page, 'Create key');
    await pressButton(page, 'Create');
    await expect.poll(() => page.evaluate('runtime.keys.record.getValue().length')).toBe(1);
    await page.reload();
    await turnOnSync(page, url);
    await pressButton(page, 'Show code');
    const code = await page.getByText(/^(\w{4}-){21}\w{4}$/).innerText();

    await openApp([], secondPage);
    await turnOnSync(secondPage, url, code);
    await secondPage.reload();
    await expect(secondPage.getByText('ml@gpu.example')).toBeVisible();
    await pressButton(secondPage, 'Snippets');
    await expect(secondPage.getByText('Watch GPUs')).toBeVisible();
    expect(await secondPage.evaluate('runtime.keys.record.getValue()')).toEqual([]);
    expect(await secondPage.evaluate('JSON.stringify(sessionStorage)')).not.toContain(
      LOGIN.password,
    );
  } finally {
    await secondPage.close();
    await server.close();
    await database.drop();
  }
});
