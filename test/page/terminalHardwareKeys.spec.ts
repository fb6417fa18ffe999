import { getTerminalColors } from '../../mobile/src/theme/terminalColors';
import { THEMES } from '../../mobile/src/theme/themes';
import { DEFAULT_APP_SETTINGS } from '../../mobile/src/types/settings';
import { expect, test } from '../support/terminalPageTest';

test('Ctrl, Alt and function keys reach the shell', async ({ page, host }) => {
  for (const key of ['Control+d', 'Control+w', 'Control+Shift+_', 'Alt+b', 'F5', 'Control+['])
    await page.keyboard.press(key);

  expect(await host.readInput()).toBe('\x04\x17\x1f\x1bb\x1b[15~\x1b');
});

test('a shortcut reaches the app and not the shell', async ({ page, host }) => {
  for (const key of ['Meta+d', 'Control+Shift+Enter', 'Meta+.']) await page.keyboard.press(key);

  expect(await host.readInput()).toBe('');
  expect(host.getMessages('shortcut').map(({ shortcutId }) => shortcutId)).toEqual([
    'splitRight',
    'maximizePane',
    'escape',
  ]);
});

test('Option types its character when it is not Meta', async ({ page, host }) => {
  const colors = getTerminalColors(THEMES.slate);
  host.postMessage({
    type: 'configure',
    options: { ...DEFAULT_APP_SETTINGS, optionAsMeta: false, colors, isScreenReaderEnabled: false },
  });
  await host.writeOutput('');

  await page.keyboard.press('Alt+|');

  expect(await host.readInput()).toBe('|');
});

test('a pointer drag selects text', async ({ page, host }) => {
  await host.writeOutput('alpha beta gamma');
  const [start, end] = [await host.getCellPoint(6, 0), await host.getCellPoint(10, 0)];
  await page.mouse.move(start.x - 2, start.y);
  await page.mouse.down();
  await page.mouse.move(end.x - 2, end.y);
  await page.mouse.up();

  host.postMessage({ type: 'copySelection' });

  await expect.poll(() => host.getMessages('copy')[0]?.text).toBe('beta');
});

test('a trackpad scrolls back', async ({ page, host }) => {
  await host.writeOutput('line\r\n'.repeat(200));
  await page.mouse.move(100, 100);

  await page.mouse.wheel(0, -300);

  const scrolledLineCount = 'terminal.buffer.active.baseY - terminal.buffer.active.viewportY';
  await expect.poll(() => page.evaluate(scrolledLineCount)).toBeGreaterThan(0);
});
