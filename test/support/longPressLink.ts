import type { Page } from '@playwright/test';

import { expectTerminalText, getTerminalFrame, runInTerminal } from './terminalPage';
import { createFinger } from './touchInput';

/** Prints `url` in the first terminal pane, and holds a finger on it until its menu opens. */
export async function longPressLink(page: Page, url: string): Promise<void> {
  await runInTerminal(page, `clear; echo '${url}'`);
  await expectTerminalText(page, /^http/m);
  const underline = (await getTerminalFrame(page)).locator('.link-underlines > div').first();
  const screen = await underline.locator('..').locator('..').boundingBox();
  if (!screen) throw new Error('Terminal screen has no bounding box');
  const finger = await createFinger(page);
  await finger.pressUntil({ x: screen.x + 40, y: screen.y + 8 }, () =>
    page.getByRole('dialog', { name: 'Link' }).waitFor(),
  );
}
