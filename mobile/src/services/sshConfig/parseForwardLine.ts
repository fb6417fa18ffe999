import type { ForwardFields, ForwardKind } from '../../types/portForward';
import { portInputSchema } from '../profiles/profileForm';
import type { ConfigLine } from './readConfigLine';

const FORWARD_KINDS: Partial<Record<string, ForwardKind>> = {
  localforward: 'local',
  remoteforward: 'remote',
  dynamicforward: 'socks',
};
const HOST = String.raw`\[[^\]]*\]|[^:/[\]]*`;
/** `[bindAddress:]port[:host:hostPort]`. A Unix socket's path does not match. */
const FORWARD = new RegExp(String.raw`^(?:(${HOST}):)??(\d+)(?::(${HOST}):(\d+))?$`);

export function isForwardLine({ keyword }: ConfigLine): boolean {
  return FORWARD_KINDS[keyword] !== undefined;
}

const removeBrackets = (host: string) => host.replace(/^\[(.*)\]$/, '$1');

/** Null for a forward that the app cannot make. `isPublic` is set for an address beyond loopback. */
export function parseForwardLine({
  keyword,
  words,
}: ConfigLine): { forward: ForwardFields; isPublic: boolean } | null {
  const kind = FORWARD_KINDS[keyword];
  const [, bindAddress = 'localhost', bindText, host, targetText] =
    FORWARD.exec(words.join(':')) ?? [];
  const bindPort = portInputSchema.safeParse(bindText).data;
  if (!kind || !bindPort) return null;
  const isPublic = !['localhost', '127.0.0.1', '::1'].includes(removeBrackets(bindAddress));
  if (kind === 'socks')
    return host === undefined ? { forward: { kind, bindPort }, isPublic } : null;
  const targetPort = portInputSchema.safeParse(targetText).data;
  if (!host || !targetPort) return null;
  return { forward: { kind, bindPort, targetHost: removeBrackets(host), targetPort }, isPublic };
}
