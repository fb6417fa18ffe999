import { json } from '@codemirror/lang-json';
import { python } from '@codemirror/lang-python';
import { yaml } from '@codemirror/lang-yaml';
import { indentUnit, StreamLanguage } from '@codemirror/language';
import { shell } from '@codemirror/legacy-modes/mode/shell';
import type { Extension } from '@codemirror/state';

import type { EditorLanguage } from '../src/types/editorPage';

const LANGUAGES: Record<EditorLanguage, () => Extension> = {
  yaml,
  json,
  python,
  shell: () => StreamLanguage.define(shell),
};

/** Highlighting, and the file's own unit of indentation. */
export function createLanguageSupport(language: EditorLanguage | null, text: string): Extension {
  const firstIndent = /^(\t| {2,8}(?=\S))/m.exec(text)?.[0];
  const defaultIndent = language === 'python' ? '    ' : '  ';
  return [indentUnit.of(firstIndent ?? defaultIndent), language ? LANGUAGES[language]() : []];
}
