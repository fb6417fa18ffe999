import type { ServerProfile } from '../../types/profile';

/** `host:port`, with an IPv6 address in brackets. */
export function formatHostAndPort({ host, port }: { host: string; port: number }): string {
  return host.includes(':') ? `[${host}]:${port}` : `${host}:${port}`;
}

/** `user@host`, with the port unless it is 22. */
export function formatLogin(profile: Pick<ServerProfile, 'username' | 'host' | 'port'>): string {
  return `${profile.username}@${profile.port === 22 ? profile.host : formatHostAndPort(profile)}`;
}
