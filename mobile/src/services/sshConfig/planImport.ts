import { v4 as createUuid } from 'uuid';

import {
  DEFAULT_PROFILE_FIELDS,
  type ProfileFields,
  type ServerProfile,
} from '../../types/profile';
import type { SshKey } from '../../types/sshKey';
import { getRouteKey, getRouteKeys } from '../profiles/getRouteKey';
import type { ConfigHost } from './HostResolver';

/** What the user has turned on for one host. */
export interface HostOffers {
  runsRemoteCommand?: boolean;
  agentKeyIds?: string[];
}

export interface ImportOptions {
  /** By alias. */
  offers?: Map<string, HostOffers>;
  /** For hosts without a User line. */
  defaultUsername: string;
  /** The key that stands for each IdentityFile path, where there is one. */
  findKey(identityFile: string): SshKey | undefined;
}

/** `host` and its jump hosts, nearest to the device first. */
export function getHops(host: ConfigHost): ConfigHost[] {
  return host.jumpHost ? [...getHops(host.jumpHost), host] : [host];
}

export function needsKey({ identityFiles, certificateFiles }: ConfigHost): boolean {
  return identityFiles.length + certificateFiles.length > 0;
}

export function getOfferedFields(
  { remoteCommand }: ConfigHost,
  { runsRemoteCommand }: HostOffers = {},
): Partial<ProfileFields> {
  return runsRemoteCommand && remoteCommand
    ? { startupMode: 'command', startupCommand: remoteCommand }
    : {};
}

export function getHostRouteKey(host: ConfigHost, defaultUsername: string): string {
  return getRouteKey(
    getHops(host).map((hop) => ({ ...hop, username: hop.username || defaultUsername })),
  );
}

export function getProfileIdsByRoute(profiles: ServerProfile[]): Map<string, string> {
  return new Map([...getRouteKeys(profiles)].map(([id, routeKey]) => [routeKey, id]));
}

/** The profiles that `hosts` and their jump hosts need, except those that `profiles` already has. */
export function planImport(
  hosts: ConfigHost[],
  profiles: ServerProfile[],
  { defaultUsername, findKey, offers }: ImportOptions,
): ServerProfile[] {
  const profileIdsByRoute = getProfileIdsByRoute(profiles);
  const newProfiles: ServerProfile[] = [];
  const now = Date.now();

  function addProfile(hop: ConfigHost): string {
    const routeKey = getHostRouteKey(hop, defaultUsername);
    const existingId = profileIdsByRoute.get(routeKey);
    if (existingId) return existingId;
    const hopOffers = offers?.get(hop.alias);
    const keyIds = hopOffers?.agentKeyIds ?? [];
    const profile: ServerProfile = {
      ...DEFAULT_PROFILE_FIELDS,
      ...getOfferedFields(hop, hopOffers),
      ...(keyIds.length > 0 && { agentGrant: { keyIds, routeKey } }),
      id: createUuid(),
      name: hop.alias,
      host: hop.host,
      port: hop.port,
      username: hop.username || defaultUsername,
      authType: needsKey(hop) ? 'key' : 'password',
      keyId: hop.identityFiles.map(findKey).find(Boolean)?.id ?? null,
      jumpHostId: hop.jumpHost && addProfile(hop.jumpHost),
      createdAt: now,
      updatedAt: now,
    };
    profileIdsByRoute.set(routeKey, profile.id);
    newProfiles.push(profile);
    return profile.id;
  }

  for (const host of hosts) if (host.failure === null) addProfile(host);
  return newProfiles;
}
