import { connectToServer, expect, pressButton, test } from '../support/previewTest';
import { VIEWPORTS } from '../support/screenshots';
import { expectTerminalText, runInTerminal, waitForPrompt } from '../support/terminalPage';
import { expectExternalTerminalText, sendSystemEvent } from '../support/workspacePage';

test.use({ viewport: VIEWPORTS[1366] });

test.beforeEach(async ({ page, startServer, openApp }) => {
  await openApp([(await startServer()).login]);
  await connectToServer(page);
  await runInTerminal(page, 'MARK=first');
});

test('a shell survives a dragged divider and a fold to phone width', async ({ page }) => {
  const monitorPanel = page.getByRole('region', { name: 'Monitor panel' });
  const divider = (await page.getByRole('slider', { name: 'Side panel width' }).boundingBox())!;
  await page.mouse.move(divider.x + 12, divider.y + 40);
  await page.mouse.down();
  await page.mouse.move(divider.x - 88, divider.y + 40, { steps: 5 });
  await page.mouse.up();
  await expect.poll(async () => (await monitorPanel.boundingBox())?.width).toBe(460);

  await page.setViewportSize(VIEWPORTS[390]);
  await expect(page.getByRole('tab', { name: 'Terminal' })).toBeVisible();
  await runInTerminal(page, 'echo "$MARK shell"');

  await expectTerminalText(page, 'first shell');
});

test('shortcuts split the pane, and typing continues in the focused one', async ({ page }) => {
  await page.keyboard.press('Control+Shift+D');
  await waitForPrompt(page, 2);
  await page.keyboard.press('Control+Shift+BracketLeft');
  await expect(page.locator('iframe[title="Terminal 1"]')).toBeFocused();
  await expect(page.frameLocator('iframe[title="Terminal 1"]').locator('textarea')).toBeFocused();
  await page.keyboard.type('echo "$MARK shell"\n');

  await expectTerminalText(page, 'first shell');
});

test('a second window has its own shell, and closing it leaves the first', async ({ page }) => {
  await pressButton(page, 'Server actions');
  await pressButton(page, 'Open in new window');
  // Each half of the screen is below 700 points, so each window has the phone layout.
  await expect(page.getByRole('tab', { name: 'Terminal' })).toHaveCount(2);
  await runInTerminal(page, 'echo "${MARK:-second} shell"');
  await expectTerminalText(page, 'second shell');

  await pressButton(page, 'Close window');
  await expect(page.getByRole('slider', { name: 'Sessions width' })).toBeVisible();
  await runInTerminal(page, 'echo "$MARK shell"');

  await expectTerminalText(page, 'first shell');
});

test('the device types into the external display, and unplugging brings the terminal back', async ({
  page,
}) => {
  await sendSystemEvent(page, 'display', true);
  await expectExternalTerminalText(page, /MARK=first/);
  const keyboardPage = page.frameLocator('iframe[title="Keyboard for the external display"]');
  await expect(keyboardPage.locator('textarea')).toBeFocused();
  await page.keyboard.type('echo "$MARK shell"\n');
  await expectExternalTerminalText(page, /first shell/);

  await sendSystemEvent(page, 'display', false);

  await expectTerminalText(page, 'first shell');
});
