import type { Page } from '@playwright/test';

import { startSyncServer } from '../../dev/startSyncServer';
import { addSnippet } from '../support/addSnippet';
import { createTestDatabase } from '../support/createTestDatabase';
import { expect, pressButton, test as previewTest } from '../support/previewTest';

const LOGIN = {
  name: 'train-01',
  host: 'gpu.example',
  port: 22,
  username: 'ml',
  password: 'not-synced',
};

async function enableSync(page: Page, url: string, code?: string): Promise<void> {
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

interface SyncFixtures {
  /** Turns on sync in the test's page, then in a new page, which it returns on Sessions. */
  syncSecondDevice(): Promise<Page>;
}

const test = previewTest.extend<SyncFixtures>({
  async syncSecondDevice({ page, browser, openApp }, provide) {
    const database = await createTestDatabase();
    const { server, url } = await startSyncServer({ DATABASE_URL: database.url });
    const secondPage = await browser.newPage();
    await provide(async () => {
      await page.reload();
      await enableSync(page, url);
      await pressButton(page, 'Show code');
      const code = await page.getByText(/^(\w{4}-){21}\w{4}$/).innerText();

      await openApp([], secondPage);
      await enableSync(secondPage, url, code);
      await secondPage.reload();
      await expect(secondPage.getByRole('heading', { name: 'Sessions' })).toBeVisible();
      return secondPage;
    });
    await secondPage.close();
    await server.close();
    await database.drop();
  },
});

test.beforeEach(({ openApp }) => openApp([LOGIN]));

test.describe('acceptance check 11: a second device', () => {
  test('gets the profiles', async ({ syncSecondDevice }) => {
    const secondPage = await syncSecondDevice();
    await expect(secondPage.getByText('ml@gpu.example')).toBeVisible();
  });

  test('gets the snippets', async ({ page, syncSecondDevice }) => {
    await pressButton(page, 'Snippets');
    await addSnippet(page, 'Watch GPUs', 'nvidia-smi -l');

    const secondPage = await syncSecondDevice();
    await pressButton(secondPage, 'Snippets');
    await expect(secondPage.getByText('Watch GPUs')).toBeVisible();
  });

  test('gets no keys', async ({ page, syncSecondDevice }) => {
    await pressButton(page, 'Keys');
    await pressButton(page, 'Create key');
    await pressButton(page, 'Create');
    await expect(page.getByText(/^ssh-ed25519 /)).toBeVisible();

    const secondPage = await syncSecondDevice();
    await pressButton(secondPage, 'Keys');
    await expect(secondPage.getByText('Sign in without passwords')).toBeVisible();
  });

  test('gets no passwords', async ({ syncSecondDevice }) => {
    const secondPage = await syncSecondDevice();
    expect(await secondPage.evaluate('JSON.stringify(sessionStorage)')).not.toContain(
      LOGIN.password,
    );
  });
});
