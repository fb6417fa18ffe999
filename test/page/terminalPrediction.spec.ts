import { expect } from '@playwright/test';

import { readPageText } from '../support/terminalPage';
import { test } from '../support/terminalPageTest';

// Long enough that no prediction expires while the test runs.
const LONG_LATENCY_MS = 60_000;

test.beforeEach(async ({ page, host }) => {
  host.postMessage({ type: 'setPrediction', latencyMs: 1 });
  // The echo of the first key makes the page trust the prompt.
  await host.writeOutput('$ ');
  await page.evaluate(`{
    const listener = terminal.onData((text) => {
      listener.dispose();
      setTimeout(() => terminal.write(text), 2);
    });
  }`);
  host.postMessage({ type: 'typeText', text: 'l' });
  await expect.poll(() => readPageText(page)).toBe('$ l');
  host.postMessage({ type: 'setPrediction', latencyMs: LONG_LATENCY_MS });
});

test('draws an unconfirmed key over the terminal, not in its buffer', async ({ page, host }) => {
  host.postMessage({ type: 'typeText', text: 's' });
  await expect(page.locator('.prediction .unconfirmed')).toHaveText('s');
  expect(await readPageText(page)).toBe('$ l');
});

test('draws nothing at a password prompt', async ({ page, host }) => {
  host.postMessage({ type: 'typeText', text: '\r' });
  await host.writeOutput('\r\nPassword: ');
  host.postMessage({ type: 'typeText', text: 's' });
  await host.writeOutput('');
  await expect(page.locator('.prediction > *')).toHaveCount(0);
});
