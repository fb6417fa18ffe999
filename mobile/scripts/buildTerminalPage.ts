import path from 'node:path';

import { writePageModule } from './writePageModule';

export function buildTerminalPage(outputDirectory: string): Promise<void> {
  return writePageModule({
    entryFile: path.join(__dirname, '../terminal-page/main.ts'),
    outputFile: path.join(outputDirectory, 'terminalPage.ts'),
    exportName: 'TERMINAL_PAGE_HTML',
  });
}
