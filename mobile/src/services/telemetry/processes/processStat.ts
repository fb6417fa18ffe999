export interface ProcessStat {
  pid: number;
  state: string;
  parentPid: number;
  cpuTicks: number;
  /** Clock ticks since boot. With the PID, it identifies a process. */
  startTime: string;
  residentPages: number;
  name: string;
}

/** USER_HZ, which is 100 on every architecture that Linux supports but Alpha. */
export const TICKS_PER_SECOND = 100;

// A name can contain spaces, ")" and newlines. So the PID comes from grep's file name prefix and
// the fields from after the last ")". A name is too short to hold 22 fields of its own.
const STAT_FILTER = String.raw`awk '{
  tail = $0; sub(/.*\) /, "", tail)
  if (split(tail, field, " ") < 22) next
  name = substr($0, 1, length($0) - length(tail) - 2); sub(/^[^:]*:([0-9]+ \()?/, "", name)
  print substr($0, 1, index($0, "/") - 1), field[1], field[2], field[12], field[13], field[20], field[22], name
}'`;

/** Prints one short line per process. `paths` are relative to /proc, the working directory. */
export function buildStatCommand(paths: string): string {
  return `grep -saH '' ${paths} | ${STAT_FILTER}`;
}

export function parseStatLine(line: string): ProcessStat[] {
  const fields = line.split(' ');
  const pid = Number(fields[0]);
  if (fields.length < 8 || !Number.isInteger(pid)) return [];
  return [
    {
      pid,
      state: fields[1] ?? '',
      parentPid: Number(fields[2]),
      cpuTicks: Number(fields[3]) + Number(fields[4]),
      startTime: fields[5] ?? '',
      residentPages: Number(fields[6]),
      name: fields.slice(7).join(' '),
    },
  ];
}
