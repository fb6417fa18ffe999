import {
  defaultKeymap,
  history,
  historyKeymap,
  indentLess,
  indentMore,
  indentWithTab,
  insertNewlineKeepIndent,
  redo,
  redoDepth,
  undo,
  undoDepth,
} from '@codemirror/commands';
import { Compartment, EditorState, type Extension } from '@codemirror/state';
import {
  EditorView,
  highlightSpecialChars,
  keymap,
  lineNumbers,
  type Command,
  type ViewUpdate,
} from '@codemirror/view';

import type {
  EditorCommand,
  EditorHostMessage,
  EditorOptions,
  EditorPageMessage,
} from '../src/types/editorPage';
import { createAppearance } from './appearance';
import { hangingIndent } from './hangingIndent';
import { createLanguageSupport } from './languages';
import { getMatchStatus, searchField, selectMatch, setSearchText } from './search';

type HostWindow = typeof window & { ReactNativeWebView: { postMessage(message: string): void } };

const COMMANDS: Record<EditorCommand, Command> = {
  undo,
  redo,
  indent: indentMore,
  outdent: indentLess,
  findNext: (view) => selectMatch(view, 'next'),
  findPrevious: (view) => selectMatch(view, 'previous'),
};

const optionsCompartment = new Compartment();
const view = new EditorView({ parent: document.body });

function postToHost(message: EditorPageMessage): void {
  (window as HostWindow).ReactNativeWebView.postMessage(JSON.stringify(message));
}

function reportUpdate({ state, docChanged, transactions }: ViewUpdate): void {
  if (docChanged) postToHost({ type: 'change', text: state.doc.toString() });
  if (transactions.length === 0) return;
  const status = {
    canUndo: undoDepth(state) > 0,
    canRedo: redoDepth(state) > 0,
    ...getMatchStatus(state),
  };
  postToHost({ type: 'status', status });
}

function createOptionExtensions(options: EditorOptions): Extension {
  return [
    createAppearance(options),
    EditorState.readOnly.of(options.isReadOnly),
    EditorView.editable.of(!options.isReadOnly),
  ];
}

function applyOptions(options: EditorOptions): void {
  const isNewSearch = options.searchText !== view.state.field(searchField).text;
  view.dispatch({
    effects: [
      optionsCompartment.reconfigure(createOptionExtensions(options)),
      setSearchText.of(options.searchText),
    ],
  });
  if (isNewSearch) selectMatch(view, 'nearest');
}

function handleMessage(message: EditorHostMessage): void {
  if (message.type === 'command') return void COMMANDS[message.command](view);
  if (message.type === 'open') {
    const extensions = [
      lineNumbers(),
      history(),
      highlightSpecialChars(),
      EditorView.lineWrapping,
      hangingIndent,
      searchField,
      createLanguageSupport(message.language, message.text),
      // A language's own indentation would guess, and in YAML a wrong guess changes the meaning.
      keymap.of([
        { key: 'Enter', run: insertNewlineKeepIndent },
        indentWithTab,
        ...historyKeymap,
        ...defaultKeymap,
      ]),
      EditorView.contentAttributes.of({ 'aria-label': 'File contents' }),
      EditorView.updateListener.of(reportUpdate),
      optionsCompartment.of([]),
    ];
    view.setState(EditorState.create({ doc: message.text, extensions }));
  }
  applyOptions(message.options);
}

document.body.style.margin = '0';
// iOS dispatches on window and Android on document, without bubbling. Capture sees both.
window.addEventListener('message', (event) => handleMessage(JSON.parse(event.data)), true);
// The keyboard shrinks the view, and can leave the cursor below it.
window.addEventListener('resize', () => view.hasFocus && view.dispatch({ scrollIntoView: true }));
postToHost({ type: 'ready' });
