import { openDemoRuns, selectEntries } from '../support/filesPage';
import { fillChartHistory } from '../support/fillChartHistory';
import { connectToServer, expect, pressButton, selectTab, test } from '../support/previewTest';
import { captureScreen } from '../support/screenshots';
import { runInTerminal, waitForPrompt } from '../support/terminalPage';

/** The source of the pictures in docs/images. */
test('overview', async ({ page, startServer, openApp }) => {
  const training = await startServer();
  const inference = await startServer({
    name: 'inference',
    username: 'ops',
    workloads: 'inference',
  });
  await openApp([training.login, inference.login, { ...training.login, name: 'homelab' }]);
  await connectToServer(page, 'inference');
  await pressButton(page, 'Back');
  await connectToServer(page);
  await waitForPrompt(page);
  for (const command of ['cd llm; cat configs/7b.yaml', 'tail runs/train.log', 'ls runs'])
    await runInTerminal(page, command);
  await expect(page.getByText(/Jupyter/).first()).toBeVisible();
  await captureScreen(page, 'overview-terminal');

  await openDemoRuns(page);
  await selectEntries(page, ['metrics.csv', 'sample.png']);
  await pressButton(page, 'Download');
  await pressButton(page, 'Dismiss notice');
  await selectEntries(page, ['eval-samples']);
  await captureScreen(page, 'overview-files');
  await pressButton(page, 'Clear selection');
  await pressButton(page, 'Clear finished transfers');

  await selectTab(page, 'Monitor');
  await expect(page.getByText(/min left/).first()).toBeVisible();
  await expect(page.getByText(/^Utilisation \d/)).toBeVisible();
  await fillChartHistory(page);
  await captureScreen(page, 'overview-monitor');
  await captureScreen(page, 'overview-workspace', [820, 1366]);
  await pressButton(page, 'Back');
  await captureScreen(page, 'overview-sessions');
});
