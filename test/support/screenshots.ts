import path from 'node:path';

import type { CDPSession, Page } from '@playwright/test';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
const LAYOUT_DELAY_MS = 450;

export const VIEWPORTS = {
  320: { width: 320, height: 640 },
  390: { width: 390, height: 844 },
  820: { width: 820, height: 1180 },
  844: { width: 844, height: 390 },
  1366: { width: 1366, height: 1024 },
};
type ViewportWidth = keyof typeof VIEWPORTS;

const NO_INSETS = { top: 0, bottom: 0 };
const APPEARANCES = {
  solarizedLight: { theme: 'solarizedLight', fontScale: 1, insets: NO_INSETS },
  // An iPhone's status bar and home bar, and its largest text short of the accessibility sizes.
  largeText: { theme: 'slate', fontScale: 1.35, insets: { top: 47, bottom: 34 } },
  slate: { theme: 'slate', fontScale: 1, insets: NO_INSETS },
};
type Appearance = (typeof APPEARANCES)[keyof typeof APPEARANCES];

/** SCREENSHOT_VARIANTS=390-slate,320-largeText limits a run to those pictures. */
const selectedVariants = process.env.SCREENSHOT_VARIANTS?.split(',');

async function applyAppearance(
  page: Page,
  devTools: CDPSession,
  { theme, fontScale, insets }: Appearance,
): Promise<void> {
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.evaluate(`runtime.settings.updateSettings({ theme: '${theme}' })`);
  await page.evaluate(
    (detail) => dispatchEvent(new CustomEvent('stand-in:fontScale', { detail })),
    fontScale,
  );
}

/**
 * Saves the current state as screenshots/<width>-<appearance>/<name>.png, for each of
 * `APPEARANCES`. A server screen changes layout at 700 points, so pass only widths of one layout
 * there. `restoreState` runs before each picture, for a state that a change of size ends.
 */
export async function captureScreen(
  page: Page,
  name: string,
  widths: ViewportWidth[] = [320, 390],
  restoreState?: () => Promise<void>,
): Promise<void> {
  const originalViewport = page.viewportSize() ?? VIEWPORTS[390];
  const devTools = await page.context().newCDPSession(page);
  for (const width of widths) {
    for (const [appearanceName, appearance] of Object.entries(APPEARANCES)) {
      const variant = `${width}-${appearanceName}`;
      if (selectedVariants && !selectedVariants.includes(variant)) continue;
      await page.setViewportSize(VIEWPORTS[width]);
      await applyAppearance(page, devTools, appearance);
      await page.waitForTimeout(LAYOUT_DELAY_MS);
      await restoreState?.();
      await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, variant, `${name}.png`) });
    }
  }
  await applyAppearance(page, devTools, APPEARANCES.slate);
  await devTools.detach();
  await page.setViewportSize(originalViewport);
  await page.waitForTimeout(LAYOUT_DELAY_MS);
}
