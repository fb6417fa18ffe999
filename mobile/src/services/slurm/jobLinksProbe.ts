import type { PageRequest } from '../../types/webBrowser';
import { isServerHost, parseWebLink } from '../discovery/links';
import type { JobRecord } from '../jobs/jobRecord';
import { quoteShellArgument } from '../shell/quoteShellArgument';
import type { Probe } from '../telemetry/engine/probe';

// A server prints its address when it starts, which is near one of the ends of the log.
const SEARCHED_BYTE_COUNT = 262_144;
const MAX_LINK_COUNT = 4;

/** `path` can contain a token: never store or display it. */
export type JobLink = Required<PageRequest> & { host: string };

/** The last link to each port of `node`, which a log can also call "localhost". */
export function parseJobLinks(output: string, node: string): JobLink[] {
  const linksByPort = new Map<number, JobLink>();
  for (const line of output.split('\n')) {
    const link = parseWebLink(line.replace(/[.,;)]+$/, ''));
    if (!link) continue;
    const isNodeAddress = /^[\d.]+$/.test(link.host) && !isServerHost(link.host, []);
    if (!isNodeAddress && !isServerHost(link.host, [node])) continue;
    linksByPort.set(link.port, { ...link, host: isNodeAddress ? link.host : node });
  }
  return [...linksByPort.values()].slice(-MAX_LINK_COUNT);
}

export function createJobLinksProbe({ sources, slurm }: JobRecord): Probe<JobLink[]> {
  const paths = sources.flatMap((source) =>
    source.kind === 'file' ? quoteShellArgument(source.path) : [],
  );
  return {
    name: 'slurmJobLinks',
    commands: [
      `for file in ${paths.join(' ')}; do
  [ -f "$file" ] && for reader in head tail; do $reader -c ${SEARCHED_BYTE_COUNT} "$file"; echo; done
done 2>/dev/null | grep -aoE 'https?://[^/[:space:]]+:[0-9]+[^[:space:][:cntrl:]"<>]*' | awk '{ split($0, parts, "/") } !seen[parts[3]]++ || /token=/' | tail -n 50`,
    ],
    parse: ({ output }) => parseJobLinks(output, slurm?.batchHost ?? ''),
  };
}
