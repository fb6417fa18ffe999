import { expect, pressButton, test } from '../support/previewTest';
import { captureScreen } from '../support/screenshots';

test('settings, sync and About', async ({ page, openApp }) => {
  await openApp();
  await pressButton(page, 'Settings');
  await page.getByText(/^iOS stops the app/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-notifications', [320, 390]);
  await page.getByText('General').scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-general', [320, 390, 820, 1366]);
  await pressButton(page, 'Sync, Off');
  await page.getByRole('radio', { name: 'I have a code' }).click();
  await pressButton(page, 'Turn on sync');
  await captureScreen(page, 'sync-setup');
  await page.getByRole('radio', { name: 'First device' }).click();
  await pressButton(page, 'Turn on sync');
  await pressButton(page, 'Show code');
  await captureScreen(page, 'sync-empty');
  await page.evaluate(
    `runtime.snippets.saveSnippet({ title: 'a', command: 'ls', scope: 'global' })`,
  );
  await expect(page.getByText('Synced just now')).toBeVisible();
  await captureScreen(page, 'sync');
  await page.evaluate('localStorage.clear()');
  await pressButton(page, 'Sync now');
  await expect(page.getByText('Upload again from this device')).toBeVisible();
  await captureScreen(page, 'sync-copy-deleted');
  await pressButton(page, 'Back');

  await pressButton(page, /^About/);
  await captureScreen(page, 'about');
  await pressButton(page, 'Diagnostic log');
  await captureScreen(page, 'diagnostic-log-sync');
  await pressButton(page, 'Back');
  await pressButton(page, 'Open-source licences');
  await captureScreen(page, 'licences');
  await pressButton(page, 'Back');
  await pressButton(page, 'Tensorside on a big screen');
  await captureScreen(page, 'workspace-guide', [320, 390, 820]);
});
