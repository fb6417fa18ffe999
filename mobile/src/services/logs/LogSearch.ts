import { createStore } from 'zustand/vanilla';

import { ERROR_QUERY, type LogMatches, type LogQuery, type LogReader } from './logTypes';
import type { LogWindow } from './LogWindow';

export interface LogSearchState {
  query: LogQuery | null;
  status: 'idle' | 'searching' | 'done' | 'failed';
  totalCount: number;
  /** `number` counts from 1 at the start of the log. */
  match: { number: number; offset: number } | null;
  error: unknown;
}

const IDLE_STATE: LogSearchState = {
  query: null,
  status: 'idle',
  totalCount: 0,
  match: null,
  error: null,
};

/** Steps through the matches of a whole log, from the last one. Its methods never reject. */
export class LogSearch {
  readonly store = createStore<LogSearchState>(() => IDLE_STATE);
  /** From the last match backwards, as far as they have been read. */
  private offsets: number[] = [];

  constructor(
    private readonly reader: LogReader,
    private readonly logWindow: LogWindow,
  ) {}

  /** Ignores case. */
  findText(text: string): Promise<void> {
    // grep would take each line as a pattern, and an empty one matches everything.
    const [term = ''] = text.split(/[\r\n]/).filter(Boolean);
    return term === ''
      ? Promise.resolve()
      : this.startSearch({ terms: [term], isCaseSensitive: false });
  }

  findLastError(): Promise<void> {
    return this.startSearch({ ...ERROR_QUERY });
  }

  /** `step` is -1 for the previous match and 1 for the next. */
  async moveToMatch(step: -1 | 1): Promise<void> {
    const { query, status, match, totalCount } = this.store.getState();
    const number = (match?.number ?? 0) + step;
    if (!query || status === 'searching' || number < 1 || number > totalCount) return;
    if (totalCount - number >= this.offsets.length && !(await this.readMatches(query))) return;
    await this.showMatch(number);
  }

  clearSearch(): void {
    this.store.setState(IDLE_STATE);
  }

  private async startSearch(query: LogQuery): Promise<void> {
    this.offsets = [];
    this.store.setState({ ...IDLE_STATE, query });
    const matches = await this.readMatches(query);
    if (!matches) return;
    this.store.setState({ totalCount: matches.totalCount });
    await this.showMatch(matches.totalCount);
  }

  /** Reads the matches before those in `offsets`. Null after a failure, or once `query` is replaced. */
  private async readMatches(query: LogQuery): Promise<LogMatches | null> {
    const isCurrent = () => this.store.getState().query === query;
    this.store.setState({ status: 'searching', error: null });
    try {
      const matches = await this.reader.findMatches(query, this.offsets.at(-1));
      if (!isCurrent()) return null;
      this.offsets.push(...[...matches.offsets].reverse());
      this.store.setState({ status: 'done' });
      return matches;
    } catch (error) {
      if (isCurrent()) this.store.setState({ status: 'failed', error });
      return null;
    }
  }

  private async showMatch(number: number): Promise<void> {
    const offset = this.offsets[this.store.getState().totalCount - number];
    if (offset === undefined) return;
    this.store.setState({ match: { number, offset } });
    await this.logWindow.showOffset(offset);
  }
}
