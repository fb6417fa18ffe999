import { TERMINAL_PAGE_HTML } from '../../mobile/src/generated/terminalPage';
import { PAGE_OPTIONS } from '../support/loadTerminalPage';
import { readPageText } from '../support/terminalPage';
import { expect, test } from '../support/terminalPageTest';

// Longer than the page debounces a resize.
const STABILIZE_TIMEOUT_MS = 300;

test('forbids every load', () => {
  expect(TERMINAL_PAGE_HTML).toContain(`content="default-src 'none';`);
});

test('receives a message on window, as iOS sends it', async ({ page, host }) => {
  const data = JSON.stringify({ type: 'typeText', text: '|' });
  await page.evaluate((eventInit) => window.dispatchEvent(new MessageEvent('message', eventInit)), {
    data,
  });
  expect(await host.readInput()).toBe('|');
});

test('renders characters that are split across messages', async ({ page, host }) => {
  for (const byte of Buffer.from('学🚀─')) host.postOutput(Uint8Array.of(byte));
  await host.writeOutput('');
  expect(await readPageText(page)).toBe('学🚀─');
  expect(await page.evaluate('terminal.buffer.active.cursorX')).toBe(2 + 2 + 1);
});

test('applies an escape sequence that is split across messages', async ({ page, host }) => {
  for (const byte of Buffer.from('\x1b[38;2;1;2;3m')) host.postOutput(Uint8Array.of(byte));
  await host.writeOutput('a');
  expect(await page.evaluate('terminal.buffer.active.getLine(0).getCell(0).getFgColor()')).toBe(
    0x010203,
  );
});

test('loads each typeface before it is used', async ({ page, host }) => {
  for (const typeface of ['firaCode', 'ibmPlexMono'] as const)
    host.postMessage({ type: 'configure', options: { ...PAGE_OPTIONS, typeface } });
  await host.writeOutput('');
  expect(await page.evaluate('[...document.fonts].map((font) => font.status)')).toEqual(
    Array(6).fill('loaded'),
  );
});

test('reports one size for an animated resize', async ({ page, host }) => {
  await page
    .locator('main')
    .evaluate((main) =>
      main
        .animate({ bottom: ['0px', '400px'] }, { duration: 300, fill: 'forwards' })
        .finished.then(() => {}),
    );
  await page.waitForTimeout(STABILIZE_TIMEOUT_MS);
  await expect.poll(() => host.getMessages('resize')).toHaveLength(2);
});

test('keeps its size while collapsed', async ({ page, host }) => {
  await page.setViewportSize({ width: 20, height: 10 });
  await page.waitForTimeout(STABILIZE_TIMEOUT_MS);
  expect(await page.evaluate('terminal.cols')).toBe(host.getMessages('resize')[0]!.size.columns);
});

test('uses an input font that iOS does not zoom to', async ({ page, host }) => {
  await host.writeOutput('');
  await expect(page.locator('textarea')).toHaveCSS('font-size', '16px');
});

test('counts and steps through matches in 10,000 lines', async ({ page, host }) => {
  await host.writeOutput(
    Array.from({ length: 10_000 }, (_, index) => (index % 2500 === 0 ? 'NaN\r\n' : 'ok\r\n')).join(
      '',
    ),
  );
  for (const direction of ['previous', 'next'] as const)
    host.postMessage({ type: 'search', query: 'nan', direction });
  await host.writeOutput('');
  expect(
    host
      .getMessages('searchResult')
      .slice(0, 2)
      .map(({ result }) => [result.matchIndex, result.matchCount]),
  ).toEqual([
    [3, 4],
    [0, 4],
  ]);
  expect(await page.evaluate('terminal.buffer.active.viewportY')).toBe(0);
});

test('lets the server write the clipboard but not read it', async ({ host }) => {
  await host.writeOutput(`\x1b]52;c;${Buffer.from('größe').toString('base64')}\x07\x1b]52;c;?\x07`);
  expect(host.getMessages('copy')).toEqual([{ type: 'copy', text: 'größe', isFromServer: true }]);
  expect(await host.readInput()).toBe('');
});

test('ignores a query in replayed output', async ({ host }) => {
  await host.writeOutput('\x1b[6n', { replaySize: { columns: 40, rows: 10 } });
  await host.writeOutput('\x1b[5n');
  expect(await host.readInput()).toBe('\x1b[0n');
});

test('ignores a clipboard write in replayed output', async ({ host }) => {
  await host.writeOutput('\x1b]52;c;b2xk\x07', { replaySize: { columns: 40, rows: 10 } });
  await host.writeOutput('');
  expect(host.getMessages('copy')).toEqual([]);
});

test.describe('with WebGL', () => {
  test.use({ hasWebgl: true });

  test('keeps drawing after the WebGL context is lost', async ({ page, host }) => {
    await page
      .locator('.xterm-screen canvas:not([class])')
      .evaluate((canvas: HTMLCanvasElement) =>
        canvas.getContext('webgl2')!.getExtension('WEBGL_lose_context')!.loseContext(),
      );
    await host.writeOutput('still here');
    await expect(page.locator('.xterm-rows')).toContainText('still here');
  });

  for (const deviceScaleFactor of [1, 2.625, 3]) {
    test.describe(`at a pixel ratio of ${deviceScaleFactor}`, () => {
      test.use({ deviceScaleFactor });

      test('draws the first row', async ({ page, host }) => {
        const captureRow = () => page.screenshot({ clip: { x: 40, y: 6, width: 100, height: 16 } });
        const emptyRow = await captureRow();
        await host.writeOutput('W'.repeat(30));
        await expect.poll(async () => (await captureRow()).equals(emptyRow)).toBe(false);
      });
    });
  }

  test('parses output without drawing while hidden', async ({ page, host }) => {
    host.postMessage({ type: 'setVisible', isVisible: false });
    await page.waitForTimeout(STABILIZE_TIMEOUT_MS);
    await page.evaluate('window.renderCount = 0; void terminal.onRender(() => renderCount++)');
    await host.writeOutput('unseen');
    await page.waitForTimeout(100);
    expect(await readPageText(page)).toBe('unseen');
    expect(await page.evaluate('renderCount + document.getAnimations().length')).toBe(0);
  });
});
