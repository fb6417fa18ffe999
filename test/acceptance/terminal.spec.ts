import type { Page } from '@playwright/test';

import { addSnippet } from '../support/addSnippet';
import { connectToServer, expect, pressButton, selectTab, test } from '../support/previewTest';
import {
  expectTerminalText,
  readTerminalText,
  runInTerminal,
  turnOffPersistentShells,
  typeInTerminal,
  waitForPrompt,
} from '../support/terminalPage';
import { createFinger } from '../support/touchInput';

async function splitFirstPane(page: Page): Promise<void> {
  await pressButton(page, 'Split and other actions for pane 1');
  await pressButton(page, 'Split down');
  await waitForPrompt(page, 2);
}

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

test.describe('the shell and its screen survive', () => {
  test.beforeEach(async ({ page, startServer, openApp }) => {
    await openApp([(await startServer()).login]);
    await connectToServer(page);
    await runInTerminal(page, 'marker=kept; echo before-$marker');
  });

  async function expectSameShell(page: Page): Promise<void> {
    await runInTerminal(page, 'echo after-$marker');
    await expectTerminalText(page, /before-kept[^]*after-kept/);
  }

  test('a split', async ({ page }) => {
    await splitFirstPane(page);
    await expectSameShell(page);
  });

  test('a tab change', async ({ page }) => {
    await selectTab(page, 'Ports');
    await selectTab(page, 'Terminal');
    await expectSameShell(page);
  });

  test('navigation to Sessions', async ({ page }) => {
    await pressButton(page, 'Back');
    await pressButton(page, 'train-01, Connected');
    await expectSameShell(page);
  });
});

test('Sessions counts the open panes', async ({ page, startServer, openApp }) => {
  await openApp([(await startServer()).login]);
  await connectToServer(page);
  await splitFirstPane(page);
  await pressButton(page, 'Back');
  await expect(page.getByText('2 open')).toBeVisible();
});

test.describe('an ordinary shell after a reconnect', () => {
  test.beforeEach(async ({ page, startServer, openApp }) => {
    const server = await startServer();
    await openApp([server.login]);
    await turnOffPersistentShells(page);
    await connectToServer(page);
    await runInTerminal(page, 'echo sum=$((1 + 1))');
    await expectTerminalText(page, 'sum=2');
    server.dropConnections();
    await expectTerminalText(page, /Connection lost[^]*\$$/);
  });

  test('the scrollback holds the old output once', async ({ page }) => {
    expect((await readTerminalText(page)).match(/sum=2|Connection lost/g)).toEqual([
      'sum=2',
      'Connection lost',
    ]);
  });

  test('a new shell runs commands', async ({ page }) => {
    await typeInTerminal(page, 'echo sum=$((2 + 2))\n');
    await expectTerminalText(page, 'sum=4');
  });
});

test.describe('the pty is resized', () => {
  test.beforeEach(async ({ page, startServer, openApp }) => {
    await openApp([(await startServer()).login]);
    await connectToServer(page);
    await splitFirstPane(page);
    await runInTerminal(page, 'while sleep 0.1; do stty size; done');
    await expectTerminalText(page, /\d+ \d+$/);
  });

  async function readPtySize(page: Page) {
    const [rowCount, columnCount] = (await readTerminalText(page))
      .split(/\s/)
      .slice(-2)
      .map(Number);
    return { rowCount, columnCount };
  }

  test('after a divider drag', async ({ page }) => {
    const finger = await createFinger(page);
    const grip = (await page.getByRole('slider', { name: 'Pane divider' }).boundingBox())!;
    await finger.dragFinger(
      { x: grip.x + 22, y: grip.y + 22 },
      { x: grip.x + 22, y: grip.y + 200 },
    );
    await expect.poll(async () => (await readPtySize(page)).rowCount).toBeGreaterThan(24);
  });

  test('after a pinch', async ({ page }) => {
    const finger = await createFinger(page);
    await finger.pinchFingers({ x: 195, y: 250 }, 40, 120);
    await expect.poll(async () => (await readPtySize(page)).columnCount).toBeLessThan(45);
  });
});

test('reorders snippets by dragging a handle', async ({ page, openApp }) => {
  await openApp();
  await pressButton(page, 'Snippets');
  for (const title of ['A', 'B', 'C']) await addSnippet(page, title, 'ls');
  const handle = (await page.getByRole('slider', { name: 'Reorder A' }).boundingBox())!;
  const start = { x: handle.x + 20, y: handle.y + 20 };
  await (await createFinger(page)).dragFinger(start, { ...start, y: start.y + 3 * handle.height });
  await expect(page.getByText(/^[ABC]$/)).toHaveText(['B', 'C', 'A']);
});
