import { countColumn, RangeSetBuilder } from '@codemirror/state';
import { Decoration, EditorView, type DecorationSet } from '@codemirror/view';

const CONTINUATION_COLUMNS = 2;
// Deeper lines would leave a phone no width to wrap in.
const MAX_INDENT_COLUMNS = 16;

function createDecorations({ state, viewport }: EditorView): DecorationSet {
  const builder = new RangeSetBuilder<Decoration>();
  for (let position = viewport.from; position <= viewport.to;) {
    const line = state.doc.lineAt(position);
    const indentColumns = countColumn(/^\s*/.exec(line.text)?.[0] ?? '', state.tabSize);
    const columns = Math.min(indentColumns, MAX_INDENT_COLUMNS) + CONTINUATION_COLUMNS;
    const style = `margin-left: ${columns}ch; text-indent: -${columns}ch`;
    builder.add(line.from, line.from, Decoration.line({ attributes: { style } }));
    position = line.to + 1;
  }
  return builder.finish();
}

/** Indents the wrapped part of a line beyond its start, so that it cannot pass for a new key. */
export const hangingIndent = EditorView.decorations.of(createDecorations);
