import { HighlightStyle, syntaxHighlighting } from '@codemirror/language';
import type { Extension } from '@codemirror/state';
import { EditorView } from '@codemirror/view';
import { tags } from '@lezer/highlight';

import type { EditorOptions } from '../src/types/editorPage';

export function createAppearance({ colors, isDark, fontSize }: EditorOptions): Extension {
  const theme = EditorView.theme(
    {
      '&': {
        height: '100vh',
        color: colors.text,
        backgroundColor: colors.background,
        fontSize: `${fontSize}px`,
      },
      '&.cm-focused': { outline: 'none' },
      '.cm-scroller': { fontFamily: 'Menlo, monospace', lineHeight: '1.6', overflow: 'auto' },
      '.cm-content': { padding: '8px 0 48px', caretColor: colors.primary },
      '.cm-line': { padding: '0 8px' },
      '.cm-gutters': {
        color: colors.muted,
        backgroundColor: colors.background,
        borderRight: `1px solid ${colors.border}`,
      },
      '.cm-lineNumbers .cm-gutterElement': { minWidth: '3.5ch', padding: '0 6px' },
      '.match': { backgroundColor: `${colors.warning}33` },
      '.current-match': { outline: `2px solid ${colors.warning}` },
    },
    { dark: isDark },
  );
  const highlightStyle = HighlightStyle.define([
    {
      tag: [tags.propertyName, tags.attributeName, tags.function(tags.variableName)],
      color: colors.primary,
    },
    { tag: [tags.keyword, tags.meta], color: colors.vram },
    { tag: [tags.string, tags.regexp], color: colors.success },
    { tag: [tags.number, tags.bool, tags.null, tags.atom], color: colors.warning },
    {
      tag: [
        tags.definition(tags.variableName),
        tags.standard(tags.variableName),
        tags.className,
        tags.typeName,
        tags.labelName,
      ],
      color: colors.info,
    },
    { tag: tags.comment, color: colors.muted, fontStyle: 'italic' },
  ]);
  return [theme, syntaxHighlighting(highlightStyle)];
}
