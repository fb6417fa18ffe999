import type { Page } from '@playwright/test';

import { stopTmuxServers } from '../../dev/stopTmuxServers';
import { connectToServer, expect, pressButton, test } from '../support/previewTest';
import { captureScreen } from '../support/screenshots';
import {
  expectTerminalText,
  runInTerminal,
  turnOffPersistentShells,
  typeInTerminal,
  waitForPrompt,
} from '../support/terminalPage';

const SESSION = 'runtime.sessions.getSessions()[0]';

async function reconnectSession(page: Page): Promise<void> {
  await pressButton(page, 'Reconnect');
  await expect(page.getByText('Reconnected')).toBeVisible();
}

test('a persistent shell on a bad link', async ({ page, startServer, openApp }) => {
  const server = await startServer();
  await openApp([server.login]);
  await connectToServer(page);
  await runInTerminal(page, 'sleep 600 & cd llm; ls');
  await runInTerminal(page, 'ls configs');
  await waitForPrompt(page);
  await typeInTerminal(page, 'du -sh runs/');
  await expectTerminalText(page, 'du -sh runs/');

  // The demo server answers at once, so its replies are kept from ending the silence.
  await page.evaluate(`${SESSION}.handleReply = () => {}; ${SESSION}.handleSilence(8000)`);
  await typeInTerminal(page, 'sft-7b\n');
  await captureScreen(page, 'terminal-no-reply');
  await page.evaluate(`delete ${SESSION}.handleReply; ${SESSION}.disconnect()`);
  await reconnectSession(page);
  await captureScreen(page, 'terminal-held-keys');
  await pressButton(page, 'Send');
  await expectTerminalText(page, 'runs/sft-7b');

  await pressButton(page, /^Split and other actions/);
  await pressButton(page, 'Shells on this server');
  await expect(page.getByText('Open on this device')).toBeVisible();
  await captureScreen(page, 'terminal-shell-list');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Server actions');
  await pressButton(page, 'Disconnect');
  await expect(page.getByText('Leave running')).toBeVisible();
  await captureScreen(page, 'terminal-disconnect-choice');
  await pressButton(page, 'Cancel');

  await page.evaluate(`${SESSION}.disconnect()`);
  stopTmuxServers(server.host.environment.TMUX_TMPDIR!);
  await reconnectSession(page);
  await expect(page.getByText(/^This shell is gone/)).toBeVisible();
  await captureScreen(page, 'terminal-shell-gone');
  await turnOffPersistentShells(page);
  await pressButton(page, 'New shell');
  await expectTerminalText(page, /The shell was gone[^]*\$$/);
  await captureScreen(page, 'terminal-ordinary');

  await pressButton(page, 'Server actions');
  await pressButton(page, 'Edit');
  await page.getByRole('switch', { name: 'Persistent shells' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'editor-persistent-shells');
});
