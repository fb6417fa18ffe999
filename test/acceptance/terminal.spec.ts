import { connectToServer, expect, pressButton, selectTab, test } from '../support/previewTest';
import {
  expectTerminalText,
  readTerminalText,
  runInTerminal,
  typeInTerminal,
  waitForPrompt,
} from '../support/terminalPage';

test('acceptance check 12: a snippet scoped to server A is not listed for server B', async ({
  page,
  startServer,
  openApp,
}) => {
  const servers = await Promise.all([
    startServer({ name: 'server-a' }),
    startServer({ name: 'server-b' }),
  ]);
  await openApp(servers.map(({ login }) => login));
  await pressButton(page, 'Snippets');
  await pressButton(page, 'Add snippet');
  await page.getByLabel('Title').fill('Only on A');
  await page.getByLabel('Command').fill('echo result=$((6 * 7))');
  await pressButton(page, 'Show on, All servers');
  await pressButton(page, 'server-a');
  await pressButton(page, 'Save');
  await pressButton(page, 'Back');

  await connectToServer(page, 'server-a');
  await waitForPrompt(page);
  await pressButton(page, 'Snippets');
  await pressButton(page, 'Run Only on A');
  await expectTerminalText(page, 'result=42');
  await pressButton(page, 'Back');

  await connectToServer(page, 'server-b');
  await waitForPrompt(page);
  await pressButton(page, 'Snippets');
  const sheet = page.getByRole('dialog', { name: 'Snippets' });
  await expect(sheet.getByText('No snippets for this server')).toBeVisible();
  await expect(sheet.getByText('Only on A')).toHaveCount(0);
});

test('keeps the shell and its screen through a split, a tab change and a visit to Sessions', async ({
  page,
  startServer,
  openApp,
}) => {
  await openApp([(await startServer()).login]);
  await connectToServer(page);
  await runInTerminal(page, 'marker=kept; echo before-$marker');
  await pressButton(page, 'Split and other actions for pane 1');
  await pressButton(page, 'Split down');
  await waitForPrompt(page, 2);
  await selectTab(page, 'Ports');
  await pressButton(page, 'Back');
  await expect(page.getByText('2 open')).toBeVisible();

  await pressButton(page, 'train-01, Connected');
  await runInTerminal(page, 'echo after-$marker');
  await expectTerminalText(page, /before-kept[^]*after-kept/);
});

test('keeps the scrollback and opens a new shell after a reconnect', async ({
  page,
  startServer,
  openApp,
}) => {
  const server = await startServer();
  await openApp([server.login]);
  await connectToServer(page);
  await runInTerminal(page, 'echo sum=$((1 + 1))');
  await expectTerminalText(page, 'sum=2');
  server.dropConnections();
  await expectTerminalText(page, /sum=2[^]*Connection lost[^]*\$$/);
  await typeInTerminal(page, 'echo sum=$((2 + 2))\n');
  await expectTerminalText(page, 'sum=4');
  expect((await readTerminalText(page)).match(/sum=2/g)).toHaveLength(1);
});
