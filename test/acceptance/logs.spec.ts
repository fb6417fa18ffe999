import { appendFileSync } from 'node:fs';
import path from 'node:path';

import { openDemoRuns } from '../support/filesPage';
import { connectToServer, expect, pressButton, test } from '../support/previewTest';

let logPath;

test.beforeEach(async ({ page, openApp, startServer }) => {
  const server = await startServer();
  logPath = path.join(server.host.homeDirectory, 'llm/runs/train.log');
  await openApp([server.login]);
  await connectToServer(page);
  await openDemoRuns(page);
  await pressButton(page, 'train.log');
  await expect(page.getByText(/^step 6000 /)).toBeInViewport();
});

test('follows a log that grows', async ({ page }) => {
  appendFileSync(logPath, `${'saving\n'.repeat(50)}saved checkpoint\n`);
  await expect(page.getByText('saved checkpoint')).toBeInViewport();
});

test('scrolls to a match that is not loaded', async ({ page }) => {
  await page.getByRole('searchbox', { name: 'Search the whole log' }).fill('step 120 ');
  await page.keyboard.press('Enter');
  await expect(page.getByText('step 120', { exact: true })).toBeInViewport();
});

test('keeps the search field focused while new output arrives', async ({ page }) => {
  const searchField = page.getByRole('searchbox', { name: 'Search the whole log' });
  await searchField.focus();
  appendFileSync(logPath, `${'saving\n'.repeat(50)}saved checkpoint\n`);
  await expect(page.getByText('saved checkpoint')).toBeInViewport();
  await expect(searchField).toBeFocused();
});

test('stops following when scrolled back', async ({ page }) => {
  await page.getByText(/^step 5990 /).hover();
  await page.mouse.wheel(0, -800);
  await expect(page.getByLabel('Following')).toBeHidden();
});

test('scrolls back past the first page', async ({ page }) => {
  await page.getByText(/^step 5990 /).hover();
  await expect(async () => {
    await page.mouse.wheel(0, -30_000);
    await expect(page.getByText(/^step 1 /)).toBeInViewport({ timeout: 500 });
  }).toPass();
});
