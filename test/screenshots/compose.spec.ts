import { connectToServer, expect, pressButton, test } from '../support/previewTest';
import { captureScreen } from '../support/screenshots';
import { PORTRAIT_INSET, setSoftKeyboardHeight } from '../support/softKeyboard';
import { expectTerminalText, runInTerminal, waitForPrompt } from '../support/terminalPage';
import { createFinger } from '../support/touchInput';

test('terminal above a keyboard', async ({ page, startServer, openApp }) => {
  await openApp([(await startServer()).login]);
  await connectToServer(page);
  await runInTerminal(page, 'cd llm; ls -R');
  await waitForPrompt(page);
  await setSoftKeyboardHeight(page, PORTRAIT_INSET);
  await captureScreen(page, 'terminal-keyboard', [390]);
  await pressButton(page, 'More keys');
  await captureScreen(page, 'terminal-keyboard-more', [390]);

  await pressButton(page, 'Compose');
  await page.getByLabel('Compose text').fill('Why does the eval loss rise after step 9000?');
  await setSoftKeyboardHeight(page, 280);
  await captureScreen(page, 'terminal-compose');
  await setSoftKeyboardHeight(page, 0);
  await pressButton(page, 'Attach');
  await captureScreen(page, 'terminal-attach');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Compose');

  await runInTerminal(page, String.raw`tmux new -s train 'seq 200; sleep 3; printf "\a"; cat'`);
  await expect(page.getByText('tmux · train')).toBeVisible();
  await (await createFinger(page)).dragFinger({ x: 100, y: 250 }, { x: 100, y: 550 });
  await expect(page.getByText('Needs you', { exact: true })).toBeVisible();
  await page.evaluate(
    `runtime.notices.showNotice({ text: 'Port 6006 opened', action: { label: 'Open' } })`,
  );
  await captureScreen(page, 'terminal-tmux-history');
  await pressButton(page, 'Back to live');
  await expectTerminalText(page, '[train]');

  await page.setViewportSize({ width: 844, height: 390 });
  // tmux has drawn its status line at the new width, in the last row.
  await expectTerminalText(page, /\[train\].{90,}\d\d-\w+-\d\d$/);
  await captureScreen(page, 'terminal-landscape', [844]);
});
