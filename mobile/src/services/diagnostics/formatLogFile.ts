import type { LogEntry } from './logEntry';

export const LOG_FILE_NAME = 'tensorside-log.txt';

function formatLogLine(entry: LogEntry): string {
  const { at, level, source, serverName, title, message, occurrenceCount } = entry;
  const server = serverName === undefined ? '' : ` ${JSON.stringify(serverName)}`;
  const count = occurrenceCount > 1 ? ` (${occurrenceCount} times)` : '';
  return `${new Date(at).toISOString()} ${level} ${source}${server}: ${title}${count}: ${message}`;
}

/** One line per entry, oldest first, with times in UTC. */
export function formatLogFile(entries: LogEntry[], appDescription: string): string {
  return [appDescription, ...entries.map(formatLogLine), ''].join('\n');
}
