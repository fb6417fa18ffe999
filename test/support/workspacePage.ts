import type { Page } from '@playwright/test';

import { expect } from './previewTest';
import { readPageText } from './terminalPage';

/** Plays the operating system: see dev/preview/createSystemStandIns.ts. */
export async function sendSystemEvent(page: Page, name: string, detail: unknown): Promise<void> {
  await page.evaluate(
    (event) => dispatchEvent(new CustomEvent(event.type, { detail: event.detail })),
    { type: `stand-in:${name}`, detail },
  );
}

export async function expectExternalTerminalText(page: Page, expected: RegExp): Promise<void> {
  const element = await page.locator('iframe[title="External terminal"]').elementHandle();
  const frame = await element?.contentFrame();
  await expect.poll(() => frame && readPageText(frame)).toMatch(expected);
}
