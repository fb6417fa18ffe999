import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { z } from 'zod';

import { portSchema, type ServerProfile } from '../../types/profile';
import { getRouteKeys } from '../profiles/getRouteKey';
import type { RecordDefinition } from '../storage/PersistedValue';

// 128 bits, which keeps the record of all 12,768 ports under 1 MB.
const OWNER_LENGTH = 32;

/** `owner` is null for a released port. */
const assignmentsSchema = z.array(z.object({ port: portSchema, owner: z.string().nullable() }));
export type PortAssignments = z.infer<typeof assignmentsSchema>;

/** A digest, because an assignment outlives its profile and must not keep its address. */
export function getPortOwner(profileId: string, routeKey: string, targetKey: string): string {
  const digest = sha256(utf8ToBytes(JSON.stringify([profileId, routeKey, targetKey])));
  return bytesToHex(digest).slice(0, OWNER_LENGTH);
}

/** A version-1 owner was the profile's id, jump host id, username, host and port, then the target. */
function digestOwners(value: unknown, profiles: ServerProfile[]): PortAssignments {
  const routeKeys = getRouteKeys(profiles);
  return assignmentsSchema.parse(value).map(({ port, owner }) => {
    const profile = profiles.find(({ id }) => owner?.startsWith(id));
    if (!profile || owner === null) return { port, owner: null };
    const { id, jumpHostId, username, host } = profile;
    const prefix = [id, jumpHostId, username, host, profile.port, ''].join(' ');
    if (!owner.startsWith(prefix)) return { port, owner: null };
    return { port, owner: getPortOwner(id, routeKeys.get(id) ?? '', owner.slice(prefix.length)) };
  });
}

export function createAssignmentsDefinition(
  getProfiles: () => ServerProfile[],
): RecordDefinition<PortAssignments> {
  return {
    key: 'serviceLocalPorts',
    label: 'web service ports',
    schema: assignmentsSchema,
    migrations: [(value) => digestOwners(value, getProfiles())],
    isProfileDependent: true,
    defaultValue: [],
  };
}
