import type { Page } from '@playwright/test';

import { expect, test } from '../support/terminalPageTest';
import { createFinger, type TouchPoint } from '../support/touchInput';
import { waitUntil } from '../support/waitUntil';

const NUMBERED_LINES = Array.from({ length: 200 }, (_, index) => `line ${index}\r\n`).join('');

const readViewportRow = (page: Page) => page.evaluate<number>('terminal.buffer.active.viewportY');

async function dragDown(page: Page, distance: number): Promise<void> {
  await (await createFinger(page)).dragFinger({ x: 100, y: 100 }, { x: 100, y: 100 + distance });
}

async function selectWord(page: Page, point: TouchPoint): Promise<void> {
  await (
    await createFinger(page)
  ).pressUntil(point, () => waitUntil(() => page.evaluate('terminal.hasSelection()')));
}

test('keeps the reading position while output arrives', async ({ page, host }) => {
  await host.writeOutput(NUMBERED_LINES);
  const bottomRow = await readViewportRow(page);
  await dragDown(page, 200);
  const readingRow = await readViewportRow(page);
  await host.writeOutput(NUMBERED_LINES);
  expect(readingRow).toBeLessThan(bottomRow);
  expect(await readViewportRow(page)).toBe(readingRow);
});

test('keeps the text still under a resting finger', async ({ page, host }) => {
  await (
    await createFinger(page)
  ).pressUntil({ x: 100, y: 100 }, async () => {
    host.postOutput(NUMBERED_LINES);
    await page.waitForTimeout(100);
    expect(await readViewportRow(page)).toBe(0);
  });
  await expect.poll(() => readViewportRow(page)).toBeGreaterThan(0);
});

test('opens the keyboard on a tap but not after a short drag', async ({ page, host }) => {
  host.postMessage({ type: 'blur' });
  await dragDown(page, 20);
  await expect(page.locator('textarea')).not.toBeFocused();
  await page.touchscreen.tap(100, 100);
  await expect(page.locator('textarea')).toBeFocused();
  await expect(page.locator('textarea')).toHaveAttribute('inputmode', 'text');
});

test('focuses again on a tap after the system closed the keyboard', async ({ page, host }) => {
  host.postMessage({ type: 'focus', softKeyboard: 'show' });
  host.postMessage({ type: 'setKeyboardVisible', isVisible: false });
  await host.writeOutput('');
  await page.evaluate(`addEventListener('focusin', () => (window.hasNewFocus = true))`);
  await page.touchscreen.tap(100, 100);
  expect(await page.evaluate('window.hasNewFocus')).toBe(true);
});

test('scrolls the alternate screen with arrow keys', async ({ page, host }) => {
  await host.writeOutput('\x1b[?1049h\x1b[?1h');
  await dragDown(page, 100);
  expect(await host.readInput()).toMatch(/^(\x1bOA){5,7}$/);
});

test('scrolls with wheel reports in mouse mode', async ({ page, host }) => {
  await host.writeOutput('\x1b[?1049h\x1b[?1000;1006h');
  await dragDown(page, 120);
  expect(await host.readInput()).toMatch(/^(\x1b\[<64;\d+;\d+M){2}$/);
});

test('reports a tap as a click in mouse mode', async ({ page, host }) => {
  await host.writeOutput('\x1b[?1000;1006h');
  const { x, y } = await host.getCellPoint(4, 2);
  await page.touchscreen.tap(x, y);
  expect(await host.readInput()).toBe('\x1b[<0;5;3M\x1b[<0;5;3m');
});

test('copies a soft-wrapped command, selected with a 44-point handle, as one line', async ({
  page,
  host,
}) => {
  const { columns } = host.getMessages('resize')[0]!.size;
  const command = `python ${'x'.repeat(columns)} --fast`;
  await host.writeOutput(`\x1b[?1000h${command}\r\nnext`);
  await selectWord(page, await host.getCellPoint(2, 0));
  const handle = (await page.locator('.selection-handle.end').boundingBox())!;
  expect(handle).toMatchObject({ width: 44, height: 44 });

  const [from, to] = [
    await host.getCellPoint(5, 0),
    await host.getCellPoint(command.length - columns - 1, 1),
  ];
  const grip = { x: handle.x + 22, y: handle.y + 22 };
  await (
    await createFinger(page)
  ).dragFinger(grip, { x: grip.x + to.x - from.x, y: grip.y + to.y - from.y });
  host.postMessage({ type: 'copySelection' });
  await expect
    .poll(() => host.getMessages('copy'))
    .toEqual([{ type: 'copy', text: command, isFromServer: false }]);
});

test('reports the whole of a long-pressed URL that wraps', async ({ page, host }) => {
  const url = `http://[::1]:8888/lab?token=${'0123456789'.repeat(8)}`;
  await host.writeOutput(`学習 (see ${url}).`);
  await (
    await createFinger(page)
  ).pressUntil(await host.getCellPoint(3, 1), () =>
    expect
      .poll(() => host.getMessages('link'), { intervals: [50] })
      .toEqual([{ type: 'link', url }]),
  );
});

test('reports the font size once, at the end of a pinch', async ({ page, host }) => {
  await (await createFinger(page)).pinchFingers({ x: 195, y: 250 }, 40, 60);
  await expect.poll(() => host.getMessages('pinch')).toEqual([{ type: 'pinch', fontSize: 18 }]);
});

test('keeps a selection while output arrives during a search', async ({ page, host }) => {
  await host.writeOutput('runs/model.pt\r\nloss 1\r\n');
  host.postMessage({ type: 'search', query: 'loss', direction: 'previous' });
  await expect.poll(() => page.evaluate('terminal.getSelection()')).toBe('loss');
  await (
    await createFinger(page)
  ).pressUntil(await host.getCellPoint(2, 0), () =>
    waitUntil(() => page.evaluate(`terminal.getSelection() === 'runs/model.pt'`)),
  );
  await host.writeOutput('loss 2\r\n');
  // The addon searches again 200 ms after output.
  await page.waitForTimeout(400);
  expect(await page.evaluate('terminal.getSelection()')).toBe('runs/model.pt');
});
