import { openDemoRuns, selectEntries } from '../support/filesPage';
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
});

test('the editor of a closed session', async ({ page }) => {
  await pressButton(page, 'metrics.csv');
  await pressButton(page, 'Edit');
  await page.evaluate('runtime.sessions.closeSession(runtime.sessions.getSessions()[0].profileId)');
  await expect(page.getByText(/Reconnect to save/)).toBeVisible();
  await captureScreen(page, 'file-editor-disconnected');
});
