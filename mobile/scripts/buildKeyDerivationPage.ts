import path from 'node:path';

import { writePageModule } from './writePageModule';

export function buildKeyDerivationPage(outputDirectory: string): Promise<void> {
  return writePageModule({
    entryFile: path.join(__dirname, '../key-derivation-page/main.ts'),
    outputFile: path.join(outputDirectory, 'keyDerivationPage.ts'),
    exportName: 'KEY_DERIVATION_PAGE_HTML',
  });
}
