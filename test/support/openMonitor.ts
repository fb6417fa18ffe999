import type { Page } from '@playwright/test';

import { connectToServer, selectTab } from './previewTest';

/** From Sessions: connects for the first time and shows one tab of the monitor. */
export async function openMonitor(page: Page, tabName: string, serverName?: string): Promise<void> {
  await connectToServer(page, serverName);
  await selectTab(page, 'Monitor');
  await selectTab(page, tabName);
}
