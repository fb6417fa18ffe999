import type { Page } from '@playwright/test';

/** The keyboard of a 390×844 iPhone with its suggestion bar, plus that phone's status bar. */
export const PORTRAIT_INSET = 336 + 47;

/** Takes `height` points from the preview's window. 0 closes the keyboard. */
export async function setSoftKeyboardHeight(page: Page, height: number): Promise<void> {
  await page.evaluate(
    (detail) => dispatchEvent(new CustomEvent('stand-in:softKeyboard', { detail })),
    height,
  );
}
