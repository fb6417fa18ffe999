import { WebLinksAddon } from '@xterm/addon-web-links';
import type { Terminal } from '@xterm/xterm';

import { findInLine, getScreenElement, type CellRange } from './cells';
import { postToHost } from './hostBridge';

// Brackets belong to a URL only in pairs, and sentence punctuation does not end one.
export const URL_PATTERN =
  /https?:\/\/(?:[^\s"'`<>()[\]{}│]|\([^\s()]*\)|\[[^\s[\]]*\])*(?:[^\s"'`<>()[\]{}│.,;:!?]|\([^\s()]*\)|\[[^\s[\]]*\])/g;

function findVisibleLinks(terminal: Terminal): CellRange[] {
  const buffer = terminal.buffer.active;
  const links = new Map<number, CellRange>();
  for (let row = buffer.viewportY; row < buffer.viewportY + terminal.rows; row += 1) {
    const isCandidate =
      buffer.getLine(row)?.translateToString().includes('http') ||
      (row === buffer.viewportY && buffer.getLine(row)?.isWrapped);
    if (isCandidate)
      for (const link of findInLine(terminal, row, URL_PATTERN)) links.set(link.start, link);
  }
  return [...links.values()];
}

/** One line for each row that `link` covers. */
function createUnderlines(
  { cols, rows, buffer }: Terminal,
  { start, end }: CellRange,
): HTMLElement[] {
  const underlines = [];
  for (let row = Math.floor(start / cols); row * cols < end; row += 1) {
    const firstColumn = Math.max(0, start - row * cols);
    const underline = document.createElement('div');
    Object.assign(underline.style, {
      left: `${(100 * firstColumn) / cols}%`,
      width: `${(100 * (Math.min(cols, end - row * cols) - firstColumn)) / cols}%`,
      top: `${(100 * (row + 1 - buffer.active.viewportY)) / rows}%`,
    });
    underlines.push(underline);
  }
  return underlines;
}

/** Underlines URLs, since a finger cannot hover, and reports a mouse click on one. */
export function installLinks(terminal: Terminal): void {
  const reportLink = (_event: MouseEvent, url: string) => postToHost({ type: 'link', url });
  terminal.loadAddon(new WebLinksAddon(reportLink));
  terminal.options.linkHandler = { activate: reportLink };

  const layer = getScreenElement(terminal).appendChild(document.createElement('div'));
  layer.className = 'link-underlines';
  terminal.onRender(() =>
    layer.replaceChildren(
      ...findVisibleLinks(terminal).flatMap((link) => createUnderlines(terminal, link)),
    ),
  );
}
