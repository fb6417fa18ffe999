export const DU_START_MARKER = '--tensorside-du--';

export interface DuRecord {
  name: string;
  byteCount: number;
  /** Something inside could not be read, so `byteCount` is a lower bound. */
  isPartial: boolean;
}

/** Reads `du -ak -d 1 . 2>&1`. An error precedes the record of the entry that contains it. */
export class DuOutput {
  readonly records: DuRecord[] = [];
  /** The directory's own record, which comes last. Null until then. */
  total: DuRecord | null = null;
  private readonly decoder = new TextDecoder();
  private incompleteLine = '';
  private hasStarted = false;
  private hasPendingError = false;

  addData(data: Uint8Array): void {
    const lines = (this.incompleteLine + this.decoder.decode(data, { stream: true })).split('\n');
    this.incompleteLine = lines.pop() ?? '';
    for (const line of lines) {
      if (this.hasStarted) this.addLine(line);
      else this.hasStarted = line.endsWith(DU_START_MARKER);
    }
  }

  private addLine(line: string): void {
    const [, kibibytes, name] = /^(\d+)\t\.(?:\/([^]*))?$/.exec(line) ?? [];
    const lastRecord = this.records.at(-1);
    if (kibibytes !== undefined) {
      const byteCount = Number(kibibytes) * 1024;
      const record = { name: name ?? '.', byteCount, isPartial: this.hasPendingError };
      if (name === undefined) this.total = record;
      else this.records.push(record);
      this.hasPendingError = false;
    } else if (line.startsWith('du: ')) {
      // A running job removes files all the time.
      this.hasPendingError ||= !line.endsWith('No such file or directory');
    } else if (lastRecord) {
      lastRecord.name += `\n${line}`;
    }
  }
}
