import { createStore } from 'zustand/vanilla';

import type { FileEntry, FileSide, FileSystem } from '../../types/files';
import { isValidEntryName, joinPath, REMOTE_HOME_PATH } from './paths';
import { sortEntries, type SortOrder } from './sortEntries';

/** For a symlink, the status is its target's. */
export type PanelEntry = FileEntry & { isLink?: boolean };

interface FilePanelState {
  homePath: string;
  /** Null until the home directory is known. */
  path: string | null;
  entries: PanelEntry[];
  status: 'loading' | 'refreshing' | 'ready' | 'error';
  error: unknown;
  selectedNames: ReadonlySet<string>;
  /** Null while the filter field is hidden. */
  filter: string | null;
  /** Applies in a directory that has images. */
  isGridPreferred: boolean;
  /** The entries removed so far. Null unless a delete is taking a noticeable time. */
  deletedCount: number | null;
}

// Each one costs a request. Further links are resolved when they are opened.
const MAX_RESOLVED_LINK_COUNT = 500;
const PROGRESS_INTERVAL_MS = 250;

/** The directory, listing and selection of one panel. */
export class FilePanel {
  readonly store = createStore<FilePanelState>(() => ({
    homePath: '/',
    path: null,
    entries: [],
    status: 'loading',
    error: null,
    selectedNames: new Set(),
    filter: null,
    isGridPreferred: false,
    deletedCount: null,
  }));
  private requestCount = 0;
  private deletionCount = 0;
  private isHomePathKnown = false;

  constructor(
    readonly side: FileSide,
    readonly fileSystem: FileSystem,
    private readonly getSortOrder: () => SortOrder,
  ) {}

  /** The home directory until the first listing has arrived. */
  getDirectory(): string {
    return this.store.getState().path ?? (this.side === 'remote' ? REMOTE_HOME_PATH : '/');
  }

  /** Shows the progress of `operation`, which calls `onDeleted` for each entry. */
  async trackDeletion(operation: (onDeleted: () => void) => Promise<void>): Promise<void> {
    const publishCount = (increment: number) =>
      this.store.setState(({ deletedCount }) => ({
        deletedCount: (deletedCount ?? 0) + increment,
      }));
    let unpublishedCount = 0;
    const timer = setInterval(() => {
      publishCount(unpublishedCount);
      unpublishedCount = 0;
    }, PROGRESS_INTERVAL_MS);
    this.deletionCount += 1;
    try {
      await operation(() => (unpublishedCount += 1));
    } finally {
      clearInterval(timer);
      this.deletionCount -= 1;
      if (this.deletionCount === 0) this.store.setState({ deletedCount: null });
    }
  }

  openDirectory(path: string): Promise<void> {
    this.store.setState({
      path,
      entries: [],
      status: 'loading',
      selectedNames: new Set(),
      filter: null,
    });
    return this.reloadEntries();
  }

  /** For pull to refresh, which shows a spinner. */
  refreshEntries(): Promise<void> {
    this.store.setState({ status: 'refreshing' });
    return this.reloadEntries();
  }

  /** Keeps the old listing on screen meanwhile. Never rejects: the result is in `store`. */
  async reloadEntries(): Promise<void> {
    this.requestCount += 1;
    const requestId = this.requestCount;
    try {
      if (!this.isHomePathKnown) await this.findHomePath();
      const entries = await this.listSortedEntries(this.getDirectory());
      if (requestId !== this.requestCount) return;
      const { selectedNames } = this.store.getState();
      const remainingNames = entries
        .filter(({ name }) => selectedNames.has(name))
        .map(({ name }) => name);
      this.store.setState({
        entries,
        status: 'ready',
        error: null,
        selectedNames: new Set(remainingNames),
      });
    } catch (error) {
      if (requestId === this.requestCount) this.store.setState({ status: 'error', error });
    }
  }

  async applySortOrder(): Promise<void> {
    const { entries } = this.store.getState();
    const sortedEntries = await sortEntries(entries, this.getSortOrder());
    if (this.store.getState().entries === entries) this.store.setState({ entries: sortedEntries });
  }

  toggleSelection(name: string): void {
    const selectedNames = new Set(this.store.getState().selectedNames);
    if (!selectedNames.delete(name)) selectedNames.add(name);
    this.store.setState({ selectedNames });
  }

  setSelection(names: string[]): void {
    this.store.setState({ selectedNames: new Set(names) });
  }

  setFilter(filter: string | null): void {
    this.store.setState({ filter });
  }

  setGridPreferred(isGridPreferred: boolean): void {
    this.store.setState({ isGridPreferred });
  }

  getSelectedEntries(): PanelEntry[] {
    const { entries, selectedNames } = this.store.getState();
    return entries.filter(({ name }) => selectedNames.has(name));
  }

  /** The names in `directory`, if that is what the panel has listed. */
  getListedNames(directory: string): ReadonlySet<string> | undefined {
    const { path, status, entries } = this.store.getState();
    return path === directory && status === 'ready'
      ? new Set(entries.map(({ name }) => name))
      : undefined;
  }

  private async findHomePath(): Promise<void> {
    const homePath = await this.fileSystem.getRealPath('.');
    this.store.setState(({ path }) => ({ homePath, path: path ?? homePath }));
    this.isHomePathKnown = true;
  }

  async listSortedEntries(path: string): Promise<PanelEntry[]> {
    const entries: PanelEntry[] = (await this.fileSystem.listDirectory(path)).filter(({ name }) =>
      isValidEntryName(name),
    );
    const links = entries
      .filter(({ kind }) => kind === 'symlink')
      .slice(0, MAX_RESOLVED_LINK_COUNT);
    await Promise.all(
      links.map(async (link) => {
        const targetStatus = await this.fileSystem
          .getStatus(joinPath(path, link.name))
          .catch(() => null);
        Object.assign(link, targetStatus, { isLink: true });
      }),
    );
    return sortEntries(entries, this.getSortOrder());
  }
}

export function filterEntries(
  entries: PanelEntry[],
  filter: string | null,
  isHiddenShown: boolean,
): PanelEntry[] {
  const searchText = filter?.trim().toLowerCase() ?? '';
  return entries.filter(
    ({ name }) =>
      (isHiddenShown || name[0] !== '.') &&
      (searchText === '' || name.toLowerCase().includes(searchText)),
  );
}
