import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import { buildEditorPage } from './buildEditorPage';
import { buildKeyDerivationPage } from './buildKeyDerivationPage';
import { buildLicenceList } from './buildLicenceList';
import { buildTerminalPage } from './buildTerminalPage';

/** Generates the modules that hold each WebView page and the open-source licences. */
async function main(): Promise<void> {
  const outputDirectory = path.join(__dirname, '../src/generated');
  await mkdir(outputDirectory, { recursive: true });
  buildLicenceList(outputDirectory);
  await Promise.all([
    buildEditorPage(outputDirectory),
    buildTerminalPage(outputDirectory),
    buildKeyDerivationPage(outputDirectory),
  ]);
}

void main();
