import { writeFileSync } from 'node:fs';
import path from 'node:path';

import type { Page } from '@playwright/test';

import { connectToServer, expect, pressButton, test } from '../support/previewTest';
import { captureScreen } from '../support/screenshots';
import {
  expectTerminalText,
  getTerminalFrame,
  runInTerminal,
  typeInTerminal,
  waitForPrompt,
} from '../support/terminalPage';
import { createFinger } from '../support/touchInput';
import { waitUntil } from '../support/waitUntil';

const TRAINING_LOG = [
  '[08:08:14] world_size=4 dtype=bf16',
  ...[1.842, 1.835, 1.828, 1.821].map(
    (loss, index) =>
      `[14:1${index}:02] step 12${index + 2}00 loss \x1b[36m${loss}\x1b[0m lr 1.1e-4`,
  ),
  '[14:19:40] \x1b[32msaved\x1b[0m ckpt/step-12500',
  'TensorBoard at http://localhost:6006/',
  ' 63%|\x1b[32m██████████\x1b[0m      | 12600/20000 [6:12<3:38]',
  '┌──────┬────┐ \x1b[38;2;255;120;60mtrue colour\x1b[0m',
  '│ 学習 │ 🚀 │',
  '└──────┴────┘\n',
].join('\n');

const SNIPPETS = [
  ['Watch the GPUs', 'watch -n 1 nvidia-smi'],
  ['Follow the training log', 'tail -f runs/latest/train.log'],
  ['Largest checkpoints in every run directory', 'cd ~/runs\ndu -sh */ckpt | sort -h | tail'],
];

async function addSnippets(page: Page): Promise<void> {
  for (const [index, [title, command]] of SNIPPETS.entries()) {
    const scope = index === 1 ? 'runtime.profiles.store.getState()[0].id' : '"global"';
    await page.evaluate(
      `runtime.snippets.saveSnippet({ ...${JSON.stringify({ title, command })}, scope: ${scope} })`,
    );
  }
}

async function splitPane(page: Page, paneNumber: number, label: string): Promise<void> {
  await pressButton(page, `Split and other actions for pane ${paneNumber}`);
  await pressButton(page, label);
}

test('terminal panes', async ({ page, startServer, openApp }) => {
  const server = await startServer();
  writeFileSync(path.join(server.host.homeDirectory, 'train.log'), TRAINING_LOG);
  await openApp([server.login]);
  await connectToServer(page);
  await runInTerminal(page, 'cat train.log');
  await waitForPrompt(page);
  await pressButton(page, 'More keys');
  await captureScreen(page, 'terminal-function-keys');

  await pressButton(page, 'Search scrollback');
  await page.getByRole('searchbox').fill('loss');
  await expect(page.getByText('4 of 4')).toBeVisible();
  await captureScreen(page, 'terminal-search');
  await pressButton(page, 'Done');

  const finger = await createFinger(page);
  const frame = await getTerminalFrame(page);
  const getScreenBox = async () => (await frame.locator('.xterm-screen').boundingBox())!;
  async function selectWord() {
    await frame.evaluate('terminal.clearSelection()');
    const { x, y } = await getScreenBox();
    await finger.pressUntil({ x: x + 100, y: y + 24 }, () =>
      waitUntil(() => frame.evaluate('terminal.hasSelection()')),
    );
    await expect(page.getByRole('toolbar')).toBeVisible();
  }
  await captureScreen(page, 'terminal-selection', [390], selectWord);
  await selectWord();
  await pressButton(page, 'Copy');
  const screen = await getScreenBox();
  await finger.pressUntil({ x: screen.x + 160, y: screen.y + 120 }, () =>
    page.getByRole('dialog', { name: 'Link' }).waitFor(),
  );
  await captureScreen(page, 'terminal-link');
  await pressButton(page, 'Cancel');

  await pressButton(page, 'Split and other actions for pane 1');
  await captureScreen(page, 'terminal-pane-menu');
  await pressButton(page, 'Split down');
  await runInTerminal(page, 'ls -a', 2);
  await pressButton(page, 'Ctrl');
  await captureScreen(page, 'terminal-split');
  await pressButton(page, 'Ctrl');
  await splitPane(page, 2, 'Split right');
  await runInTerminal(page, 'exit 3', 3);
  await captureScreen(page, 'terminal-exited');
  await pressButton(page, 'Split and other actions for pane 2');
  await pressButton(page, 'Maximise');
  await runInTerminal(page, 'htop', 2);
  await expectTerminalText(page, 'F1Help', 2);
  await captureScreen(page, 'terminal-maximised');
  await pressButton(page, 'Show all panes');
  await page.setViewportSize({ width: 1366, height: 1024 });
  await captureScreen(page, 'terminal-tablet', [820, 1366]);
});

test('terminal sheets and states', async ({ page, startServer, openApp }) => {
  await openApp([(await startServer()).login]);
  await connectToServer(page);
  await waitForPrompt(page);
  await pressButton(page, 'Snippets');
  await captureScreen(page, 'terminal-snippets-empty');
  await addSnippets(page);
  await captureScreen(page, 'terminal-snippets');
  await pressButton(page, 'Cancel');

  await runInTerminal(page, 'cat');
  await pressButton(page, 'Snippets');
  await pressButton(page, /^Insert Largest/);
  await expect(page.getByText('Paste 2 lines?')).toBeVisible();
  await captureScreen(page, 'terminal-paste');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Ctrl-C');

  await pressButton(page, 'tmux');
  await captureScreen(page, 'terminal-outside-tmux');
  await runInTerminal(page, 'tmux new -d -s eval; tmux new -s train');
  await expect(page.getByText('tmux · train')).toBeVisible();
  await pressButton(page, 'Split tmux pane down');
  await typeInTerminal(page, 'vim -u NONE llm/configs/7b.yaml\n');
  await captureScreen(page, 'terminal-tmux');
  await pressButton(page, 'tmux sessions');
  await captureScreen(page, 'terminal-tmux-sessions');
  await pressButton(page, 'Cancel');

  await page.evaluate(
    `dispatchEvent(new CustomEvent('stand-in:network', { detail: false })); runtime.sessions.getSessions()[0].disconnect()`,
  );
  await captureScreen(page, 'terminal-disconnected');
  await pressButton(page, 'Close pane 1');
  await pressButton(page, 'Close');
  await captureScreen(page, 'terminal-empty');
});

test('snippets and appearance', async ({ page, startServer, openApp }) => {
  await openApp([(await startServer()).login]);
  await pressButton(page, 'Snippets');
  await captureScreen(page, 'snippets-empty');
  await addSnippets(page);
  await captureScreen(page, 'snippets');
  await pressButton(page, 'Edit Follow the training log');
  await captureScreen(page, 'snippet-editor');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Back');
  await pressButton(page, 'Settings');
  await captureScreen(page, 'settings-appearance');
});
