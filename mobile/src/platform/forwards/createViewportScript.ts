import { DESKTOP_LAYOUT_WIDTH } from '../../types/forwardAdapters';

/** A script that lays the page out at desktop width, zoomed out to `viewWidth`, or undoes that. */
export function createViewportScript(isDesktopLayout: boolean, viewWidth: number): string {
  const scale = viewWidth / DESKTOP_LAYOUT_WIDTH;
  const content = `width=${DESKTOP_LAYOUT_WIDTH}, initial-scale=${scale}, minimum-scale=${scale}`;
  const isApplied = isDesktopLayout && scale > 0 && scale < 1;
  // A browser applies a viewport element when its content changes, and not when it is removed.
  return `(() => {
  const content = ${JSON.stringify(isApplied ? content : null)};
  let element = document.querySelector('meta[name=viewport]');
  if (content === null && element?.dataset.originalContent === undefined) return;
  element ??= document.head.appendChild(Object.assign(document.createElement('meta'), { name: 'viewport' }));
  element.dataset.originalContent ??= element.content;
  element.content = content ?? element.dataset.originalContent;
})();`;
}
