import type { Locator, Page } from '@playwright/test';

import { connectToServer, expect, pressButton, selectTab, test } from '../support/previewTest';
import { PORTRAIT_INSET, setSoftKeyboardHeight } from '../support/softKeyboard';
import {
  expectTerminalText,
  getTerminalFrame,
  runInTerminal,
  waitForPrompt,
} from '../support/terminalPage';
import { createFinger } from '../support/touchInput';

const PORTRAIT = { width: 390, height: 844 };
const LANDSCAPE = { width: 844, height: 390 };

const getButton = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
const getTop = async (locator: Locator) => (await locator.boundingBox())!.y;
const readRowCount = async (page: Page) =>
  (await getTerminalFrame(page)).evaluate<number>('terminal.rows');

/** The names of the controls whose boxes intersect the notice. */
function listCoveredControls(page: Page): Promise<string[]> {
  return getButton(page, 'Dismiss notice').evaluate((button) => {
    const notice = button.closest('[role=status]')!;
    const { left, top, right, bottom } = notice.getBoundingClientRect();
    return [...document.querySelectorAll('[role=button], [role=tab], [role=slider]')]
      .filter((control) => !notice.contains(control) && !control.closest('[aria-hidden=true]'))
      .filter((control) => {
        const box = control.getBoundingClientRect();
        return box.left < right && box.right > left && box.top < bottom && box.bottom > top;
      })
      .map((control) => control.ariaLabel ?? '');
  });
}

test.beforeEach(async ({ page, startServer, openApp }) => {
  await openApp([(await startServer()).login]);
  await connectToServer(page);
  await waitForPrompt(page);
});

test('keeps 22 rows above the keyboard', async ({ page }) => {
  await setSoftKeyboardHeight(page, PORTRAIT_INSET);
  await expect.poll(() => readRowCount(page)).toBeLessThan(28);
  expect(await readRowCount(page)).toBeGreaterThanOrEqual(22);
});

test('shows one row of keys in landscape', async ({ page }) => {
  await page.setViewportSize(LANDSCAPE);
  await expect(page.getByRole('toolbar', { name: 'Tools' })).toBeVisible();
  expect(await getTop(getButton(page, 'Escape'))).toBe(await getTop(getButton(page, 'More keys')));
});

test('keeps an open snippet editor and its text through a rotation', async ({ page }) => {
  await pressButton(page, 'Snippets');
  await pressButton(page, 'New snippet');
  await page.getByLabel('Command', { exact: true }).fill('ls checkpoints');
  await page.setViewportSize(LANDSCAPE);
  await expect(page.getByRole('tablist')).toBeHidden();
  await expect(page.getByLabel('Command', { exact: true })).toHaveValue('ls checkpoints');
});

test('shows the same tool after each rotation', async ({ page }) => {
  for (const name of ['Files', 'Monitor']) {
    await selectTab(page, name);
    await page.setViewportSize(LANDSCAPE);
    await expect(page.getByRole('toolbar', { name: 'Tools' })).toBeVisible();
    await expect(page.getByRole('region', { name: `${name} panel` })).toBeVisible();
    await page.setViewportSize(PORTRAIT);
    await expect(page.getByRole('tab', { name, selected: true })).toBeVisible();
  }
});

test('shows one pane at a time when three splits do not fit', async ({ page }) => {
  for (const paneNumber of [1, 2, 3]) {
    await pressButton(page, `Split and other actions for pane ${paneNumber}`);
    await pressButton(page, 'Split right');
  }
  await runInTerminal(page, 'sleep 0.5; stty size', 4);
  await expectTerminalText(page, /^\d+ 5\d$/m, 4);
});

test('keeps 8 rows when the Files divider is dragged to the top', async ({ page }) => {
  await page.setViewportSize({ width: 1180, height: 820 });
  const divider = page.getByRole('slider', { name: 'Files height' });
  const { x, y } = (await divider.boundingBox())!;
  await (await createFinger(page)).dragFinger({ x: x + 40, y: y + 12 }, { x: x + 40, y: 0 });
  await expect.poll(() => getTop(divider)).toBeLessThan(y);
  const frame = (await page.locator('iframe[title="Terminal 1"]').boundingBox())!;
  expect(frame.height).toBeGreaterThan(8 * 16);
});

test('covers no control with a notice while disconnected at 320 points', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await page.evaluate('runtime.sessions.getSessions()[0].disconnect()');
  await expect(getButton(page, 'Reconnect')).toBeVisible();
  await page.evaluate(
    `runtime.notices.showNotice({ text: 'Port 6006 opened on train-01', action: { label: 'Open' } })`,
  );
  await expect.poll(() => listCoveredControls(page)).toEqual([]);
  await pressButton(page, 'Back');
  await expect.poll(() => listCoveredControls(page)).toEqual([]);
});

test('shows a notice above a sheet that fills the screen', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 480 });
  await pressButton(page, 'Server actions');
  await page.evaluate(`runtime.notices.showNotice({ text: 'Upload failed', tone: 'error' })`);
  const noticeBox = (await getButton(page, 'Dismiss notice').boundingBox())!;
  const getSheetTop = async () => (await page.getByRole('dialog').boundingBox())!.y;
  await expect.poll(getSheetTop).toBeLessThan(200);
  expect(await getSheetTop()).toBeGreaterThan(noticeBox.y + noticeBox.height);
});

test('opens the link menu from the top edge of the first row', async ({ page }) => {
  await runInTerminal(page, 'clear; echo https://example.com/run');
  await expectTerminalText(page, /^https/);
  const { x, y } = (await (await getTerminalFrame(page)).locator('.xterm-screen').boundingBox())!;
  const menu = page.getByRole('dialog', { name: 'Link' });
  await (await createFinger(page)).pressUntil({ x: x + 40, y: y + 1 }, () => menu.waitFor());
  await expect(menu).toContainText('https://example.com/run');
});
