import { SearchAddon } from '@xterm/addon-search';
import type { Terminal } from '@xterm/xterm';

import { postToHost } from './hostBridge';

// Each highlight is a decoration that xterm.js updates on every scroll.
const HIGHLIGHT_LIMIT = 1000;

export class ScrollbackSearch {
  private readonly addon = new SearchAddon({ highlightLimit: HIGHLIGHT_LIMIT });

  constructor(terminal: Terminal) {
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

  /** An empty `query` removes the highlights. */
  findMatch(query: string, direction: 'next' | 'previous'): void {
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
