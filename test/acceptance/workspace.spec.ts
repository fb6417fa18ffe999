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

test('dragging the divider resizes the side panel', async ({ page }) => {
  const monitorPanel = page.getByRole('region', { name: 'Monitor panel' });
  const divider = (await page.getByRole('slider', { name: 'Side panel width' }).boundingBox())!;
  await page.mouse.move(divider.x + 12, divider.y + 40);
  await page.mouse.down();
  await page.mouse.move(divider.x - 88, divider.y + 40, { steps: 5 });
  await page.mouse.up();
  await expect.poll(async () => (await monitorPanel.boundingBox())?.width).toBe(460);
});

test('a shell survives a fold to phone width', async ({ page }) => {
  await page.setViewportSize(VIEWPORTS[390]);
  await expect(page.getByRole('tab', { name: 'Terminal' })).toBeVisible();
  await runInTerminal(page, 'echo "$MARK shell"');

  await expectTerminalText(page, 'first shell');
});

test('a shortcut splits the pane', async ({ page }) => {
  await page.keyboard.press('Control+Shift+D');
  await expectTerminalText(page, 'ml@train-01:~$', 2);
});

test('typing continues in the pane that a shortcut focused', async ({ page }) => {
  await page.keyboard.press('Control+Shift+D');
  await waitForPrompt(page, 2);
  await page.keyboard.press('Control+Shift+BracketLeft');
  await expect(page.locator('iframe[title="Terminal 1"]')).toBeFocused();
  await expect(page.frameLocator('iframe[title="Terminal 1"]').locator('textarea')).toBeFocused();
  await page.keyboard.type('echo "$MARK shell"\n');

  await expectTerminalText(page, 'first shell');
});

test.describe('a second window', () => {
  test.beforeEach(async ({ page }) => {
    await pressButton(page, 'Server actions');
    await pressButton(page, 'Open in new window');
    // Each half of the screen is below 700 points, so each window has the phone layout.
    await expect(page.getByRole('tab', { name: 'Terminal' })).toHaveCount(2);
  });

  test('has its own shell', async ({ page }) => {
    await runInTerminal(page, 'echo "${MARK:-second} shell"');
    await expectTerminalText(page, 'second shell');
  });

  test('leaves the first shell running when it closes', async ({ page }) => {
    await waitForPrompt(page);
    await pressButton(page, 'Close window');
    await expect(page.getByRole('slider', { name: 'Sessions width' })).toBeVisible();
    await runInTerminal(page, 'echo "$MARK shell"');
    await expectTerminalText(page, 'first shell');
  });
});

test.describe('an external display', () => {
  test.beforeEach(async ({ page }) => {
    await sendSystemEvent(page, 'display', true);
    await expectExternalTerminalText(page, /MARK=first/);
    const keyboardPage = page.frameLocator('iframe[title="Keyboard for the external display"]');
    await expect(keyboardPage.locator('textarea')).toBeFocused();
    await page.keyboard.type('echo "$MARK shell"\n');
  });

  test('shows the output of a command typed on the device', async ({ page }) => {
    await expectExternalTerminalText(page, /first shell/);
  });

  test('returns the terminal to the device when it is unplugged', async ({ page }) => {
    await expectExternalTerminalText(page, /first shell/);
    await sendSystemEvent(page, 'display', false);
    await expectTerminalText(page, 'first shell');
  });
});
