import { openMonitor } from '../support/openMonitor';
import { pressButton, test } from '../support/previewTest';
import { expectTerminalText } from '../support/terminalPage';

test('one tap attaches to the tmux pane of a job', async ({ page, startServer, openApp }) => {
  await openApp([(await startServer()).login]);
  await openMonitor(page, 'GPU');
  await pressButton(page, 'Attach to tmux llm:0');
  await expectTerminalText(page, /\/20000[^]*\[llm\]/);
});
