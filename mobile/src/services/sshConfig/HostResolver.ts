import type { ForwardFields } from '../../types/portForward';
import { hostInputSchema, portInputSchema } from '../profiles/profileForm';
import { capitalizeLocation } from './listSkippedLines';
import { evaluateMatch } from './matchCriteria';
import { isAlias, matchPatternList } from './matchPattern';
import { isForwardLine, parseForwardLine } from './parseForwardLine';
import { isProxyLine, parseProxyLine, type HostReference } from './parseProxyLine';
import type { ConfigBlock } from './readConfigBlocks';
import type { ConfigLine } from './readConfigLine';

export interface ConfigHost {
  alias: string;
  host: string;
  port: number;
  /** Empty when the file sets none; ssh then uses the name of the local account. */
  username: string;
  identityFiles: string[];
  certificateFiles: string[];
  forwards: ForwardFields[];
  remoteCommand: string | null;
  forwardsAgent: boolean;
  /** The hop before this host, which has its own `jumpHost`. */
  jumpHost: ConfigHost | null;
  /** Why the host cannot be imported, in the user's words. */
  failure: string | null;
  /** Why the host's route may differ from the one that ssh takes, in the user's words. */
  warning: string | null;
}

interface HostSettings {
  /** The first line of each setting. ProxyJump and ProxyCommand compete for `proxy`. */
  lines: Partial<Record<'hostname' | 'port' | 'user' | 'proxy', ConfigLine>>;
  remoteCommand?: string;
  forwardsAgent?: boolean;
  identityFiles: string[];
  certificateFiles: string[];
  forwards: ForwardFields[];
  warning: string | null;
}

type IndexedBlock = ConfigBlock & { index: number };

/** No real route is this long, so reaching it means that the jump hosts form a loop. */
const MAX_HOP_COUNT = 32;

function expandTokens(text: string, values: Record<string, string>): string {
  return text.replace(/%(.)/g, (token, name: string) =>
    name === '%' ? '%' : (values[name] ?? token),
  );
}

function getHostName({ lines }: HostSettings, alias: string): string {
  const hostName = lines.hostname?.words[0];
  return hostName === undefined ? alias : expandTokens(hostName, { h: alias });
}

function applyLine(settings: HostSettings, line: ConfigLine, headers: ConfigLine[]): void {
  const { keyword, words, location } = line;
  if (keyword === 'hostname' || keyword === 'port' || keyword === 'user') {
    settings.lines[keyword] ??= line;
  } else if (isProxyLine(line)) {
    settings.lines.proxy ??= line;
  } else if (keyword === 'identityfile' && words[0] && words[0].toLowerCase() !== 'none') {
    settings.identityFiles.push(words[0]);
  } else if (keyword === 'certificatefile' && words[0] && words[0].toLowerCase() !== 'none') {
    settings.certificateFiles.push(words[0]);
  } else if (keyword === 'forwardagent') {
    // Any other value than yes and no is the path of the agent to forward.
    settings.forwardsAgent ??= !/^(no|false)$/i.test(words[0] ?? 'no');
  } else if (keyword === 'remotecommand') {
    settings.remoteCommand ??= line.value;
  } else if (isForwardLine(line)) {
    const forward = parseForwardLine(line)?.forward;
    if (forward) settings.forwards.push(forward);
  } else if (
    keyword === 'include' &&
    headers.some((header) => !['*', 'all'].includes(header.words.join()))
  ) {
    // An Include for every host is reported once, for the whole file.
    if (!settings.lines.proxy)
      settings.warning ??= `The Include on ${location} may give it a jump host.`;
  }
}

function findValidationError({ lines }: HostSettings, host: string, port: string): string | null {
  const invalidLine = Object.values(lines).find(
    (line) =>
      line.hasUnclosedQuote ||
      line.words.length === 0 ||
      (line.words.length > 1 && !isProxyLine(line)),
  );
  if (invalidLine)
    return `${capitalizeLocation(invalidLine.location)} needs exactly one value, with matching quotes.`;
  if (!hostInputSchema.safeParse(host).success)
    return `“${host}” is not a host name or IP address.`;
  if (!portInputSchema.safeParse(port).success) return `“${port}” is not a port from 1 to 65535.`;
  return null;
}

/** Resolves an alias as `ssh -G` does: for each setting, the first value that applies wins. */
export class HostResolver {
  /** Indexing the blocks that list only aliases keeps a file of many hosts linear in cost. */
  private readonly blocksByAlias = new Map<string, IndexedBlock[]>();
  private readonly patternBlocks: IndexedBlock[] = [];
  private readonly settingsCache = new Map<string, HostSettings>();

  constructor(blocks: ConfigBlock[]) {
    for (const [index, { headers, lines }] of blocks.entries()) {
      const block = { headers, lines, index };
      const header = headers.at(-1);
      if (header?.keyword !== 'host' || !header.words.every(isAlias)) {
        this.patternBlocks.push(block);
        continue;
      }
      for (const alias of header.words) {
        const aliasBlocks = this.blocksByAlias.get(alias) ?? [];
        aliasBlocks.push(block);
        this.blocksByAlias.set(alias, aliasBlocks);
      }
    }
  }

  /** `route` replaces the host's own proxy, as it does for each later hop of a ProxyJump list. */
  resolveHost(reference: HostReference, route: HostReference[] = [], hopCount = 0): ConfigHost {
    const { alias } = reference;
    const settings = this.getSettings(reference);
    const { proxy, port: portLine, user: userLine } = settings.lines;
    const host = getHostName(settings, alias).toLowerCase();
    const port = reference.port ?? portLine?.words[0] ?? '22';
    const username = reference.username ?? userLine?.words[0] ?? '';
    const identityFiles = [reference.identityFile ?? [], settings.identityFiles].flat();
    const tokens = { h: host, n: alias, p: port, r: username };
    const { remoteCommand = 'none' } = settings;
    const resolved: ConfigHost = {
      alias,
      host,
      port: Number(port),
      username,
      identityFiles: [...new Set(identityFiles)],
      certificateFiles: [...new Set(settings.certificateFiles)],
      forwardsAgent: settings.forwardsAgent ?? false,
      forwards: [
        ...new Map(settings.forwards.map((forward) => [JSON.stringify(forward), forward])).values(),
      ],
      remoteCommand: remoteCommand === 'none' ? null : expandTokens(remoteCommand, tokens),
      jumpHost: null,
      failure: findValidationError(settings, host, port),
      warning: route.length > 0 ? null : settings.warning,
    };
    if (resolved.failure) return resolved;
    if (hopCount > MAX_HOP_COUNT) return { ...resolved, failure: 'Its jump hosts form a loop.' };

    const hops = route.length > 0 || !proxy ? route : parseProxyLine(proxy);
    if (!hops) {
      return {
        ...resolved,
        failure: `It needs the proxy in ${proxy?.location}, which a phone cannot run.`,
      };
    }
    const lastHop = hops.at(-1);
    if (!lastHop) return resolved;
    const hopReference = {
      ...lastHop,
      alias: expandTokens(lastHop.alias, tokens),
      username: (lastHop.username && expandTokens(lastHop.username, tokens)) || undefined,
    };
    const jumpHost = this.resolveHost(hopReference, hops.slice(0, -1), hopCount + 1);
    return {
      ...resolved,
      jumpHost,
      failure: jumpHost.failure,
      warning: resolved.warning ?? jumpHost.warning,
    };
  }

  private getSettings(reference: HostReference): HostSettings {
    const cacheKey = JSON.stringify([reference.alias, reference.username]);
    if (reference.commandLines) return this.collectSettings(reference);
    const settings = this.settingsCache.get(cacheKey) ?? this.collectSettings(reference);
    this.settingsCache.set(cacheKey, settings);
    return settings;
  }

  private collectSettings({ alias, username, commandLines = [] }: HostReference): HostSettings {
    const settings: HostSettings = {
      lines: {},
      identityFiles: [],
      certificateFiles: [],
      forwards: [],
      warning: null,
    };
    const blocks = [...this.patternBlocks, ...(this.blocksByAlias.get(alias) ?? [])].sort(
      (first, second) => first.index - second.index,
    );
    const testHeader = ({ keyword, words }: ConfigLine) =>
      keyword === 'host'
        ? matchPatternList(alias, words)
        : evaluateMatch(words, {
            host: getHostName(settings, alias),
            originalhost: alias,
            user: username ?? settings.lines.user?.words[0],
          });

    // A Match line is tested once, before the lines under it, even if an Include divides them.
    const results = new Map<ConfigLine, boolean | undefined>();
    for (const line of commandLines) applyLine(settings, line, []);
    for (const { headers, lines } of blocks) {
      for (const header of headers)
        if (!results.has(header)) results.set(header, testHeader(header));
      if (headers.some((header) => results.get(header) === false)) continue;
      const uncertainHeader = headers.find((header) => results.get(header) === undefined);
      if (!uncertainHeader) {
        for (const line of lines) applyLine(settings, line, headers);
      } else if (!settings.lines.proxy && lines.some(isProxyLine)) {
        settings.warning ??= `The Match on ${uncertainHeader.location} may give it a jump host.`;
      }
    }
    return settings;
  }
}
