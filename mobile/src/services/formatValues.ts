const BYTE_UNITS = ['B', 'KiB', 'MiB', 'GiB', 'TiB', 'PiB'];

/** Sizes and rates, in the binary units of `df -h`, `du -h` and `free -h`. */
export function formatBytes(byteCount: number, round = Math.round): string {
  let value = byteCount;
  let unitIndex = 0;
  while (value >= 999.5 && unitIndex < BYTE_UNITS.length - 1) {
    value /= 1024;
    unitIndex += 1;
  }
  const digitCount = unitIndex > 0 && value < 9.95 ? 1 : 0;
  const scale = 10 ** digitCount;
  return `${(round(value * scale) / scale).toFixed(digitCount)} ${BYTE_UNITS[unitIndex]}`;
}

/** "45 s", "12 min", "6 h 12 min" or "3 d 4 h". */
export function formatDuration(totalSeconds: number): string {
  const seconds = Math.max(0, Math.round(totalSeconds));
  const minutes = Math.floor(seconds / 60);
  const hours = Math.floor(minutes / 60);
  if (seconds < 60) return `${seconds} s`;
  if (minutes < 60) return `${minutes} min`;
  if (hours < 24) return minutes % 60 === 0 ? `${hours} h` : `${hours} h ${minutes % 60} min`;
  const days = Math.floor(hours / 24);
  return hours % 24 === 0 ? `${days} d` : `${days} d ${hours % 24} h`;
}

/** "just now", "40 s ago" or "2 h ago", in the largest unit only. */
export function formatAge(timestamp: number, now: number): string {
  const seconds = (now - timestamp) / 1000;
  return seconds < 5 ? 'just now' : `${formatDuration(seconds).split(' ', 2).join(' ')} ago`;
}

/** "1 server" or "3 servers". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}
