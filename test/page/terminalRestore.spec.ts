import { expect, test } from '@playwright/test';

import { MAX_JOURNAL_LENGTH } from '../../mobile/src/services/terminal/OutputJournal';
import { SNAPSHOT_THRESHOLD_LENGTH } from '../../mobile/src/services/terminal/OutputStream';
import { closeSessions } from '../fakes/createFakeRuntime';
import { openFakeTerminal, type FakeTerminal } from '../fakes/openFakeTerminal';
import { showPane } from '../support/loadTerminalPage';
import { readPageText } from '../support/terminalPage';

const FULL_SCREEN_MODES = '\x1b[?1049h\x1b[?1h\x1b[?1000;1006h\x1b[?2004h';

let fake: FakeTerminal;
test.beforeEach(async () => {
  fake = await openFakeTerminal();
});
test.afterEach(() => closeSessions(fake.runtime));

test('restores the screen, scrollback and modes from a snapshot in a new page', async ({
  page,
  context,
}) => {
  const { pane, channel } = fake;
  await showPane(page, pane);
  const saveSnapshot = pane.shell.output.saveSnapshot.bind(pane.shell.output);
  const snapshotSaved = new Promise<void>((resolve) => {
    pane.shell.output.saveSnapshot = (...snapshot) => resolve(saveSnapshot(...snapshot));
  });
  channel.emitOutput(
    `oldest line\r\n${'progress\r'.repeat(SNAPSHOT_THRESHOLD_LENGTH / 8)}${FULL_SCREEN_MODES}editor`,
  );
  await snapshotSaved;
  await page.close();
  channel.emitOutput(' text');

  const newPage = await context.newPage();
  await showPane(newPage, pane);
  await expect.poll(() => readPageText(newPage)).toMatch(/editor text$/);
  pane.pressKey('Up');
  await newPage.touchscreen.tap(12, 10);
  await expect.poll(() => channel.input).toBe('\x1bOA\x1b[<0;1;1M\x1b[<0;1;1m');
  channel.emitOutput('\x1b[?1049l');
  await expect.poll(() => readPageText(newPage)).toBe('oldest line\nprogress');
});

test('restores modes that were set in output beyond the journal limit', async ({ page }) => {
  const { pane, channel } = fake;
  channel.emitOutput(FULL_SCREEN_MODES);
  for (let length = 0; length < 1.1 * MAX_JOURNAL_LENGTH; length += 8000)
    channel.emitOutput('working\r'.repeat(1000));
  channel.emitOutput('finished');
  await showPane(page, pane);
  await expect.poll(() => readPageText(page)).toBe('finished');
  expect(
    await page.evaluate('[terminal.buffer.active.type, terminal.modes.bracketedPasteMode]'),
  ).toEqual(['alternate', true]);
});

test('delivers every byte of a 2,000-line paste in order', async ({ page }) => {
  const { pane, channel } = fake;
  await showPane(page, pane);
  channel.emitOutput('\x1b[?2004h$');
  await expect.poll(() => readPageText(page)).toBe('$');
  const lines = Array.from({ length: 2000 }, (_, index) => `echo ${index} größe`);
  pane.pasteText(lines.join('\n'));
  await expect.poll(() => channel.input).toBe(`\x1b[200~${lines.join('\r')}\x1b[201~`);
});
