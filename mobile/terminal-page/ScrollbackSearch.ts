import { SearchAddon } from '@xterm/addon-search';
import type { Terminal } from '@xterm/xterm';

import { postToHost } from './hostBridge';
import type { TouchSelection } from './TouchSelection';

// Each highlight is a decoration that xterm.js updates on every scroll.
const HIGHLIGHT_LIMIT = 1000;

/** After new output the addon calls its own `findPrevious`, which replaces the selection. */
class PausableSearchAddon extends SearchAddon {
  constructor(private readonly isPaused: () => boolean) {
    super({ highlightLimit: HIGHLIGHT_LIMIT });
  }

  override findPrevious(...parameters: Parameters<SearchAddon['findPrevious']>): boolean {
    return !this.isPaused() && super.findPrevious(...parameters);
  }
}

export class ScrollbackSearch {
  private readonly addon = new PausableSearchAddon(() => this.hasUserSelection);
  private hasMouseSelection = false;

  constructor(
    terminal: Terminal,
    private readonly selection: TouchSelection,
  ) {
    terminal.element!.addEventListener('mousedown', () => (this.hasMouseSelection = true));
    terminal.loadAddon(this.addon);
    this.addon.onDidChangeResults(({ resultIndex, resultCount }) =>
      postToHost({
        type: 'searchResult',
        result: {
          matchIndex: resultIndex,
          matchCount: resultCount,
          isTruncated: resultCount >= HIGHLIGHT_LIMIT,
        },
      }),
    );
  }

  private get hasUserSelection(): boolean {
    return this.selection.isActive || this.hasMouseSelection;
  }

  /** An empty `query` removes the highlights. */
  findMatch(query: string, direction: 'next' | 'previous'): void {
    if (query === '' && this.hasUserSelection) return this.addon.clearDecorations();
    if (this.selection.isActive) this.selection.clearSelection();
    this.hasMouseSelection = false;
    const style = document.documentElement.style;
    const [match, accent] = [
      style.getPropertyValue('--searchMatch'),
      style.getPropertyValue('--accent'),
    ];
    const decorations = {
      matchBackground: match,
      matchOverviewRuler: match,
      activeMatchBorder: accent,
      activeMatchColorOverviewRuler: accent,
    };
    if (direction === 'next') this.addon.findNext(query, { decorations });
    else this.addon.findPrevious(query, { decorations });
  }
}
