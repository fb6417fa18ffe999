import type { Page } from '@playwright/test';

import { expect, pressButton } from './previewTest';

/** From Snippets: adds a snippet for all servers. */
export async function addSnippet(page: Page, title: string, command: string): Promise<void> {
  await pressButton(page, 'Add snippet');
  await page.getByLabel('Title').fill(title);
  await page.getByLabel('Command').fill(command);
  await pressButton(page, 'Save');
  await expect(page.getByLabel('Title')).toBeHidden();
}
