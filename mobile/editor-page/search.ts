import { SearchCursor } from '@codemirror/search';
import { StateEffect, StateField, type EditorState, type Text } from '@codemirror/state';
import { Decoration, EditorView } from '@codemirror/view';

interface Search {
  text: string;
  matches: { from: number; to: number }[];
}

const MATCH_MARK = Decoration.mark({ class: 'match' });
const CURRENT_MATCH_MARK = Decoration.mark({ class: 'match current-match' });

export const setSearchText = StateEffect.define<string>();

function findMatches(document: Text, text: string): Search {
  if (text === '') return { text, matches: [] };
  const cursor = new SearchCursor(document, text, 0, document.length, (part) => part.toLowerCase());
  return { text, matches: [...cursor] };
}

function findCurrentIndex(state: EditorState): number {
  const { from, to } = state.selection.main;
  return state
    .field(searchField)
    .matches.findIndex((match) => match.from === from && match.to === to);
}

/** CodeMirror marks matches only under its own panel. The app's search field is native. */
export const searchField: StateField<Search> = StateField.define<Search>({
  create: () => ({ text: '', matches: [] }),
  update(search, { effects, docChanged, newDoc }) {
    const text = effects.find((effect) => effect.is(setSearchText))?.value ?? search.text;
    return docChanged || text !== search.text ? findMatches(newDoc, text) : search;
  },
  provide: (field) =>
    EditorView.decorations.compute([field, 'selection'], (state) => {
      const currentIndex = findCurrentIndex(state);
      return Decoration.set(
        state
          .field(field)
          .matches.map(({ from, to }, index) =>
            (index === currentIndex ? CURRENT_MATCH_MARK : MATCH_MARK).range(from, to),
          ),
      );
    }),
});

export function getMatchStatus(state: EditorState): { matchCount: number; matchNumber: number } {
  return {
    matchCount: state.field(searchField).matches.length,
    matchNumber: findCurrentIndex(state) + 1,
  };
}

/** Wraps around at either end. */
export function selectMatch(view: EditorView, direction: 'nearest' | 'next' | 'previous'): boolean {
  const { matches } = view.state.field(searchField);
  const selection = view.state.selection.main;
  const start = direction === 'next' ? selection.to : selection.from;
  const match =
    direction === 'previous'
      ? (matches.filter(({ from }) => from < start).at(-1) ?? matches.at(-1))
      : (matches.find(({ from }) => from >= start) ?? matches[0]);
  if (!match) return false;
  view.dispatch({
    selection: { anchor: match.from, head: match.to },
    effects: EditorView.scrollIntoView(match.from, { y: 'center' }),
  });
  return true;
}
