import path from 'node:path';

import type { Page } from '@playwright/test';

import { connectToServer, expect, pressButton, test } from '../support/previewTest';
import { captureScreen, VIEWPORTS } from '../support/screenshots';
import { runInTerminal, waitForPrompt } from '../support/terminalPage';
import { expectExternalTerminalText, sendSystemEvent } from '../support/workspacePage';

test.use({ viewport: VIEWPORTS[1366] });

async function captureDisplay(page: Page, name: string): Promise<void> {
  await page.waitForTimeout(1000);
  await page
    .getByRole('region', { name: 'External display' })
    .screenshot({ path: path.join(__dirname, `../../screenshots/external-display/${name}.png`) });
}

test('workspace', async ({ page, startServer, openApp }) => {
  const training = await startServer();
  const inference = await startServer({
    name: 'inference',
    username: 'ops',
    workloads: 'inference',
  });
  await openApp([training.login, inference.login, { ...training.login, name: 'homelab' }]);
  await connectToServer(page, 'inference');
  await connectToServer(page);
  await runInTerminal(page, 'ls -l ~/llm');
  await expect(page.getByLabel(/^GPU 7,/).first()).toBeVisible();
  await captureScreen(page, 'workspace-monitor', [820, 1366]);
  for (const tool of ['Web', 'Ports']) {
    await pressButton(page, new RegExp(`^${tool}(, \\d+)?$`));
    await captureScreen(page, `workspace-${tool.toLowerCase()}`, [820, 1366]);
  }
  await page.keyboard.press('Control+Shift+O');
  await captureScreen(page, 'workspace-files', [820, 1366]);

  await page.setViewportSize(VIEWPORTS[820]);
  await pressButton(page, 'Show sessions');
  await captureScreen(page, 'workspace-drawer', [820]);
  await pressButton(page, 'Hide sessions');
  await pressButton(page, 'Keyboard shortcuts');
  await captureScreen(page, 'keyboard-shortcuts', [820, 1366]);
  await page.keyboard.press('Control+Shift+K');
  await captureScreen(page, 'server-switcher', [820, 1366]);
  await pressButton(page, 'Cancel');
  await pressButton(page, 'All sessions');
  await captureScreen(page, 'sessions-tablet', [820, 1366]);
  await pressButton(page, 'Settings');
  await page.getByRole('button', { name: 'Keyboard shortcuts' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-large-screens', [820]);
});

test('second window', async ({ page, startServer, openApp }) => {
  const servers = [
    await startServer(),
    await startServer({ name: 'inference', workloads: 'inference' }),
  ];
  await openApp(servers.map(({ login }) => login));
  await connectToServer(page);
  await runInTerminal(page, 'ls -l ~/llm');
  await pressButton(page, 'Actions for inference');
  await pressButton(page, 'Open in new window');
  await pressButton(page, 'Trust');
  await expect(page.locator('iframe[title="Terminal 1"]')).toHaveCount(2);
  await waitForPrompt(page);
  await captureScreen(page, 'second-window', [1366]);
});

test('external display', async ({ page, startServer, openApp }) => {
  await page.setViewportSize({ width: 1920, height: 2000 });
  await openApp([(await startServer()).login]);
  await sendSystemEvent(page, 'display', true);
  await captureDisplay(page, 'idle');
  await connectToServer(page);
  await expectExternalTerminalText(page, /[$#]$/);
  await page.locator('iframe[title="Keyboard for the external display"]').click();
  await page.keyboard.type('ls -l ~/llm\n');
  await captureDisplay(page, 'terminal');
  await captureScreen(page, 'external-terminal', [820]);
  await expect(page.getByLabel(/^GPU 7,/).first()).toBeVisible();
  for (const mode of ['dashboard', 'monitor']) {
    await page.evaluate(`runtime.settings.updateSettings({ externalDisplayMode: '${mode}' })`);
    await captureDisplay(page, mode);
  }
});
