import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { Page } from '@playwright/test';

import { createSampleImage } from '../../dev/demo-server/createSampleImage';
import { IMAGE_CACHE_LIMITS } from '../../mobile/src/services/files/ImageCache';
import { listLocalPaths, selectEntries } from '../support/filesPage';
import { connectToServer, expect, pressButton, selectTab, test } from '../support/previewTest';
import { createFinger } from '../support/touchInput';

let projectDirectory: string;

test.beforeEach(async ({ page, openApp, startServer }) => {
  const { login, host } = await startServer({ workloads: 'none' });
  projectDirectory = path.join(host.homeDirectory, 'llm');
  await openApp([login]);
  await connectToServer(page);
  await selectTab(page, 'Files');
  await pressButton(page, 'llm');
});

async function chooseEntryAction(page: Page, name: string, action: string): Promise<void> {
  await selectEntries(page, [name]);
  await pressButton(page, 'More actions');
  await pressButton(page, action);
}

test.describe('What uses space', () => {
  test.beforeEach(async ({ page }) => {
    await pressButton(page, 'Server: options');
    await pressButton(page, 'What uses space');
    await pressButton(page, /^ckpt, \d/);
    // Rows are sorted again as each size arrives.
    await expect(page.getByRole('button', { name: /^step-\d+, \d/ })).toHaveCount(4);
  });

  test('lists the largest entry first', async ({ page }) => {
    await expect(page.getByRole('button', { name: /^step-\d+, \d/ }).first()).toHaveText(
      /step-12000/,
    );
  });

  test('frees the size that a delete names', async ({ page }) => {
    await selectEntries(page, ['step-9000', 'step-6000']);
    await pressButton(page, 'Delete');
    await expect(page.getByText(/^This frees 1\.4 MiB\./)).toBeVisible();
    await pressButton(page, 'Delete');
    await expect(page.getByText('Deleted 2 items')).toBeVisible();
    expect(existsSync(path.join(projectDirectory, 'ckpt/step-9000'))).toBe(false);
  });
});

test('What uses space opens from a disk alert', async ({ page }) => {
  const event = { ruleMetric: 'disk', value: 94, subjects: [projectDirectory], cleared: false };
  await page.evaluate(`runtime.alerts.addEvent({ ...${JSON.stringify(event)}, id: crypto.randomUUID(),
    profileId: runtime.sessions.getSessions()[0].profileId, at: Date.now() })`);
  await pressButton(page, /^Disk nearly full/);
  await pressButton(page, `What uses space on ${projectDirectory}`);
  await expect(page.getByRole('button', { name: /^ckpt, \d/ })).toBeVisible();
});

test('What uses space opens from a disk in Monitor', async ({ page }) => {
  await selectTab(page, 'Monitor');
  await selectTab(page, 'System');
  await pressButton(page, /^What uses space on /);
  await expect(page.getByRole('progressbar', { name: 'Disk space used' })).toBeVisible();
});

test('Copy path puts an absolute path on the clipboard', async ({ page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await chooseEntryAction(page, 'runs', 'Copy path');
  await expect
    .poll(() => page.evaluate('navigator.clipboard.readText()'))
    .toBe(`${projectDirectory}/runs`);
});

test('Open terminal here starts a shell in the directory', async ({ page }) => {
  await chooseEntryAction(page, 'configs', 'Open terminal here');
  await expect(page.frameLocator('iframe').last().locator('.xterm')).toBeVisible();
  await page.frameLocator('iframe').last().locator('.xterm').click();
  await expect(async () => {
    await page.keyboard.type('touch marker\n');
    expect(existsSync(path.join(projectDirectory, 'configs/marker'))).toBe(true);
  }).toPass();
});

test('Go to folder with the path of a file opens the file', async ({ page }) => {
  await pressButton(page, 'Server: options');
  await pressButton(page, 'Go to folder');
  await page.getByRole('textbox', { name: 'Path' }).fill('~/llm/runs/metrics.csv');
  await pressButton(page, 'Go');
  await expect(page.getByText(/^step,loss/)).toBeVisible();
});

test('the empty device panel is collapsed until it has a file', async ({ page }) => {
  await expect(page.getByRole('button', { name: 'Expand This device' })).toBeVisible();
  await selectEntries(page, ['configs']);
  await pressButton(page, 'Download');
  await expect(page.getByTestId('local-panel').getByText('configs')).toBeVisible();
});

test('a short tablet keeps three rows beside a transfer and a selection', async ({ page }) => {
  await pressButton(page, 'runs');
  await selectEntries(page, ['adapter.safetensors']);
  await pressButton(page, 'Download');
  await page.setViewportSize({ width: 1180, height: 820 });
  await selectEntries(page, ['eval-samples']);
  await expect(page.getByRole('button', { name: 'Show transfers' })).toBeVisible();
  // The header and three rows.
  await expect
    .poll(async () => (await page.getByTestId('remote-panel').boundingBox())?.height)
    .toBeGreaterThan(46 + 3 * 48);
});

test('a photo is added as a JPEG', async ({ page }) => {
  await pressButton(page, 'Add files');
  const chooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Photos');
  await (
    await chooser
  ).setFiles({ name: 'plot.png', mimeType: 'image/png', buffer: createSampleImage(1) });
  await expect.poll(() => listLocalPaths(page)).toEqual(['/plot.jpg']);
});

test('a download is saved to a directory outside the app', async ({ page }) => {
  await pressButton(page, 'configs');
  await selectEntries(page, ['7b.yaml']);
  await pressButton(page, 'Download');
  await page.getByTestId('local-panel').getByRole('checkbox', { name: 'Select 7b.yaml' }).click();
  await pressButton(page, 'More actions');
  const download = page.waitForEvent('download');
  await pressButton(page, 'Save to a folder');
  expect((await download).suggestedFilename()).toBe('7b.yaml');
});

test.describe('images', () => {
  const CENTRE = { x: 195, y: 400 };

  async function openSample(page: Page) {
    await pressButton(page, 'samples');
    await pressButton(page, 'step-1000.png');
    const image = page.getByRole('img', { name: 'step-1000.png' });
    await expect(image).toBeInViewport({ ratio: 0.99 });
    return image;
  }

  test('a swipe shows the next one, which has loaded ahead', async ({ page }) => {
    await openSample(page);
    await expect(page.locator('img[alt="step-1500.png"]')).toBeAttached();
    await (await createFinger(page)).dragFinger({ x: 340, y: 400 }, { x: 40, y: 400 });
    await expect(page.getByText('3 of 18')).toBeVisible();
  });

  test('a pinch zooms', async ({ page }) => {
    const image = await openSample(page);
    await (await createFinger(page)).pinchFingers(CENTRE, 30, 170);
    await expect.poll(async () => (await image.boundingBox())?.width).toBeGreaterThan(600);
  });

  test('a grid of 5,000 scrolls within a fixed bound', async ({ page }) => {
    const directory = path.join(projectDirectory, 'ckpt/images');
    const image = createSampleImage(1, 16);
    mkdirSync(directory);
    for (let index = 0; index < 5000; index += 1) writeFileSync(`${directory}/${index}.png`, image);
    await pressButton(page, 'ckpt');
    await pressButton(page, 'images');
    await pressButton(page, 'Show as grid');
    const thumbnails = page.getByTestId('remote-panel').locator('img');
    await page.mouse.move(CENTRE.x, CENTRE.y);
    const maxMountedCount = 45;
    // 1,667 rows of 147 points, in 20 steps.
    for (let rowIndex = 0; rowIndex < 1667; rowIndex += 83) {
      await expect(
        page.getByRole('button', { name: `${3 * rowIndex + 3}.png`, exact: true }).locator('img'),
      ).toBeVisible();
      await expect.poll(() => thumbnails.count()).toBeGreaterThan(11);
      expect(await thumbnails.count()).toBeLessThan(maxMountedCount);
      await page.mouse.wheel(0, 83 * 147);
    }
    const cachedCount = await page.evaluate<number>(
      'runtime.adapters.cacheFiles.listPaths().length',
    );
    expect(cachedCount).toBeLessThan(IMAGE_CACHE_LIMITS.imageCount + maxMountedCount);
  });

  test('a filter returns the list to its top', async ({ page }) => {
    await pressButton(page, 'samples');
    await pressButton(page, 'Server: options');
    await pressButton(page, 'Filter');
    await page.getByText('step-1000.png').hover();
    await page.mouse.wheel(0, 2000);
    await expect(page.getByText('step-9000.png')).toBeInViewport();
    await page.getByRole('searchbox', { name: 'Filter by name' }).fill('step');
    await expect(page.getByText('step-500.png')).toBeInViewport();
  });
});

test.describe('the editor', () => {
  const getEditor = (page: Page) => page.frameLocator('iframe[title="Editor"]');

  async function openEditor(page: Page): Promise<void> {
    await pressButton(page, 'configs');
    await pressButton(page, '7b.yaml');
    await pressButton(page, 'Edit');
    await getEditor(page).getByText('shuffle').click();
    await page.keyboard.press('End');
  }

  test('keeps the indentation and CRLF line ends', async ({ page }) => {
    const filePath = path.join(projectDirectory, 'configs/7b.yaml');
    writeFileSync(filePath, 'data:\r\n  shuffle: true\r\n');
    await openEditor(page);
    await page.keyboard.type('\nseed: 1');
    await pressButton(page, 'Save');
    // Without posix-rename, the file is absent for a moment during the save.
    await expect(page.getByRole('button', { name: 'Edit', exact: true })).toBeVisible();
    expect(readFileSync(filePath, 'utf8')).toBe('data:\r\n  shuffle: true\r\n  seed: 1\r\n');
  });

  test('undoes an edit', async ({ page }) => {
    await openEditor(page);
    await page.keyboard.type('x');
    await pressButton(page, 'Undo');
    await expect(page.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  test('steps through the matches of a search', async ({ page }) => {
    await openEditor(page);
    await pressButton(page, 'Search');
    await page.getByRole('searchbox', { name: 'Search the file' }).fill('DATA');
    await expect(page.getByText('2 of 2')).toBeVisible();
    await pressButton(page, 'Next match');
    await expect(page.getByText('1 of 2')).toBeVisible();
  });

  test('indents the wrapped part of a line beyond its key', async ({ page }) => {
    await openEditor(page);
    const key = await getEditor(page).getByText('system_prompt', { exact: true }).boundingBox();
    const wrappedValue = await getEditor(page)
      .getByText(/^"You are a careful/)
      .boundingBox();
    expect(wrappedValue?.x).toBeGreaterThan(key?.x ?? Infinity);
  });
});
