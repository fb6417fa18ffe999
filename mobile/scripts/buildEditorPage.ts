import path from 'node:path';

import { writePageModule } from './writePageModule';

export function buildEditorPage(outputDirectory: string): Promise<void> {
  return writePageModule({
    entryFile: path.join(__dirname, '../editor-page/main.ts'),
    outputFile: path.join(outputDirectory, 'editorPage.ts'),
    exportName: 'EDITOR_PAGE_HTML',
  });
}
