@import '@xterm/xterm/css/xterm.css';

@font-face {
  font-family: 'JetBrains Mono';
  font-weight: 400;
  src: url('@fontsource/jetbrains-mono/files/jetbrains-mono-latin-400-normal.woff2');
}
@font-face {
  font-family: 'JetBrains Mono';
  font-weight: 700;
  src: url('@fontsource/jetbrains-mono/files/jetbrains-mono-latin-700-normal.woff2');
}
@font-face {
  font-family: 'Fira Code';
  font-weight: 400;
  src: url('@fontsource/fira-code/files/fira-code-latin-400-normal.woff2');
}
@font-face {
  font-family: 'Fira Code';
  font-weight: 700;
  src: url('@fontsource/fira-code/files/fira-code-latin-700-normal.woff2');
}
@font-face {
  font-family: 'IBM Plex Mono';
  font-weight: 400;
  src: url('@fontsource/ibm-plex-mono/files/ibm-plex-mono-latin-400-normal.woff2');
}
@font-face {
  font-family: 'IBM Plex Mono';
  font-weight: 700;
  src: url('@fontsource/ibm-plex-mono/files/ibm-plex-mono-latin-700-normal.woff2');
}

html,
body {
  height: 100%;
  margin: 0;
  overflow: hidden;
  background: var(--background);
  touch-action: none;
  -webkit-text-size-adjust: none;
  text-size-adjust: none;
  -webkit-touch-callout: none;
  -webkit-tap-highlight-color: transparent;
}

main {
  position: fixed;
  inset: 0;
  overflow: hidden;
}

.xterm {
  padding: 6px 2px 2px 8px;
  transform-origin: left center;
}

.xterm .xterm-viewport {
  overflow: hidden;
  background: var(--background);
}

.xterm .xterm-helper-textarea {
  /* iOS zooms the page when a field with a smaller font gains focus. */
  font-size: 16px;
  /* In a field without area, Chromium moves the caret to the start after each edit. */
  min-width: 2px;
  min-height: 2px;
  white-space: pre;
}

/* The DOM renderer replaces rows, and a touch on a removed element never ends. */
.xterm-rows,
.xterm-decoration {
  pointer-events: none;
}

.composition:not(:empty) {
  position: absolute;
  z-index: 10;
  background: var(--background);
  color: var(--foreground);
  font-size: 16px;
  text-decoration: underline;
  white-space: nowrap;
}

.link-underlines {
  position: absolute;
  inset: 0;
  z-index: 4;
  overflow: hidden;
  pointer-events: none;
}

.link-underlines > div {
  position: absolute;
  margin-top: -2px;
  border-top: 1px solid var(--accent);
}

.prediction {
  position: absolute;
  inset: 0;
  z-index: 5;
  overflow: hidden;
  color: var(--foreground);
  white-space: pre;
  pointer-events: none;
}

.prediction > span {
  position: absolute;
  background: var(--background);
}

.prediction > .unconfirmed {
  text-decoration: underline;
}

.prediction > .cursor {
  background: var(--accent);
  color: var(--background);
}

/* A 44-point target. The two targets extend away from each other, so both fit a short word. */
.selection-handle {
  position: fixed;
  z-index: 20;
  width: 44px;
  height: 44px;
}

.selection-handle.start {
  transform: translate(-36px, -8px);
}

.selection-handle.end {
  transform: translate(-8px, -8px);
}

.selection-handle::after {
  content: '';
  position: absolute;
  top: 16px;
  width: 18px;
  height: 18px;
  background: var(--accent);
}

.selection-handle.start::after {
  right: 8px;
  border-radius: 9px 0 9px 9px;
}

.selection-handle.end::after {
  left: 8px;
  border-radius: 0 9px 9px;
}
