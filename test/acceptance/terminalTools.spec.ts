import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';

import { createSampleImage } from '../../dev/demo-server/createSampleImage';
import { connectToServer, expect, pressButton, selectTab, test } from '../support/previewTest';
import {
  expectTerminalText,
  getTerminalFrame,
  readTerminalText,
  runInTerminal,
  waitForPrompt,
} from '../support/terminalPage';
import { createFinger } from '../support/touchInput';
import { waitUntil } from '../support/waitUntil';

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);

const getDraft = (page: Page) => page.getByLabel('Compose text');

async function dragDown(page: Page): Promise<void> {
  await (await createFinger(page)).dragFinger({ x: 100, y: 250 }, { x: 100, y: 550 });
}

test.beforeEach(async ({ page, startServer, openApp }) => {
  await openApp([(await startServer()).login]);
  await connectToServer(page);
  await waitForPrompt(page);
});

test('sends a draft that survived a change of tab and a rotation', async ({ page }) => {
  await pressButton(page, 'Compose');
  await getDraft(page).fill(`echo --gpus "größe" '$((6 * 7))' $((6 * 7))`);
  await selectTab(page, 'Ports');
  await selectTab(page, 'Terminal');
  await page.setViewportSize({ width: 844, height: 390 });
  await pressButton(page, 'Send with Enter');
  await expectTerminalText(page, '--gpus größe $((6 * 7)) 42');
  await expect(getDraft(page)).toHaveValue('');
});

test('adds the quoted path of an attached file to the draft', async ({ page }) => {
  await pressButton(page, 'Compose');
  await getDraft(page).fill('cat');
  await pressButton(page, 'Attach');
  const chooser = page.waitForEvent('filechooser');
  await pressButton(page, /^File/);
  const buffer = Buffer.from('attached text\n');
  await (await chooser).setFiles({ name: 'my notes.txt', mimeType: 'text/plain', buffer });
  await expect(getDraft(page)).toHaveValue(/^cat '\/.*\/attachments\/\w{8}-my_notes\.txt' $/);
  await pressButton(page, 'Send with Enter');
  await expectTerminalText(page, 'attached text');
});

test('uploads an attached photo as a JPEG', async ({ page }) => {
  await pressButton(page, 'Compose');
  await pressButton(page, 'Attach');
  const chooser = page.waitForEvent('filechooser');
  await pressButton(page, /^Photo/);
  const buffer = createSampleImage(1);
  await (await chooser).setFiles({ name: 'plot.png', mimeType: 'image/png', buffer });
  await expect(getDraft(page)).toHaveValue(/^'\/.*\/attachments\/\w{8}-plot\.jpg' $/);
  const uploadedPath = (await getDraft(page).inputValue()).trim().slice(1, -1);
  expect(readFileSync(uploadedPath).subarray(0, JPEG_SIGNATURE.length)).toEqual(JPEG_SIGNATURE);
});

test('opens a long-pressed relative path in the viewer', async ({ page }) => {
  await runInTerminal(page, 'mkdir run; cd run; echo "rate: 3" > a.yaml; clear; echo a.yaml:1:');
  await expectTerminalText(page, /^a\.yaml/);
  const { x, y } = (await (await getTerminalFrame(page)).locator('.xterm-screen').boundingBox())!;
  const frame = await getTerminalFrame(page);
  await (
    await createFinger(page)
  ).pressUntil({ x: x + 12, y: y + 8 }, () =>
    waitUntil(() => frame.evaluate('terminal.hasSelection()')),
  );
  await pressButton(page, 'Open');
  await expect(page.getByRole('heading', { name: 'a.yaml' })).toBeVisible();
});

test('marks the card for a hidden pane, whose notice opens it', async ({ page }) => {
  await runInTerminal(page, String.raw`sleep 2; printf '\033]777;notify;Agent;Done\007'`);
  await pressButton(page, 'Back');
  await expect(page.getByText('train-01: Agent: Done')).toBeVisible();
  await expect(page.getByText('Terminal needs you')).toBeVisible();
  await pressButton(page, 'Open');
  await expectTerminalText(page, 'sleep 2');
  await expect(page.getByText('Needs you', { exact: true })).toBeHidden();
});

test.describe('in tmux without mouse mode', () => {
  test.beforeEach(async ({ page }) => {
    await runInTerminal(page, `tmux new -s job 'seq -f line-%g-end 300; cat -v'`);
    await expect(page.getByText('tmux · job')).toBeVisible();
    await expectTerminalText(page, 'line-300-end');
  });

  test('typing after a drag into the history reaches the untouched job', async ({ page }) => {
    await dragDown(page);
    await expectTerminalText(page, 'line-1-end');
    const frame = await getTerminalFrame(page);
    await waitUntil(() =>
      frame.evaluate('terminal.buffer.active.baseY - terminal.buffer.active.viewportY > 9'),
    );
    await frame.locator('textarea').press('q');
    await expectTerminalText(page, /line-300-end\nq\n[^]*\[job\]/);
    expect(await readTerminalText(page)).not.toContain('^[');
  });

  test('Search finds a line in the history', async ({ page }) => {
    await pressButton(page, 'More keys');
    await pressButton(page, 'Search scrollback');
    await page.getByRole('searchbox').fill('line-7-end');
    await expect(page.getByText('1 of 1')).toBeVisible();
  });
});
