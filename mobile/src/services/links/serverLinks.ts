import type { ServerProfile } from '../../types/profile';

const LINK_PATTERN = /^tensorside:\/\/(connect|status)\/?\?(?:[^#]*&)?server=([^&#]+)/i;
const MAX_LINK_LENGTH = 2000;

export interface ServerLink {
  action: 'connect' | 'status';
  /** A profile's id, or its name as typed or spoken. */
  server: string;
}

export function formatServerLink({ action, server }: ServerLink): string {
  return `tensorside://${action}?server=${encodeURIComponent(server)}`;
}

/** Null for any other URL. Every parameter but `server` is ignored. */
export function parseServerLink(url: string): ServerLink | null {
  const [, action, encodedServer] = (url.length <= MAX_LINK_LENGTH && LINK_PATTERN.exec(url)) || [];
  if (!action || !encodedServer) return null;
  try {
    return {
      action: action.toLowerCase() === 'status' ? 'status' : 'connect',
      server: decodeURIComponent(encodedServer.replaceAll('+', ' ')),
    };
  } catch {
    return null;
  }
}

/** Speech recognition gives "train 01" for "train-01". */
function normalizeName(name: string): string {
  return name.toLowerCase().replace(/[\s._-]/g, '');
}

/** Undefined when no profile matches, or when several do. */
export function findLinkedProfile(
  { server }: ServerLink,
  profiles: ServerProfile[],
): ServerProfile | undefined {
  const candidateLists = [
    profiles.filter(({ id }) => id === server),
    profiles.filter(({ name }) => name === server),
    profiles.filter(({ name }) => normalizeName(name) === normalizeName(server)),
  ];
  return candidateLists.find((candidates) => candidates.length === 1)?.[0];
}
