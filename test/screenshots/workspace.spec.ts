import { connectToServer, pressButton, test } from '../support/previewTest';
import { captureScreen, VIEWPORTS } from '../support/screenshots';

test.use({ viewport: VIEWPORTS[1366] });

test('workspace', async ({ page, startServer, openApp }) => {
  const server = await startServer();
  await openApp([server.login]);
  await connectToServer(page);
  await page.waitForTimeout(4000);
  await captureScreen(page, 'workspace-monitor', [820, 1366]);
  await pressButton(page, 'All sessions');
  await captureScreen(page, 'sessions-tablet', [820, 1366]);
});
