import { listLocalPaths, openDemoRuns, selectEntries } from '../support/filesPage';
import { connectToServer, expect, pressButton, test } from '../support/previewTest';

test.beforeEach(async ({ page, openApp, startServer }) => {
  await openApp([(await startServer({ workloads: 'none' })).login]);
  await connectToServer(page);
  await openDemoRuns(page);
});

test.describe('acceptance check 5: a download', () => {
  test.beforeEach(async ({ page }) => {
    await selectEntries(page, ['eval-samples', 'metrics.csv', 'adapter.safetensors']);
    await pressButton(page, 'Download');
  });

  test('shows progress', async ({ page }) => {
    await expect(page.getByText('Downloading 14 of 14')).toBeVisible();
    await expect(page.getByText(/MiB of 1.2 GiB/)).toBeVisible();
  });

  test('leaves no partial file when it is cancelled', async ({ page }) => {
    await expect(page.getByText('Downloading 14 of 14')).toBeVisible();
    await expect
      .poll(async () => (await listLocalPaths(page)).filter((path) => path.endsWith('.part')))
      .toHaveLength(1);

    await pressButton(page, 'Cancel');
    await expect(page.getByText('Download cancelled')).toBeVisible();
    expect(
      (await listLocalPaths(page)).filter((path) => !path.startsWith('/eval-samples/step')),
    ).toEqual(['/eval-samples', '/metrics.csv']);
  });
});

test('a double tap on Replace answers only one conflict', async ({ page }) => {
  await selectEntries(page, ['metrics.csv', 'train.log']);
  await pressButton(page, 'Download');
  await expect(page.getByText('Downloaded 2 files').first()).toBeVisible();
  await selectEntries(page, ['metrics.csv', 'train.log']);
  await pressButton(page, 'Download');
  await page.getByRole('button', { name: 'Replace' }).dblclick({ delay: 40 });
  await pressButton(page, 'Skip');
  await expect(page.getByText('Downloaded 1 file, skipped 1').first()).toBeVisible();
});

test('dragging a file to the other panel’s collapsed header downloads it', async ({ page }) => {
  await page.getByText('metrics.csv').hover();
  await page.mouse.down();
  await expect(page.getByText('metrics.csv')).toHaveCount(2);
  await page.getByTestId('local-panel').hover({ position: { x: 200, y: 20 } });
  await page.mouse.up();
  await expect.poll(() => listLocalPaths(page)).toEqual(['/metrics.csv']);
});
