/** The state that a program sets once and then relies on. Instances are immutable. */
export interface TerminalModes {
  /** DEC private modes that are on. */
  enabledModes: readonly number[];
  /** The parameters of the last DECSTBM; empty for the whole screen. */
  scrollRegion: string;
}

const ALTERNATE_SCREEN = 1049;
const BRACKETED_PASTE = 2004;
const APPLICATION_CURSOR_KEYS = 1;
const [AUTO_WRAP, CURSOR_VISIBLE] = [7, 25];
// Also application cursor keys, mouse tracking and encodings, focus reports and bracketed paste.
const TRACKED_MODES = [
  ALTERNATE_SCREEN,
  AUTO_WRAP,
  CURSOR_VISIBLE,
  APPLICATION_CURSOR_KEYS,
  9,
  1000,
  1002,
  1003,
  1004,
  1006,
  1016,
  BRACKETED_PASTE,
];

export const DEFAULT_MODES: TerminalModes = {
  enabledModes: [AUTO_WRAP, CURSOR_VISIBLE],
  scrollRegion: '',
};

// DECSET or DECRST, DECSTBM, XTVERSION, or RIS.
const TRACKED_SEQUENCE = /\x1b(?:\[\?([\d;]+)([hl])|\[([\d;]*)r|\[(>0?q)|c)/g;
const INCOMPLETE_ESCAPE = /^\x1b(?:\[[0-?]*[ -/]*|[\]P_^X][^\x07]*|[ -/]*)$/;
const INCOMPLETE_UTF8 = /(?:[\xc2-\xf4]|[\xe0-\xf4][\x80-\xbf]|[\xf0-\xf4][\x80-\xbf]{2})$/;
// Enough for any tracked sequence. Of a longer string sequence, only the introducer matters.
const MAX_PENDING_LENGTH = 64;

export function isAlternateScreen({ enabledModes }: TerminalModes): boolean {
  return enabledModes.includes(ALTERNATE_SCREEN);
}

export function hasBracketedPaste({ enabledModes }: TerminalModes): boolean {
  return enabledModes.includes(BRACKETED_PASTE);
}

export function hasApplicationCursorKeys({ enabledModes }: TerminalModes): boolean {
  return enabledModes.includes(APPLICATION_CURSOR_KEYS);
}

/** Makes a terminal that was just reset encode keys as under `modes`, and hides its cursor. */
export function formatInputModes({ enabledModes }: TerminalModes): string {
  const inputModes = enabledModes.filter(
    (mode) => mode === APPLICATION_CURSOR_KEYS || mode === BRACKETED_PASTE,
  );
  return formatModeChanges(DEFAULT_MODES, {
    enabledModes: [AUTO_WRAP, ...inputModes],
    scrollRegion: '',
  });
}

/** The escape sequences that take a terminal from `current` to `target`. */
export function formatModeChanges(current: TerminalModes, target: TerminalModes): string {
  const formatModes = (included: TerminalModes, excluded: TerminalModes, finalByte: string) =>
    TRACKED_MODES.filter(
      (mode) => included.enabledModes.includes(mode) && !excluded.enabledModes.includes(mode),
    )
      .map((mode) => `\x1b[?${mode}${finalByte}`)
      .join('');
  // DECSTBM moves the cursor, so it is saved and restored.
  const region =
    current.scrollRegion === target.scrollRegion ? '' : `\x1b7\x1b[${target.scrollRegion}r\x1b8`;
  return formatModes(current, target, 'l') + formatModes(target, current, 'h') + region;
}

/** What to append to a serialized screen, which has selected its buffer but omits some modes. */
export function formatSnapshotModes(modes: TerminalModes): string {
  const enabledModes = [
    ...DEFAULT_MODES.enabledModes,
    ...(isAlternateScreen(modes) ? [ALTERNATE_SCREEN] : []),
  ];
  return formatModeChanges({ ...DEFAULT_MODES, enabledModes }, modes);
}

/** Follows the modes of an output stream with native string searches, without emulating it. */
export class ModeTracker {
  modes = DEFAULT_MODES;
  private pendingEscape = '';
  private lastBytes = '';

  constructor(private readonly onVersionQuery: () => void) {}

  /** False while the stream ends inside an escape sequence or a UTF-8 character. */
  get isAtBoundary(): boolean {
    return this.pendingEscape === '' && !INCOMPLETE_UTF8.test(this.lastBytes);
  }

  /** `binaryText` has one byte per character. */
  scanOutput(binaryText: string): void {
    this.lastBytes = (this.lastBytes + binaryText.slice(-3)).slice(-3);
    const text = this.pendingEscape + binaryText;
    const lastEscapeIndex = text.lastIndexOf('\x1b');
    if (lastEscapeIndex < 0) return;
    const tail = text.slice(lastEscapeIndex);
    this.pendingEscape = INCOMPLETE_ESCAPE.test(tail) ? tail.slice(0, MAX_PENDING_LENGTH) : '';

    for (const [, modeList, action, scrollRegion, versionQuery] of text.matchAll(
      TRACKED_SEQUENCE,
    )) {
      if (modeList)
        for (const mode of modeList.split(';')) this.setMode(Number(mode), action === 'h');
      else if (scrollRegion !== undefined) this.modes = { ...this.modes, scrollRegion };
      else if (versionQuery) this.onVersionQuery();
      else this.modes = DEFAULT_MODES;
    }
  }

  /** A terminal resets its scroll region when it is resized. */
  resetScrollRegion(): void {
    this.modes = { ...this.modes, scrollRegion: '' };
  }

  private setMode(mode: number, isEnabled: boolean): void {
    if (!TRACKED_MODES.includes(mode)) return;
    const otherModes = this.modes.enabledModes.filter((candidate) => candidate !== mode);
    this.modes = {
      enabledModes: isEnabled ? [...otherModes, mode] : otherModes,
      scrollRegion: mode === ALTERNATE_SCREEN ? '' : this.modes.scrollRegion,
    };
  }
}
