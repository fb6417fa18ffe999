import { createStore } from 'zustand/vanilla';

import type { FileEntry } from '../../types/files';
import { deleteByCommand, measureFreedBytes } from '../files/entryCommands';
import { isSameOrAncestor, isValidEntryName } from '../files/paths';
import type { RemoteStagingArea } from '../files/RemoteStagingArea';
import type { ServerSession } from '../sessions/ServerSession';
import { quoteShellArgument } from '../shell/quoteShellArgument';
import { parseDisks, type Disk } from '../telemetry/system/diskProbe';
import { DuOutput } from './DuOutput';
import { runDu } from './runDu';
import { listUsageEntries, type UsageEntry } from './usageEntries';

// Each update sorts the whole listing, so a long one is updated less often.
const PUBLISH_INTERVAL_MS = { minimum: 250, perEntry: 0.05 };
// The time from seeing a row to touching it.
export const REACTION_TIME_MS = 500;

interface DiskUsageState {
  path: string;
  /** The file system that holds `path`. */
  disk: Disk | null;
  entries: UsageEntry[];
  /** The values of `entries` that new sizes replaced within `REACTION_TIME_MS`. */
  replacedEntries: UsageEntry[][];
  status: 'measuring' | 'ready' | 'error';
  error: unknown;
  selectedNames: ReadonlySet<string>;
}

/** The directory that "What uses space" shows. At most one du runs at a time. */
export class DiskUsageBrowser {
  readonly store;
  private readonly finishedScans = new Map<string, UsageEntry[]>();
  private abortController = new AbortController();

  constructor(
    private readonly session: ServerSession,
    private readonly staging: RemoteStagingArea,
    path: string,
  ) {
    this.store = createStore<DiskUsageState>(() => ({
      path,
      disk: null,
      entries: [],
      replacedEntries: [],
      status: 'measuring',
      error: null,
      selectedNames: new Set(),
    }));
  }

  /** Never rejects: the result is in `store`. */
  async openDirectory(path: string): Promise<void> {
    this.stopScan();
    this.abortController = new AbortController();
    const { signal } = this.abortController;
    const publishState = (state: Partial<DiskUsageState>) => {
      if (!signal.aborted) this.store.setState(state);
    };
    const knownEntries = this.finishedScans.get(path);
    publishState({
      path,
      entries: knownEntries ?? [],
      status: knownEntries ? 'ready' : 'measuring',
      error: null,
      selectedNames: new Set(),
    });
    try {
      const [disk, listing] = await Promise.all([
        this.readDisk(path),
        knownEntries ? null : this.staging.fileSystem.listDirectory(path),
      ]);
      publishState({ disk });
      if (!listing || signal.aborted) return;
      await this.measureListing(path, listing, signal);
      if (!signal.aborted) this.finishedScans.set(path, this.store.getState().entries);
      publishState({ status: 'ready' });
    } catch (error) {
      publishState({ status: 'error', error });
    }
  }

  measureAgain(): Promise<void> {
    this.finishedScans.clear();
    return this.openDirectory(this.store.getState().path);
  }

  stopScan(): void {
    this.abortController.abort();
  }

  toggleSelection(name: string): void {
    const selectedNames = new Set(this.store.getState().selectedNames);
    if (!selectedNames.delete(name)) selectedNames.add(name);
    this.store.setState({ selectedNames });
  }

  clearSelection(): void {
    this.store.setState({ selectedNames: new Set() });
  }

  measureFreedBytes(directory: string, names: string[]): Promise<number | null> {
    return measureFreedBytes(this.staging.fileSystem, directory, names);
  }

  /** After a failure some entries may be gone, so the directory is measured again. */
  async deleteEntries(directory: string, names: string[]): Promise<void> {
    const knownEntries = this.finishedScans.get(directory);
    const deletedNames = new Set(names);
    let remainingEntries: UsageEntry[] | undefined;
    try {
      await this.staging.runFenced(directory, (fencedDirectory) =>
        deleteByCommand(this.staging.fileSystem, fencedDirectory, names),
      );
      remainingEntries = knownEntries?.filter(({ name }) => !deletedNames.has(name));
    } finally {
      for (const path of this.finishedScans.keys()) {
        if (isSameOrAncestor(path, directory) || isSameOrAncestor(directory, path))
          this.finishedScans.delete(path);
      }
      if (remainingEntries) this.finishedScans.set(directory, remainingEntries);
      if (!this.abortController.signal.aborted) void this.openDirectory(this.store.getState().path);
    }
  }

  private async readDisk(path: string): Promise<Disk | null> {
    const output = await this.staging.fileSystem.runScript(`df -kP ${quoteShellArgument(path)}`);
    return parseDisks(output)[0] ?? null;
  }

  private replaceEntries(entries: UsageEntry[]): void {
    const { entries: replaced, replacedEntries } = this.store.getState();
    this.store.setState({ entries, replacedEntries: [...replacedEntries, replaced] });
    setTimeout(() => {
      this.store.setState((state) => ({
        replacedEntries: state.replacedEntries.filter((other) => other !== replaced),
      }));
    }, REACTION_TIME_MS);
  }

  private async measureListing(
    path: string,
    listing: FileEntry[],
    signal: AbortSignal,
  ): Promise<void> {
    const validListing = listing.filter(({ name }) => isValidEntryName(name));
    const output = new DuOutput();
    let publishedCount = 0;
    const publishEntries = () => {
      publishedCount = output.records.length;
      if (!signal.aborted) this.replaceEntries(listUsageEntries(validListing, output));
    };
    publishEntries();
    const timer = setInterval(
      () => output.records.length > publishedCount && publishEntries(),
      PUBLISH_INTERVAL_MS.minimum + PUBLISH_INTERVAL_MS.perEntry * listing.length,
    );
    try {
      await runDu(this.session.getConnection(), path, output, signal);
    } finally {
      clearInterval(timer);
      publishEntries();
    }
  }
}
