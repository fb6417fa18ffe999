export type EditorLanguage = 'yaml' | 'json' | 'python' | 'shell';
export type EditorCommand = 'undo' | 'redo' | 'indent' | 'outdent' | 'findNext' | 'findPrevious';

export interface EditorOptions {
  colors: Record<
    | 'background'
    | 'text'
    | 'muted'
    | 'border'
    | 'primary'
    | 'success'
    | 'warning'
    | 'info'
    | 'vram',
    string
  >;
  isDark: boolean;
  fontSize: number;
  isReadOnly: boolean;
  searchText: string;
}

export type EditorHostMessage =
  /** Every line of `text` ends with LF. */
  | { type: 'open'; text: string; language: EditorLanguage | null; options: EditorOptions }
  | { type: 'configure'; options: EditorOptions }
  | { type: 'command'; command: EditorCommand };

export interface EditorStatus {
  canUndo: boolean;
  canRedo: boolean;
  matchCount: number;
  /** From 1. 0 while no match is selected. */
  matchNumber: number;
}

export type EditorPageMessage =
  | { type: 'ready' }
  /** Sent for every edit, so that the app always holds the unsaved text. */
  | { type: 'change'; text: string }
  | { type: 'status'; status: EditorStatus };
