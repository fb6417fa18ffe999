import { openMonitor } from '../support/openMonitor';
import { pressButton, test } from '../support/previewTest';
import { expectTerminalText } from '../support/terminalPage';

test('Attach opens the tmux pane of a job', async ({ page, startServer, openApp }) => {
  await openApp([(await startServer()).login]);
  await openMonitor(page, 'GPU');
  await pressButton(page, 'Job sft-7b, Running');
  await pressButton(page, 'Attach');
  await expectTerminalText(page, /\/20000[^]*\[llm\]/);
});
