import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import { buildKeyDerivationPage } from './buildKeyDerivationPage';
import { buildTerminalPage } from './buildTerminalPage';

/** Bundles each WebView page into a TypeScript module that exports its HTML. */
async function main(): Promise<void> {
  const outputDirectory = path.join(__dirname, '../src/generated');
  await mkdir(outputDirectory, { recursive: true });
  await Promise.all([buildTerminalPage(outputDirectory), buildKeyDerivationPage(outputDirectory)]);
}

void main();
