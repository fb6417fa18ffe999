import { expect, type Frame, type Page } from '@playwright/test';
import type { Terminal } from '@xterm/xterm';

declare const terminal: Terminal;

/** The terminal's scrollback and screen, with wrapped rows joined. */
export function readPageText(target: Page | Frame): Promise<string> {
  return target.evaluate(() => {
    if (typeof terminal === 'undefined') return '';
    const buffer = terminal.buffer.active;
    let text = '';
    for (let row = 0; row < buffer.length; row += 1) {
      const continues = buffer.getLine(row + 1)?.isWrapped && row + 1 < buffer.length;
      text += buffer.getLine(row)?.translateToString(!continues) + (continues ? '' : '\n');
    }
    return text.trimEnd();
  });
}

/** The page of a pane in the preview. Panes are numbered from 1, as in their headers. */
export async function getTerminalFrame(page: Page, paneNumber = 1): Promise<Frame> {
  const element = await page
    .locator(`iframe[title="Terminal ${paneNumber}"]`)
    .last()
    .elementHandle();
  const frame = await element?.contentFrame();
  if (!frame) throw new Error(`Terminal has no frame: paneNumber=${paneNumber}`);
  return frame;
}

export async function readTerminalText(page: Page, paneNumber = 1): Promise<string> {
  return readPageText(await getTerminalFrame(page, paneNumber));
}

export async function expectTerminalText(
  page: Page,
  expected: string | RegExp,
  paneNumber = 1,
): Promise<void> {
  // A frame that is being replaced rejects, and the next poll finds its successor.
  await expect.poll(() => readTerminalText(page, paneNumber).catch(() => '')).toMatch(expected);
}

/** Waits until the last line is a shell prompt. */
export function waitForPrompt(page: Page, paneNumber = 1): Promise<void> {
  return expectTerminalText(page, /[$#]$/, paneNumber);
}

/** Types with the hardware keyboard. A newline presses Enter. */
export async function typeInTerminal(page: Page, text: string, paneNumber = 1): Promise<void> {
  const frame = await getTerminalFrame(page, paneNumber);
  await frame.locator('main').click({ position: { x: 4, y: 30 } });
  await frame.locator('textarea').focus();
  await page.keyboard.type(text);
}

/** Waits for a prompt, then types `command` and Enter. */
export async function runInTerminal(page: Page, command: string, paneNumber = 1): Promise<void> {
  await waitForPrompt(page, paneNumber);
  await typeInTerminal(page, `${command}\n`, paneNumber);
}

/** Makes the first server open ordinary shells, whether or not tmux is installed. */
export async function turnOffPersistentShells(page: Page): Promise<void> {
  await page.evaluate(
    'runtime.profiles.updateProfile(runtime.profiles.store.getState()[0].id, { persistentShells: false })',
  );
}
