import { openDemoRuns, selectEntries, shareFileToApp } from '../support/filesPage';
import { connectToServer, expect, pressButton, test } from '../support/previewTest';
import { captureScreen } from '../support/screenshots';

test.beforeEach(async ({ page, openApp, startServer }) => {
  await openApp([(await startServer()).login]);
  await connectToServer(page);
  await openDemoRuns(page);
});

test('panels and transfers', async ({ page }) => {
  await captureScreen(page, 'files-empty');
  await selectEntries(page, ['eval-samples', 'metrics.csv']);
  await pressButton(page, 'Download');
  await expect(page.getByText('Downloaded 13 files').first()).toBeVisible();
  await selectEntries(page, ['metrics.csv']);
  await pressButton(page, 'Download');
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen(page, 'files-conflict');
  await pressButton(page, 'Keep both');
  await pressButton(page, 'Dismiss notice');

  await selectEntries(page, ['adapter.safetensors']);
  await pressButton(page, 'Download');
  await selectEntries(page, ['eval-samples', 'metrics.csv']);
  await captureScreen(page, 'files');
  await pressButton(page, 'Show transfers');
  await captureScreen(page, 'files-queue');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Close');
  await pressButton(page, 'Server: options');
  await captureScreen(page, 'files-options');
  await page.getByRole('switch', { name: 'Panels side by side' }).click();
  await pressButton(page, 'Done');
  await captureScreen(page, 'files-side-by-side');
});

test('a failed transfer and a long delete', async ({ page }) => {
  await page.evaluate(
    'runtime.adapters.localFiles.createDirectory = () => Promise.reject(new Error("Read-only"))',
  );
  await selectEntries(page, ['eval-samples']);
  await pressButton(page, 'Download');
  await selectEntries(page, ['metrics.csv']);
  await pressButton(page, 'Download');
  await expect(page.getByText(/Another transfer failed/)).toBeVisible();
  await pressButton(page, 'Dismiss notice');
  await page.evaluate(
    'runtime.sessions.getServices(runtime.sessions.getSessions()[0].profileId).files.panels.remote.store.setState({ deletedCount: 1284 })',
  );
  await captureScreen(page, 'files-failed');
  await pressButton(page, 'Show transfers');
  await captureScreen(page, 'files-queue-failed');
});

test('previews', async ({ page }) => {
  for (const [name, screenshotName] of [
    ['train.log', 'log'],
    ['sample.png', 'image'],
    ['adapter.safetensors', 'none'],
  ]) {
    await pressButton(page, name);
    await expect(page.getByLabel('Opening the file')).toBeHidden();
    await captureScreen(page, `file-preview-${screenshotName}`);
    await pressButton(page, 'Back');
  }
  await pressButton(page, 'Go to llm');
  await pressButton(page, 'configs');
  await pressButton(page, '7b.yaml');
  await pressButton(page, 'Edit');
  await captureScreen(page, 'file-editor');
  await pressButton(page, 'Search');
  await page.getByRole('searchbox').fill('data');
  await captureScreen(page, 'file-editor-search');
});

test('the editor of a closed session', async ({ page }) => {
  await pressButton(page, 'metrics.csv');
  await pressButton(page, 'Edit');
  await page.evaluate('runtime.sessions.closeSession(runtime.sessions.getSessions()[0].profileId)');
  await expect(page.getByText(/Reconnect to save/)).toBeVisible();
  await captureScreen(page, 'file-editor-disconnected');
});

test('disk usage', async ({ page }) => {
  await pressButton(page, 'Go to llm');
  await selectEntries(page, ['ckpt']);
  await pressButton(page, 'More actions');
  await captureScreen(page, 'files-entry-menu');
  await pressButton(page, 'What uses space');
  await expect(page.getByRole('button', { name: /^step-3000, \d/ })).toBeVisible();
  await selectEntries(page, ['step-9000', 'step-6000']);
  await captureScreen(page, 'disk-usage');
});

test('image grid and pager', async ({ page }) => {
  await pressButton(page, 'Go to llm');
  await pressButton(page, 'samples');
  await pressButton(page, 'Show as grid');
  await selectEntries(page, ['step-1000.png']);
  await captureScreen(page, 'files-grid');
  await pressButton(page, 'step-1500.png');
  await captureScreen(page, 'image-pager');
});

test('a share from another app', async ({ page }) => {
  await shareFileToApp(page, 'prompts.jsonl', '{}');
  await captureScreen(page, 'share-server');
  await pressButton(page, 'train-01');
  await captureScreen(page, 'share-directory');
});
