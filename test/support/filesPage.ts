import type { Page } from '@playwright/test';

import { expect, pressButton, selectTab } from './previewTest';

export async function openDemoRuns(page: Page): Promise<void> {
  await selectTab(page, 'Files');
  await pressButton(page, 'llm');
  await pressButton(page, 'runs');
  await expect(page.getByText('metrics.csv')).toBeVisible();
}

export async function selectEntries(page: Page, names: string[]): Promise<void> {
  for (const name of names)
    await page
      .getByRole('checkbox', { name: `Select ${name}` })
      .first()
      .click();
}

export function listLocalPaths(page: Page): Promise<string[]> {
  return page.evaluate('runtime.adapters.localFiles.listPaths()');
}

export async function shareFileToApp(page: Page, name: string, content: string): Promise<void> {
  const file = `new File([${JSON.stringify(content)}], ${JSON.stringify(name)})`;
  await page.evaluate(`dispatchEvent(new CustomEvent('stand-in:share', { detail: [${file}] }))`);
}
