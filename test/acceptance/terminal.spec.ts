import { connectToServer, expect, pressButton, selectTab, test } from '../support/previewTest';
import {
  expectTerminalText,
  readTerminalText,
  runInTerminal,
  typeInTerminal,
  waitForPrompt,
} from '../support/terminalPage';
import { createFinger } from '../support/touchInput';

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

test('resizes the pty after a divider drag and after a pinch', async ({
  page,
  startServer,
  openApp,
}) => {
  await openApp([(await startServer()).login]);
  await connectToServer(page);
  await pressButton(page, 'Split and other actions for pane 1');
  await pressButton(page, 'Split down');
  await runInTerminal(page, 'while sleep 0.1; do stty size; done');
  await expectTerminalText(page, /\d+ \d+$/);
  const readSize = async () => (await readTerminalText(page)).split(/\s/).slice(-2).map(Number);
  const finger = await createFinger(page);

  const grip = (await page.getByRole('slider', { name: 'Pane divider' }).boundingBox())!;
  await finger.dragFinger({ x: grip.x + 22, y: grip.y + 22 }, { x: grip.x + 22, y: grip.y + 200 });
  await expect.poll(async () => (await readSize())[0]).toBeGreaterThan(24);
  await finger.pinchFingers({ x: 195, y: 250 }, 40, 120);
  await expect.poll(async () => (await readSize())[1]).toBeLessThan(45);
});

test('reorders snippets by dragging a handle', async ({ page, openApp }) => {
  await openApp();
  for (const title of ['A', 'B', 'C'])
    await page.evaluate(
      `runtime.snippets.saveSnippet({ title: '${title}', command: 'ls', scope: 'global' })`,
    );
  await pressButton(page, 'Snippets');
  const handle = (await page.getByRole('slider', { name: 'Reorder A' }).boundingBox())!;
  const start = { x: handle.x + 20, y: handle.y + 20 };
  await (await createFinger(page)).dragFinger(start, { ...start, y: start.y + 3 * handle.height });
  await expect(page.getByText(/^[ABC]$/)).toHaveText(['B', 'C', 'A']);
});
