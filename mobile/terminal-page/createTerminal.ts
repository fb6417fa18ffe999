import { Unicode11Addon } from '@xterm/addon-unicode11';
import { WebglAddon } from '@xterm/addon-webgl';
import { Terminal, type ITheme } from '@xterm/xterm';

import { TYPEFACE_NAMES } from '../src/services/terminal/typefaces';
import type { TerminalColors, TerminalOptions } from '../src/types/terminalPage';

const SCROLLBACK_LINE_COUNT = 10_000;
const SCROLLBAR_WIDTH = 6;
// Each edge of an element snaps to a device pixel.
const MAX_ROUNDING_PIXELS = 2;

// prettier-ignore
const ANSI_COLOR_NAMES = [
  'black', 'red', 'green', 'yellow', 'blue', 'magenta', 'cyan', 'white',
  'brightBlack', 'brightRed', 'brightGreen', 'brightYellow',
  'brightBlue', 'brightMagenta', 'brightCyan', 'brightWhite',
];

function createTheme({ background, foreground, accent, ansi }: TerminalColors): ITheme {
  return {
    ...Object.fromEntries(ANSI_COLOR_NAMES.map((name, index) => [name, ansi[index]])),
    background,
    foreground,
    cursor: accent,
    cursorAccent: background,
    selectionBackground: `${accent}55`,
    overviewRulerBorder: background,
  };
}

export async function applyOptions(terminal: Terminal, options: TerminalOptions): Promise<void> {
  const { colors, fontSize } = options;
  const fontName = `"${TYPEFACE_NAMES[options.typeface]}"`;
  // xterm.js measures its cells once per font, so a fallback font would give wrong sizes.
  await Promise.all([400, 700].map((weight) => document.fonts.load(`${weight} 1em ${fontName}`)));
  for (const name of ['background', 'foreground', 'accent', 'searchMatch'] as const)
    document.documentElement.style.setProperty(`--${name}`, colors[name]);
  terminal.options = {
    fontFamily: `${fontName}, Menlo, monospace`,
    fontSize,
    theme: createTheme(colors),
    macOptionIsMeta: options.optionAsMeta,
    screenReaderMode: options.isScreenReaderEnabled,
  };
}

/**
 * The WebGL addon sizes its canvas from `devicePixelContentBoxSize` and draws for
 * `devicePixelRatio`, so it shows nothing where they disagree. WebKit lacks the first.
 */
function onPixelRatioMismatch(element: HTMLElement, listener: () => void): void {
  const observer = new ResizeObserver(([entry]) => {
    const deviceWidth = entry?.devicePixelContentBoxSize?.[0]?.inlineSize;
    if (!deviceWidth) return;
    const expectedWidth = entry.contentRect.width * devicePixelRatio;
    if (Math.abs(deviceWidth - expectedWidth) <= MAX_ROUNDING_PIXELS) return;
    observer.disconnect();
    listener();
  });
  observer.observe(element);
}

/** Without the addon, xterm.js draws with its DOM renderer. */
function enableWebgl(terminal: Terminal, container: HTMLElement): void {
  try {
    const addon = new WebglAddon();
    addon.onContextLoss(() => addon.dispose());
    terminal.loadAddon(addon);
    onPixelRatioMismatch(container, () => addon.dispose());
  } catch {
    // The WebView has no WebGL 2.
  }
}

export async function createTerminal(
  container: HTMLElement,
  options: TerminalOptions,
): Promise<Terminal> {
  const terminal = new Terminal({
    allowProposedApi: true,
    scrollback: SCROLLBACK_LINE_COUNT,
    // A blinking cursor would redraw an idle screen.
    cursorBlink: false,
    minimumContrastRatio: 4.5,
    overviewRuler: { width: SCROLLBAR_WIDTH },
  });
  terminal.loadAddon(new Unicode11Addon());
  terminal.unicode.activeVersion = '11';
  await applyOptions(terminal, options);
  terminal.open(container);
  enableWebgl(terminal, container);
  // xterm.js draws no cursor before its first focus or buffer switch. A page on an external display
  // is never focused, so this selects the normal buffer, which is already active.
  terminal.write('\x1b[?47l');
  return terminal;
}
